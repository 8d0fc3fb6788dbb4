import { softBoxes } from '@/features/editor/sharpness';
import { atOriginalSize, cropFacts, isCutFromCopy } from '@/lib/canvas/slicing';
import type { SliceComposition } from '@/lib/canvas/composition';

/** How much of the photo is lost, and whether the slides will be sharp. */
export function cropSummary(slice: SliceComposition) {
  const { croppedShare, enlargement, isNarrow } = cropFacts(slice);
  const percent = Math.round(croppedShare * 100);
  const isSoft = softBoxes({ ...slice, photo: atOriginalSize(slice) }).length > 0;
  const enlarged = `${isNarrow ? 'Blurry' : 'A little soft'}, enlarged ${enlargement.toFixed(1)}×`;
  return `${percent > 0 ? `${percent}% cropped` : 'Nothing cropped'} · ${isSoft ? enlarged : 'Sharp'}`;
}

export function narrowWarning(slice: SliceComposition) {
  const { isNarrow, width, widthNeeded } = cropFacts(slice);
  if (!isNarrow) return undefined;
  const remedy = isCutFromCopy(slice)
    ? 'Replace this small copy with the full-size photo.'
    : slice.photo.cropScale > 1
      ? 'Zoom out.'
      : 'Try fewer slides or a larger photo.';
  return `Too narrow: ${slice.sliceCount} slides need ${widthNeeded} px, and this crop has ${width} px. ${remedy}`;
}
