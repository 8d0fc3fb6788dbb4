import { SLIDE_WIDTH } from '@/constants/instagram';
import { type Draft, useSettled } from '@/features/editor/draft';
import { PhotoSurface } from '@/features/editor/PhotoSurface';
import { softBoxes } from '@/features/editor/sharpness';
import { Stage } from '@/features/editor/Stage';
import { TileGuide } from '@/features/editor/TileGuide';
import { sizeOf } from '@/lib/picture/geometry';
import type { Composition } from '@/lib/plan/composition';

interface Props<Picture> {
  picture: Draft<Picture>;
  /** Whether the profile's tile is cut from this picture's first slide. */
  isCover: boolean;
}

/** A picture to pan and zoom, as large as fits. */
export function CropStage<Picture extends Composition>({ picture, isCover }: Props<Picture>) {
  const size = sizeOf(useSettled(picture));
  const slide = { width: SLIDE_WIDTH, height: size.height };
  return (
    <Stage aspect={size.width / size.height}>
      {(width) => (
        <PhotoSurface picture={picture} width={width}>
          {isCover && <TileGuide size={slide} width={(width * slide.width) / size.width} />}
        </PhotoSurface>
      )}
    </Stage>
  );
}

/** A panorama is cut from its original, so its small copy says nothing of its sharpness. */
export const softnessNotice = (composition: Composition) =>
  composition.layout !== 'slice' && softBoxes(composition).length > 0
    ? 'This crop has too few pixels to be sharp.'
    : undefined;
