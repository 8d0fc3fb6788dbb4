import { colord } from 'colord';
import { useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/theme';
import { type Draft, useSettled } from '@/features/editor/draft';
import { PictureCanvas } from '@/features/editor/PictureCanvas';
import { TileGuide } from '@/features/editor/TileGuide';
import { TouchArea } from '@/features/editor/TouchArea';
import { rectOf, type Size, sizeOf, slideSize } from '@/lib/canvas/geometry';
import { type Mark, type Scene } from '@/lib/canvas/scene';
import { sceneOf } from '@/lib/canvas/sceneOf';
import type { SliceComposition } from '@/lib/canvas/composition';

import { Seams } from './Seams';
import { NUMBERS_HEIGHT, SlideNumbers } from './SlideNumbers';
import { WHOLE_PHOTO_GAP, WholePhotoSlide } from './WholePhotoSlide';

const VEIL_OPACITY = 0.8;

/** The strip, with what it crops away showing faintly around it. */
function withSurroundings(slice: SliceComposition, ground: string): Scene {
  const strip = sceneOf(slice);
  const veil = colord(ground).alpha(VEIL_OPACITY).toRgbString();
  const surroundings = strip.marks.flatMap((mark): Mark[] =>
    mark.kind === 'photo'
      ? [
          { ...mark, clip: mark.rect },
          { kind: 'fill', rect: mark.rect, color: veil },
        ]
      : [],
  );
  const backdrop: Mark = { kind: 'fill', rect: rectOf(strip), color: strip.background };
  return { ...strip, background: ground, marks: [...surroundings, backdrop, ...strip.marks] };
}

interface Props {
  picture: Draft<SliceComposition>;
  room: Size;
  /** With no close-up to show it, a whole-photo slide stands beside the strip. */
  isAlone: boolean;
}

/** A long strip is too thin for a finger, so all of its room pans and pinches it. */
export function Strip({ picture, room, isAlone }: Props) {
  const ground = usePalette().stone;
  // The count follows its slider as it moves. A pan or a pinch renders nothing.
  const sliceCount = useSyncExternalStore(picture.subscribe, () => picture.get().sliceCount);
  const slice = useSettled(picture);
  const strip = sizeOf({ ...slice, sliceCount });
  const isCover = slice.wholePhotoSlide !== 'first';
  const slide = slideSize(slice.ratio);
  const beside = isAlone ? slice.wholePhotoSlide : 'none';
  const scale = Math.min(
    beside === 'none'
      ? room.width / strip.width
      : (room.width - WHOLE_PHOTO_GAP) / (strip.width + slide.width),
    (room.height - 2 * NUMBERS_HEIGHT) / strip.height,
  );
  const width = strip.width * scale;
  const height = strip.height * scale;
  const slideWidth = width / sliceCount;
  const top = (room.height - height) / 2;

  const toScene = useCallback(
    (slice: SliceComposition) => withSurroundings(slice, ground),
    [ground],
  );
  const window = { x: 0, y: -top / scale, width: strip.width, height: room.height / scale };

  const wholePhoto = (number: number) => (
    <View>
      <WholePhotoSlide picture={picture} width={slideWidth} />
      <SlideNumbers first={number} count={1} slideWidth={slideWidth} />
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`The photo across ${sliceCount} slides`}
      style={styles.row}
    >
      {beside === 'first' && wholePhoto(1)}
      <TouchArea {...{ picture, width, top }}>
        <PictureCanvas {...{ width, window, toScene }} source={picture} />
        <View testID="strip" style={[styles.strip, { top, width, height }]}>
          <Seams count={sliceCount} testID="seam" />
          {isCover && <TileGuide size={slide} width={slideWidth} />}
          <SlideNumbers first={isCover ? 1 : 2} count={sliceCount} slideWidth={slideWidth} />
        </View>
      </TouchArea>
      {beside === 'last' && wholePhoto(sliceCount + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  strip: { position: 'absolute', pointerEvents: 'none' },
});
