import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/Typography';
import { type Draft, useSettled } from '@/features/editor/draft';
import { TileGuide } from '@/features/editor/TileGuide';
import { slideSize } from '@/lib/picture/geometry';
import type { SliceComposition } from '@/lib/plan/composition';

export const NUMBERS_HEIGHT = 24;
/** Slides narrower than this, in points, have no room for a number each. */
const NUMBERED_WIDTH = 22;

interface Props {
  picture: Draft<SliceComposition>;
  count: number;
  slideWidth: number;
}

/** The lines between the slices, their numbers, and the tile guide on the carousel's cover. */
export function Seams({ picture, count, slideWidth }: Props) {
  const { ratio, wholePhotoSlide } = useSettled(picture);
  const firstNumber = wholePhotoSlide === 'first' ? 2 : 1;
  const hasNumber = (index: number) =>
    slideWidth >= NUMBERED_WIDTH || index === 0 || index === count - 1;
  return (
    <View style={styles.slides}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.slide}>
          {index > 0 && <View testID="seam" style={styles.seam} />}
          {hasNumber(index) && (
            <Typography variant="small" allowFontScaling={false} centered style={styles.number}>
              {firstNumber + index}
            </Typography>
          )}
        </View>
      ))}
      {firstNumber === 1 && <TileGuide size={slideSize(ratio)} width={slideWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slides: { flex: 1, flexDirection: 'row' },
  slide: { flex: 1 },
  // White edged with black, whatever the theme, so that it shows on any photo.
  seam: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    backgroundColor: 'white',
    boxShadow: '0 0 0 0.5px rgba(0, 0, 0, 0.35)',
  },
  number: { position: 'absolute', left: -8, right: -8, bottom: -NUMBERS_HEIGHT + 2 },
});
