import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SlidePager } from '@/components/SlidePager';
import { SLIDE_WIDTH } from '@/constants/instagram';
import { PAGE_PADDING } from '@/constants/theme';
import { MediaImage } from '@/features/media/MediaImage';
import { postedSize } from '@/lib/canvas/slideSize';
import { slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { relinkPhoto } from './relink';

/** What stays in view with the picture: the header, the handle, the dots, the actions and a toast. */
const AROUND = 236;

/** A post's slides in the shape that they are saved in. Typing a caption leaves them be. */
export const PostSlides = memo(function PostSlides({ id, parts }: Pick<Post, 'id' | 'parts'>) {
  const window = useWindowDimensions();
  const [room, setRoom] = useState(window.width);
  const { top, bottom } = useSafeAreaInsets();
  const tallest = Math.max(window.height / 2, window.height - top - bottom - AROUND);
  const aspect = SLIDE_WIDTH / postedSize(parts[0].slides[0]).height;
  const width = Math.floor(Math.min(room, tallest * aspect));
  return (
    <View
      style={styles.edgeToEdge}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
    >
      <SlidePager
        pages={slidesOf({ parts })}
        width={width}
        height={Math.round(width / aspect)}
        renderPage={(media) => (
          <MediaImage
            media={media}
            size="full"
            contentFit="cover"
            style={styles.slide}
            onRelink={() => relinkPhoto(id, media)}
          />
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -PAGE_PADDING },
  slide: { flex: 1 },
});
