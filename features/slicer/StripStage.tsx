import { colord } from 'colord';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/theme';
import type { Draft } from '@/features/editor/draft';
import { PictureCanvas } from '@/features/editor/PictureCanvas';
import { TouchArea } from '@/features/editor/TouchArea';
import { rectOf, type Size, sizeOf } from '@/lib/picture/geometry';
import { type Item, type Scene, sceneOf } from '@/lib/picture/scene';
import type { SliceComposition } from '@/lib/plan/composition';

import { NUMBERS_HEIGHT, Seams } from './Seams';

const VEIL_OPACITY = 0.8;

/** The strip, with what it crops away showing faintly around it. */
function withSurroundings(slice: SliceComposition, ground: string): Scene {
  const strip = sceneOf(slice);
  const veil = colord(ground).alpha(VEIL_OPACITY).toRgbString();
  const surroundings = strip.items.flatMap((item): Item[] =>
    item.kind === 'photo'
      ? [
          { ...item, clip: item.rect },
          { kind: 'fill', rect: item.rect, color: veil },
        ]
      : [],
  );
  const backdrop: Item = { kind: 'fill', rect: rectOf(strip), color: strip.background };
  return { ...strip, background: ground, items: [...surroundings, backdrop, ...strip.items] };
}

export function StripStage({ picture }: { picture: Draft<SliceComposition> }) {
  const [room, setRoom] = useState<Size>();
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && room.height > 2 * NUMBERS_HEIGHT && <Strip picture={picture} room={room} />}
    </View>
  );
}

/** A long strip is too thin for a finger, so the stage's whole height pans and pinches it. */
function Strip({ picture, room }: { picture: Draft<SliceComposition>; room: Size }) {
  const ground = usePalette().stone;
  // These follow the slider as it moves. A pan or a pinch changes neither, and renders nothing.
  const sliceCount = useSyncExternalStore(picture.subscribe, () => picture.get().sliceCount);
  const ratio = useSyncExternalStore(picture.subscribe, () => picture.get().ratio);
  const strip = sizeOf({ ...picture.get(), sliceCount, ratio });
  const scale = Math.min(
    room.width / strip.width,
    (room.height - 2 * NUMBERS_HEIGHT) / strip.height,
  );
  const width = strip.width * scale;
  const height = strip.height * scale;
  const top = (room.height - height) / 2;

  const toScene = useCallback(
    (slice: SliceComposition) => withSurroundings(slice, ground),
    [ground],
  );
  const window = { x: 0, y: -top / scale, width: strip.width, height: room.height / scale };

  return (
    <View
      accessible
      role="img"
      aria-label={`The photo across ${sliceCount} slides`}
      style={styles.picture}
    >
      <TouchArea {...{ picture, width, top }}>
        <PictureCanvas {...{ width, window, toScene }} source={picture} />
        <View testID="strip" style={[styles.strip, { top, width, height }]}>
          <Seams picture={picture} count={sliceCount} slideWidth={width / sliceCount} />
        </View>
      </TouchArea>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, margin: 12, marginBottom: 6, alignItems: 'center' },
  // Out of the flow, or the stage could never measure smaller than its picture.
  picture: { position: 'absolute' },
  strip: { position: 'absolute', pointerEvents: 'none' },
});
