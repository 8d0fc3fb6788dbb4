import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { type Mood, SCENERY } from '@/constants/scenery';

/** Each ridge's peaks, far to near, as `[x, y]` in picture heights along an endless range. */
const RIDGES = [
  [
    [0.2, 0.4],
    [0.95, 0.3],
    [1.6, 0.46],
    [2.25, 0.34],
  ],
  [
    [0.55, 0.52],
    [1.35, 0.58],
    [1.95, 0.5],
  ],
  [
    [0, 0.68],
    [0.9, 0.76],
    [1.65, 0.72],
    [2.4, 0.66],
  ],
] as const;
const SUN = { x: 1.42, y: 0.26, size: 0.2 };
const STEEPNESS = 0.72;

interface Props {
  mood: Mood;
  width: number;
  height: number;
  /** How far along the range this picture starts, in its own heights. */
  from?: number;
  radius?: number;
}

/** A drawn stand-in for a photo. Pictures of one mood join up, as a panorama's slides do. */
export function Landscape({ mood, width, height, from = 0, radius = 0 }: Props) {
  const { sky, sun, ridges } = SCENERY[mood];
  const square = (x: number, y: number, size: number) => ({
    left: (x - from - size / 2) * height,
    top: (y - size / 2) * height,
    width: size * height,
    height: size * height,
  });
  return (
    <View style={[styles.picture, { width, height, borderRadius: radius }]}>
      <LinearGradient colors={sky} locations={[0, 0.65]} style={StyleSheet.absoluteFill} />
      <View style={[styles.sun, square(SUN.x, SUN.y, SUN.size), { backgroundColor: sun }]} />
      {RIDGES.flatMap((peaks, depth) =>
        peaks.map(([x, y]) => (
          <View
            key={`${depth} ${x}`}
            style={[
              styles.peak,
              square(x, y + STEEPNESS * Math.SQRT2, 2),
              { backgroundColor: ridges[depth], borderRadius: height * 0.12 },
            ]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden' },
  sun: { position: 'absolute', borderRadius: 999 },
  peak: { position: 'absolute', transform: [{ scaleY: STEEPNESS }, { rotate: '45deg' }] },
});
