import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { runJob } from '@/components/JobDialog';
import { ChoosePhoto } from '@/features/editor/ChoosePhoto';
import { focusOn, useFilled, useSettled } from '@/features/editor/draft';
import { EditorScreen } from '@/features/editor/EditorScreen';
import type { Editor } from '@/features/editor/openEditor';
import { PhotoTools } from '@/features/editor/PhotoTools';
import { useEditor } from '@/features/editor/useEditor';
import { chooseOriginal } from '@/features/photos/choosePhotos';
import { renderPart } from '@/lib/render/render';
import { newSlice, withinRoom, withPhoto } from '@/lib/canvas/slicing';
import type { Part, SliceComposition } from '@/lib/canvas/composition';

import { cropSummary } from './cropWording';
import { NarrowWarning } from './NarrowWarning';
import { ensureOriginal, nudgeSeams, replacePhoto } from './slicerActions';
import { SlicerControls } from './SlicerControls';
import { DEFAULT_RATIO, slicerKind } from './slicerKind';
import { SlicerStage } from './SlicerStage';
import { SwipePreview } from './SwipePreview';

const TITLE = 'Slicer';

type Slicer = Editor<SliceComposition | null>;

export function SlicerScreen() {
  const editor = useEditor(slicerKind);
  const slice = useSettled(editor.draft);
  if (slice) return <SliceEditor editor={editor} first={slice} />;

  async function choose() {
    const panorama = await chooseOriginal();
    if (!panorama) return;
    const opened = newSlice(panorama, editor.fixedRatio ?? DEFAULT_RATIO);
    editor.draft.change(() => withinRoom(opened, editor.mostSlides));
  }

  return (
    <EditorScreen
      editor={editor}
      title={TITLE}
      picture={<ChoosePhoto label="Choose a wide photo" onPress={choose} />}
      hint="It becomes a carousel whose slides join without a seam."
    />
  );
}

function SliceEditor({ editor, first }: { editor: Slicer; first: SliceComposition }) {
  const filled = useFilled(editor.draft, first);
  const picture = useMemo(
    () =>
      focusOn(
        filled,
        (slice) => slice,
        (_, slice) => withinRoom(slice, editor.mostSlides),
      ),
    [filled, editor],
  );
  const slice = useSettled(picture);
  const [previewed, setPreviewed] = useState<Part>();

  async function save() {
    if (await ensureOriginal(picture)) await editor.save();
  }

  async function preview() {
    if (!(await ensureOriginal(picture))) return;
    setPreviewed(await runJob('Cutting slides', (job) => renderPart(picture.get(), job)));
  }

  const stage = (
    <>
      <SlicerStage picture={picture} />
      <NarrowWarning slice={slice} />
    </>
  );

  const tools = (
    <>
      <IconButton
        icon="image-outline"
        label="Replace photo"
        testID="choose-photo"
        onPress={() => replacePhoto(picture)}
      />
      <PhotoTools
        photo={slice.photo}
        onChange={(edit) => picture.change((now) => withPhoto(now, edit(now.photo)))}
      />
    </>
  );

  return (
    <>
      <EditorScreen
        editor={{ ...editor, save }}
        title={TITLE}
        picture={stage}
        tools={tools}
        hint={cropSummary(slice)}
      >
        <SlicerControls
          picture={picture}
          hasFixedRatio={!!editor.fixedRatio}
          room={editor.mostSlides}
        >
          <View style={styles.actions}>
            <Chip
              label="Nudge seams"
              icon="sparkles-outline"
              style={styles.action}
              onPress={() => nudgeSeams(picture)}
            />
            <Chip
              label="Swipe preview"
              icon="play-outline"
              style={styles.action}
              onPress={preview}
            />
          </View>
        </SlicerControls>
      </EditorScreen>
      {previewed && <SwipePreview part={previewed} onClose={() => setPreviewed(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
