import { useMemo, useState } from 'react';

import { ChipChoice } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SwitchRow } from '@/components/SwitchRow';
import { MAX_SLIDES } from '@/constants/instagram';
import { ChoosePhoto } from '@/features/editor/ChoosePhoto';
import { bind, focusOn, useSettled } from '@/features/editor/draft';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { Looks } from '@/features/editor/looks/Looks';
import type { Editor } from '@/features/editor/openEditor';
import { editPhotoAt } from '@/features/editor/photoEdits';
import { PhotoTools } from '@/features/editor/PhotoTools';
import { roomLeft } from '@/features/editor/pieces';
import { softBoxes } from '@/features/editor/sharpness';
import { StyledEditor } from '@/features/editor/text/StyledEditor';
import { StyledSurface } from '@/features/editor/text/StyledSurface';
import { useTextEditing } from '@/features/editor/text/useTextEditing';
import { useEditor } from '@/features/editor/useEditor';
import { choosePhotos } from '@/features/photos/choosePhotos';
import type { FrameComposition } from '@/lib/canvas/composition';

import { FrameControls } from './FrameControls';
import {
  type Batch,
  isOnEvery,
  withFrame,
  withPhoto,
  withPhotos,
  withTextShared,
} from './frameEdits';
import { frameKind } from './frameKind';
import { PhotoStrip } from './PhotoStrip';

const TITLE = 'Frame';

const OUTCOMES = [
  { value: false, label: 'Separate posts' },
  { value: true, label: 'One carousel' },
];

async function addPhotos({ draft, mostSlides }: Editor<Batch>, model?: FrameComposition) {
  const room = mostSlides - draft.get().frames.length;
  if (room <= 0 && mostSlides < MAX_SLIDES) throw new Error(roomLeft(mostSlides));
  if (room <= 0) throw new Error(`Up to ${MAX_SLIDES} photos can be framed at once.`);
  const photos = await choosePhotos(room);
  draft.change((batch) => withPhotos(batch, photos, model));
}

export function FrameScreen() {
  const editor = useEditor(frameKind);
  const [first] = useSettled(editor.draft).frames;
  if (first) return <FrameEditor editor={editor} first={first} />;
  return (
    <EditorScreen
      editor={editor}
      title={TITLE}
      picture={<ChoosePhoto label="Choose a photo" onPress={() => addPhotos(editor)} />}
      hint="Pick several to give them all the same frame."
    />
  );
}

function FrameEditor({ editor, first }: { editor: Editor<Batch>; first: FrameComposition }) {
  const { draft } = editor;
  const batch = useSettled(draft);
  const [chosen, setChosen] = useState(0);
  const index = Math.min(chosen, batch.frames.length - 1);
  // Undo can take the frame away just before this renders again, or goes.
  const [standIn] = useState(first);
  const picture = useMemo(
    () =>
      focusOn(
        draft,
        ({ frames }) => frames[index] ?? frames.at(-1) ?? standIn,
        (all, frame) => withFrame(all, index, frame),
      ),
    [draft, index, standIn],
  );
  const frame = useSettled(picture);
  const text = useTextEditing(picture);
  const { selected } = text;
  const isSeveral = batch.frames.length > 1;

  async function replacePhoto() {
    const [media] = await choosePhotos(1);
    if (media) picture.change((current) => withPhoto(current, media));
  }

  const removePhoto = () =>
    draft.change((all) => ({ ...all, frames: all.frames.filter((_, at) => at !== index) }));

  const tools = (
    <>
      <IconButton
        icon="image-outline"
        label="Replace photo"
        testID="choose-photo"
        onPress={replacePhoto}
      />
      <PhotoTools photo={frame.photo} onChange={(edit) => picture.change(editPhotoAt(0, edit))} />
      {isSeveral && <IconButton icon="trash-outline" label="Remove photo" onPress={removePhoto} />}
    </>
  );

  const strip = (
    <PhotoStrip
      frames={batch.frames}
      index={index}
      onSelect={setChosen}
      onAdd={() => addPhotos(editor, frame)}
    />
  );

  return (
    <StyledEditor
      {...{ editor, picture, text, tools }}
      title={TITLE}
      tab={isSeveral ? 'Frames' : 'Frame'}
      notice={softBoxes(frame).length > 0 ? 'The photo is zoomed past sharpness.' : undefined}
      hint={
        isSeveral
          ? `Photo ${index + 1} of ${batch.frames.length}. Settings apply to all.`
          : 'Drag or pinch the photo.'
      }
      surface={(width) => <StyledSurface {...{ picture, text, width }} />}
      textControls={
        isSeveral &&
        selected && (
          <SwitchRow
            label="On every photo"
            value={isOnEvery(batch, selected)}
            onChange={(isShared) =>
              draft.change((all) => withTextShared(all, index, selected, isShared))
            }
          />
        )
      }
    >
      {isSeveral && strip}
      {isSeveral && !editor.fixedRatio && (
        <ChipChoice label="Save as" options={OUTCOMES} {...bind(draft, 'isCarousel')} />
      )}
      <FrameControls picture={picture} hasFixedRatio={!!editor.fixedRatio} />
      <Looks profileId={editor.profileId} picture={frame} onApply={text.applyLook} />
      {!isSeveral && strip}
    </StyledEditor>
  );
}
