import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/Typography';

export const NUMBERS_HEIGHT = 24;
/** Slides narrower than this, in points, have no room for a number each. */
const NUMBERED_WIDTH = 22;

interface Props {
  first: number;
  count: number;
  slideWidth: number;
}

/** Hangs under the strip. */
export function SlideNumbers({ first, count, slideWidth }: Props) {
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.slide}>
          {(slideWidth >= NUMBERED_WIDTH || index === 0 || index === count - 1) && (
            <Typography variant="small" allowFontScaling={false} centered style={styles.number}>
              {first + index}
            </Typography>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: '100%', left: 0, right: 0, flexDirection: 'row' },
  slide: { flex: 1 },
  number: { marginTop: 6, marginHorizontal: -8 },
});
