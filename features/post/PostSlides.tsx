import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SLIDE_WIDTH } from '@/constants/instagram';
import { PAGE_PADDING } from '@/constants/theme';
import { MediaImage } from '@/features/media/MediaImage';
import { relinkPhoto } from './relink';
import { sizeOf } from '@/lib/canvas/geometry';
import { slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { SlidePager } from './SlidePager';

/** Leaves the start of the caption in view. */
const SHARE_OF_WINDOW = 0.52;

/** A post's slides in the shape that they are saved in. Typing a caption leaves them be. */
export const PostSlides = memo(function PostSlides({ id, parts }: Pick<Post, 'id' | 'parts'>) {
  const window = useWindowDimensions();
  const [room, setRoom] = useState(window.width - 2 * PAGE_PADDING);
  const aspect = SLIDE_WIDTH / sizeOf(parts[0].composition).height;
  const width = Math.floor(Math.min(room, window.height * SHARE_OF_WINDOW * aspect));
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}>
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

const styles = StyleSheet.create({ slide: { flex: 1 } });
