// Each drawing fits the width and height that it is given.
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/Landscape';
import { type Mood, PAPER } from '@/constants/scenery';

export interface Room {
  width: number;
  height: number;
}

const PORTRAIT = 4 / 5;
const GAP = 4;

/** The size of a portrait picture when `across` of them stand side by side. */
function portraitIn(room: Room, across = 1): Room {
  const height = Math.floor(Math.min(room.height, room.width / across / PORTRAIT));
  return { width: Math.floor(height * PORTRAIT), height };
}

export function SlicedPanorama({ width, height, mood = 'dawn' }: Room & { mood?: Mood }) {
  const slide = portraitIn({ width: width - 2 * GAP, height }, 3);
  return (
    <View style={styles.row}>
      {[0, 1, 2].map((index) => (
        <Landscape key={index} mood={mood} from={index * PORTRAIT} radius={6} {...slide} />
      ))}
    </View>
  );
}

export function Collage(room: Room) {
  const { width, height } = portraitIn(room);
  const cell = { width: (width - 3 * GAP) / 2, height: (height - 3 * GAP) / 2, radius: 2 };
  return (
    <View style={[styles.paper, styles.collage]}>
      <View style={styles.row}>
        <Landscape mood="noon" from={0.6} {...cell} />
        <Landscape mood="dune" from={1.1} {...cell} />
      </View>
      <View style={styles.row}>
        <Landscape mood="dawn" from={0.9} {...cell} />
        <Landscape mood="meadow" from={1.2} {...cell} />
      </View>
    </View>
  );
}

export function InstantPrint(room: Room) {
  const { width, height } = portraitIn(room);
  const margin = Math.round(width * 0.09);
  const side = width - 2 * margin;
  return (
    <View style={[styles.paper, styles.tilted, { height, padding: margin }]}>
      <Landscape mood="noon" from={0.7} width={side} height={side} />
    </View>
  );
}

const PRINTS = [
  { mood: 'dune', left: 0.08, top: 0.14, rotate: '-5deg' },
  { mood: 'noon', left: 0.66, top: 0.38, rotate: '4deg' },
  { mood: 'meadow', left: 1.3, top: 0.1, rotate: '-3deg' },
] as const;

export function Scattered(room: Room) {
  const slide = portraitIn({ ...room, width: room.width - GAP }, 2);
  const print = { width: slide.width * 0.66, height: slide.height * 0.5 };
  return (
    <View style={styles.row}>
      {[0, 1].map((index) => (
        <View key={index} style={[styles.paper, styles.window, slide]}>
          {PRINTS.map(({ mood, left, top, rotate }) => (
            <View
              key={mood}
              style={{
                position: 'absolute',
                left: (left - index) * slide.width,
                top: top * slide.height,
                transform: [{ rotate }],
              }}
            >
              <Landscape mood={mood} from={0.9} {...print} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function PhotoStack(room: Room) {
  const slide = portraitIn(room, 2);
  const overlap = { marginLeft: -slide.width / 2 - GAP };
  return (
    <View style={[styles.row, styles.stack]}>
      {(['night', 'noon', 'dune'] as const).map((mood, index) => (
        <View
          key={mood}
          style={[index > 0 && overlap, { transform: [{ scale: 0.8 + index / 10 }] }]}
        >
          <Landscape mood={mood} from={1} radius={6} {...slide} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  stack: { alignItems: 'center' },
  paper: { borderRadius: 4, backgroundColor: PAPER },
  window: { overflow: 'hidden' },
  collage: { padding: GAP, gap: GAP },
  tilted: { transform: [{ rotate: '4deg' }] },
});
