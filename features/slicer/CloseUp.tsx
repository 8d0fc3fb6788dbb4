import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { type Draft, useSettled } from '@/features/editor/draft';
import { PictureCanvas } from '@/features/editor/PictureCanvas';
import { TileGuide } from '@/features/editor/TileGuide';
import { rectOf, slideSize } from '@/lib/picture/geometry';
import { wholePhotoScene } from '@/lib/picture/scene';
import type { SliceComposition } from '@/lib/plan/composition';

import { Seams } from './Seams';

/** One canvas for a long strip would pass the GPU's size limit. */
const SLIDES_PER_CANVAS = 4;

interface Props {
  picture: Draft<SliceComposition>;
  height: number;
  margin: number;
}

/** The slides side by side, to scroll through. They follow the strip as it is panned. */
export function CloseUp({ picture, height, margin }: Props) {
  const { ratio, sliceCount, wholePhotoSlide } = useSettled(picture);
  const slide = slideSize(ratio);
  const slideWidth = Math.floor((height * slide.width) / slide.height);
  const runs = Array.from({ length: Math.ceil(sliceCount / SLIDES_PER_CANVAS) }, (_, index) => {
    const first = index * SLIDES_PER_CANVAS;
    return { first, count: Math.min(SLIDES_PER_CANVAS, sliceCount - first) };
  });

  const whole = <WholePhotoSlide picture={picture} width={slideWidth} />;

  return (
    <FlatList
      horizontal
      role="group"
      aria-label="The slides, close up"
      tabIndex={0}
      data={runs}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingHorizontal: margin }}
      ListHeaderComponent={wholePhotoSlide === 'first' ? whole : null}
      ListFooterComponent={wholePhotoSlide === 'last' ? whole : null}
      ItemSeparatorComponent={Gap}
      renderItem={({ item: { first, count } }) => (
        <View>
          <PictureCanvas
            source={picture}
            width={count * slideWidth}
            window={{ ...slide, x: first * slide.width, y: 0, width: count * slide.width }}
          />
          <Seams count={count} />
          {first === 0 && wholePhotoSlide !== 'first' && (
            <TileGuide size={slide} width={slideWidth} />
          )}
        </View>
      )}
    />
  );
}

function WholePhotoSlide({ picture, width }: Pick<Props, 'picture'> & { width: number }) {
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

/** The seam that falls between two canvases. */
function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch' },
  first: { marginRight: 8 },
  last: { marginLeft: 8 },
  gap: { width: 1, backgroundColor: 'white' },
});
