import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { MediaImage } from '@/features/media/MediaImage';
import { toneOf } from '@/lib/photo/tone';
import type { Media } from '@/lib/canvas/composition';
import { coverOf, typeOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

export interface TileLook {
  /** The planned dot, and the dimming of what is posted. */
  showsStatus: boolean;
  showsColours: boolean;
}

function MainColour({ media }: { media: Media }) {
  const [found, setFound] = useState<{ media: Media; color?: string }>();
  useEffect(() => {
    let isCurrent = true;
    void toneOf(media).then((tone) => isCurrent && setFound({ media, color: tone?.color }));
    return () => void (isCurrent = false);
  }, [media]);
  const backgroundColor = found?.media === media ? found.color : undefined;
  return <View testID="main-colour" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
}

interface Props {
  post: Post;
  look: TileLook;
  isNext?: boolean;
}

/** What a tile shows: the middle of its first slide, and its marks. */
export function TileFace({ post, look, isNext }: Props) {
  const styles = useStyles();
  const cover = coverOf(post);
  const status = look.showsStatus ? post.status : undefined;
  return (
    <View style={styles.face}>
      <MediaImage media={cover} size="thumbnail" contentFit="cover" style={styles.picture} />
      {look.showsColours && <MainColour media={cover} />}
      {status === 'posted' && !look.showsColours && (
        <View testID="posted-veil" style={styles.veil} />
      )}
      {status === 'planned' && isNext && (
        <View style={styles.next}>
          <Typography variant="small" color="onCharcoal" maxFontSizeMultiplier={1.3}>
            Next
          </Typography>
        </View>
      )}
      {status === 'planned' && <View testID="planned-dot" style={styles.dot} />}
      {typeOf(post) === 'carousel' && (
        <View testID="carousel-badge" style={styles.badge}>
          <Icon name="copy" size={13} color="onCharcoal" />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    face: { flex: 1, pointerEvents: 'none' },
    picture: { flex: 1 },
    veil: { position: 'absolute', inset: 0, opacity: 0.2, backgroundColor: colors.neutral },
    dot: {
      position: 'absolute',
      top: 8,
      left: 8,
      width: 11,
      height: 11,
      borderRadius: 6,
      borderWidth: 1.5,
      borderColor: colors.onCharcoal,
      backgroundColor: colors.coral,
    },
    next: {
      position: 'absolute',
      top: 3.5,
      left: 4,
      paddingVertical: 2,
      paddingLeft: 19,
      paddingRight: 8,
      borderRadius: 12,
      backgroundColor: colors.charcoal,
    },
    badge: {
      position: 'absolute',
      top: 5,
      right: 5,
      padding: 4,
      borderRadius: 7,
      backgroundColor: colors.scrim,
    },
  }),
);
