import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BADGE, type Badge, BADGE_HALO, BADGE_SHAPES } from '@/constants/badges';

export const TileBadge = memo(function TileBadge({ badge }: { badge: Badge }) {
  return (
    <View testID={`${badge}-badge`} style={styles.badge}>
      <View style={styles.halo} />
      {BADGE_SHAPES[badge].map(({ rect: { x, y, ...size }, radius, degrees, color }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: x,
            top: y,
            ...size,
            borderRadius: radius,
            backgroundColor: color,
            transform: [{ rotate: `${degrees}deg` }],
          }}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: BADGE.margin,
    right: BADGE.margin,
    width: BADGE.size,
    height: BADGE.size,
  },
  // The shadow of a speck, which spreads to the halo's size.
  halo: {
    position: 'absolute',
    inset: BADGE.size / 2 - 0.5,
    borderRadius: 1,
    boxShadow: `0 0 ${2 * BADGE_HALO.blur}px ${BADGE.size / 2}px rgba(0, 0, 0, ${BADGE_HALO.opacity})`,
  },
});
