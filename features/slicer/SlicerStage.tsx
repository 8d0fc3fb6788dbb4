import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Draft, useSettled } from '@/features/editor/draft';
import { type Size, sizeOf, turnedSize } from '@/lib/canvas/geometry';
import type { SliceComposition } from '@/lib/canvas/composition';

import { CloseUp } from './CloseUp';
import { NUMBERS_HEIGHT } from './SlideNumbers';
import { Strip } from './Strip';

const MARGIN = 12;
/** Room for two fingers, however thin the strip is. */
const LEAST_TOUCH_HEIGHT = 110;
/** A close-up earns its place by being this much larger than the strip. */
const LEAST_GAIN = 1.5;

/** The height left for a close-up under a thin strip, or 0. It never outgrows the small copy. */
function closeUpHeight(slice: SliceComposition, room: Size) {
  const strip = sizeOf(slice);
  const heightAt = (width: number) => (width * strip.height) / strip.width;
  const stripHeight = heightAt(room.width - 2 * MARGIN);
  const spare = room.height - Math.max(LEAST_TOUCH_HEIGHT, stripHeight + 2 * NUMBERS_HEIGHT);
  const height = Math.floor(Math.min(spare, heightAt(turnedSize(slice.photo).width)));
  return height >= Math.max(stripHeight * LEAST_GAIN, LEAST_TOUCH_HEIGHT) ? height : 0;
}

/** The whole strip, to pan and pinch, and under it the same slides large enough to judge. */
export function SlicerStage({ picture }: { picture: Draft<SliceComposition> }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const closeUp = closeUpHeight(useSettled(picture), room);
  const stripRoom = { width: room.width - 2 * MARGIN, height: room.height - closeUp };
  return (
    <View
      testID="slicer-stage"
      style={styles.stage}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={styles.content}>
        {stripRoom.height > 2 * NUMBERS_HEIGHT && (
          <Strip picture={picture} room={stripRoom} isAlone={closeUp === 0} />
        )}
        {closeUp > 0 && <CloseUp picture={picture} height={closeUp} margin={MARGIN} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginBottom: 8 },
  // Out of the flow, or the stage could never measure smaller than its pictures.
  content: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
