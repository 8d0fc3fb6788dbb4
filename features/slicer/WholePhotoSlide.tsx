import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Draft, useSettled } from '@/features/editor/draft';
import { PictureCanvas } from '@/features/editor/PictureCanvas';
import { TileGuide } from '@/features/editor/TileGuide';
import { rectOf, slideSize } from '@/lib/canvas/geometry';
import { wholePhotoScene } from '@/lib/canvas/sceneOf';
import type { SliceComposition } from '@/lib/canvas/composition';

export const WHOLE_PHOTO_GAP = 8;

interface Props {
  picture: Draft<SliceComposition>;
  width: number;
}

/** Stands a gap before or after the slices. */
export function WholePhotoSlide({ picture, width }: Props) {
  const { ratio, wholePhotoSlide } = useSettled(picture);
  // A pan changes nothing here.
  const source = useMemo(
    () => ({ get: picture.getSettled, subscribe: picture.onSettled }),
    [picture],
  );
  const slide = slideSize(ratio);
  const isCover = wholePhotoSlide === 'first';
  return (
    <View testID="whole-photo-slide" style={isCover ? styles.first : styles.last}>
      <PictureCanvas {...{ source, width }} window={rectOf(slide)} toScene={wholePhotoScene} />
      {isCover && <TileGuide size={slide} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { marginRight: WHOLE_PHOTO_GAP },
  last: { marginLeft: WHOLE_PHOTO_GAP },
});
