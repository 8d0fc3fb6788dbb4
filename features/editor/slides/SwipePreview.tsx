import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/Header';
import { Overlay } from '@/components/Overlay';
import { Screen } from '@/components/Screen';
import { SlidePager } from '@/components/SlidePager';
import { useDismiss } from '@/components/useDismiss';
import { MediaImage } from '@/features/media/MediaImage';
import type { Media } from '@/lib/canvas/composition';
import { postedSize } from '@/lib/canvas/slideSize';
import { releaseMedia } from '@/lib/storage/cleanUp';

const TITLE = 'Swipe preview';
const DOTS_HEIGHT = 32;

/** The very slides that Save would make, as wide as they will be in a feed. */
export function SwipePreview({ slides, onClose }: { slides: Media[]; onClose: () => void }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const size = slides[0] && postedSize(slides[0]);
  const aspect = size ? size.width / size.height : 1;
  const width = Math.floor(Math.min(room.width, (room.height - DOTS_HEIGHT) * aspect));
  useDismiss(true, onClose);
  useEffect(() => () => void releaseMedia(slides), [slides]);

  return (
    <Overlay label={TITLE}>
      <Screen>
        <View style={styles.page}>
          <Header title={TITLE} onBack={onClose} />
          <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
            {width > 0 && (
              <SlidePager
                pages={slides}
                width={width}
                height={width / aspect}
                renderPage={(media) => (
                  <MediaImage media={media} size="full" style={StyleSheet.absoluteFill} />
                )}
              />
            )}
          </View>
        </View>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // In a browser an overlay covers the whole window, which may be wider than a phone.
  page: { flex: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
  room: { flex: 1, justifyContent: 'center' },
});
