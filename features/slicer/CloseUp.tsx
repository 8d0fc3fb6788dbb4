import { FlatList, StyleSheet, View } from 'react-native';

import { type Draft, useSettled } from '@/features/editor/draft';
import { PictureCanvas } from '@/features/editor/PictureCanvas';
import { TileGuide } from '@/features/editor/TileGuide';
import { slideSize } from '@/lib/canvas/geometry';
import type { SliceComposition } from '@/lib/canvas/composition';

import { Seams } from './Seams';
import { WholePhotoSlide } from './WholePhotoSlide';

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

/** The seam that falls between two canvases. */
function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch' },
  gap: { width: 1, backgroundColor: 'white' },
});
