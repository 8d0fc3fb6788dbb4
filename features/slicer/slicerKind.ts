import type { EditorKind } from '@/features/editor/openEditor';
import { newSlice, ownOriginal, withPhoto } from '@/lib/canvas/slicing';
import { compositionSchema, photosOf, type SliceComposition } from '@/lib/canvas/composition';

export const DEFAULT_RATIO = '4:5';

/** The value is null until there is a photo. */
export const slicerKind: EditorKind<SliceComposition | null> = {
  route: '/slicer',
  schema: compositionSchema.options[1].nullable(),
  open({ parts, ratio }) {
    const compositions = parts.map(({ composition }) => composition);
    const sliced = compositions.find((composition) => composition.layout === 'slice');
    if (sliced) return { ...sliced, ratio: ratio ?? sliced.ratio };
    const [photo] = compositions.flatMap(photosOf);
    if (!photo) return null;
    const { media, quarterTurns, flipped } = photo;
    const slice = newSlice({ media, original: ownOriginal(media) }, ratio ?? DEFAULT_RATIO);
    return withPhoto(slice, { ...slice.photo, quarterTurns, flipped });
  },
  compose(slice) {
    if (!slice) throw new Error('Choose a photo first.');
    return [[slice]];
  },
};
