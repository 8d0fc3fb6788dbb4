import { ChipChoice } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Typography } from '@/components/Typography';
import { ChoosePhoto } from '@/features/editor/ChoosePhoto';
import { bind, useFilled, useSettled } from '@/features/editor/draft';
import { EditorScreen } from '@/features/editor/EditorScreen';
import type { Editor } from '@/features/editor/openEditor';
import { RATIOS } from '@/features/editor/options';
import { editPhotoAt } from '@/features/editor/photoEdits';
import { PhotoTools } from '@/features/editor/PhotoTools';
import { ColorSetting } from '@/features/editor/Settings';
import { useEditor } from '@/features/editor/useEditor';
import { choosePhotos } from '@/features/photos/choosePhotos';
import { sizeOf } from '@/lib/canvas/geometry';
import { centred, type PhotoComposition, WHITE } from '@/lib/canvas/composition';

import { cropKind } from './cropKind';
import { CropStage, softnessNotice } from './CropStage';

type CropEditor = Editor<PhotoComposition | null>;

const TITLE = 'Crop';

const SHAPES = [
  { value: 'original', label: 'Original', testID: 'ratio-original' } as const,
  ...RATIOS,
];

async function choosePhoto({ draft }: CropEditor) {
  const [media] = await choosePhotos(1);
  if (!media) return;
  draft.change((crop) => ({
    ...(crop ?? { layout: 'photo', ratio: 'original', bgColor: WHITE }),
    photo: centred(media, crop?.photo.fit),
  }));
}

export function CropScreen() {
  const editor = useEditor(cropKind);
  const crop = useSettled(editor.draft);
  if (crop) return <Cropper editor={editor} opened={crop} />;
  return (
    <EditorScreen
      editor={editor}
      title={TITLE}
      picture={<ChoosePhoto label="Choose a photo" onPress={() => choosePhoto(editor)} />}
    />
  );
}

function Cropper({ editor, opened }: { editor: CropEditor; opened: PhotoComposition }) {
  const picture = useFilled(editor.draft, opened);
  const crop = useSettled(picture);
  const { width, height } = sizeOf(crop);

  return (
    <EditorScreen
      editor={editor}
      title={TITLE}
      hasFewControls
      picture={<CropStage picture={picture} isCover />}
      notice={softnessNotice(crop)}
      hint="Drag or pinch the photo. Double-tap to reset."
      tools={
        <>
          <IconButton
            icon="image-outline"
            label="Replace photo"
            testID="choose-photo"
            onPress={() => choosePhoto(editor)}
          />
          <PhotoTools
            canFit
            photo={crop.photo}
            onChange={(edit) => picture.change(editPhotoAt(0, edit))}
          />
        </>
      }
    >
      <ChipChoice label="Shape" options={SHAPES} {...bind(picture, 'ratio')} />
      <Typography variant="note" color="secondary">
        Saves at {width} × {height} px. The whole photo is kept, so you can crop it again.
      </Typography>
      {crop.photo.fit === 'fit' && <ColorSetting draft={picture} name="bgColor" picture={crop} />}
    </EditorScreen>
  );
}
