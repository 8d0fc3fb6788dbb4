import { StyleSheet, View } from 'react-native';

import { themed } from '@/components/theme';
import { SLIDE_WIDTH } from '@/constants/instagram';
import { type Draft, useSettled } from '@/features/editor/draft';
import { PhotoSurface } from '@/features/editor/PhotoSurface';
import { softBoxes } from '@/features/editor/sharpness';
import { Stage } from '@/features/editor/Stage';
import { TileGuide } from '@/features/editor/TileGuide';
import { sizeOf } from '@/lib/canvas/geometry';
import type { Composition } from '@/lib/canvas/composition';

interface Props<Picture> {
  picture: Draft<Picture>;
  /** Whether the profile's tile is cut from this picture's first slide. */
  isCover: boolean;
}

/** A picture to pan and zoom, as large as fits. Thin gaps part a panorama's slices. */
export function CropStage<Picture extends Composition>({ picture, isCover }: Props<Picture>) {
  const styles = useStyles();
  const size = sizeOf(useSettled(picture));
  const slide = { width: SLIDE_WIDTH, height: size.height };
  const slideCount = size.width / slide.width;
  return (
    <Stage aspect={size.width / size.height}>
      {(width) => (
        <PhotoSurface picture={picture} width={width}>
          {isCover && <TileGuide size={slide} width={width / slideCount} />}
          {Array.from({ length: slideCount - 1 }, (_, seam) => (
            <View key={seam} style={[styles.seam, { left: ((seam + 1) * width) / slideCount }]} />
          ))}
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

const useStyles = themed((colors) =>
  StyleSheet.create({
    seam: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.stone },
  }),
);
