import type { ImageContentFit, ImageStyle } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import type { Media } from '@/lib/canvas/composition';

import { StoredImage } from './StoredImage';
import { type MediaSize, useMediaUri } from './useMediaUri';

const NARROWEST_WITH_WORDS = 80;

interface Props {
  media: Media;
  /** A thumbnail holds only the picture's middle 3:4. */
  size: MediaSize;
  contentFit?: ImageContentFit;
  style?: StyleProp<ImageStyle>;
  /** Makes the placeholder a button. Leave it out inside another control. */
  onRelink?: () => unknown;
}

/** A stored picture, or a placeholder until its file arrives. Whatever holds it gives it a name. */
export function MediaImage({ media, size, contentFit = 'cover', style, onRelink }: Props) {
  const styles = useStyles();
  const { uri, onError } = useMediaUri(media, size);
  if (uri === null) return <MissingMedia style={style} onRelink={onRelink} />;
  return (
    <StoredImage
      uri={uri}
      contentFit={contentFit}
      onError={onError}
      style={[size === 'thumbnail' && styles.loading, style]}
    />
  );
}

function MissingMedia({ style, onRelink }: Pick<Props, 'style' | 'onRelink'>) {
  const styles = useStyles();
  const [hasRoom, setHasRoom] = useState(true);
  const notice = (
    <>
      <Icon name="image-outline" color="secondary" />
      {hasRoom && (
        <Typography variant="small" centered maxFontSizeMultiplier={1.4}>
          Re-link photo
        </Typography>
      )}
    </>
  );
  return (
    <View
      style={[styles.missing, style]}
      onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.width >= NARROWEST_WITH_WORDS)}
    >
      {onRelink ? (
        <Tappable aria-label="Re-link photo" onPress={onRelink} style={styles.notice}>
          {notice}
        </Tappable>
      ) : (
        <View style={styles.notice}>{notice}</View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    loading: { backgroundColor: colors.stone },
    missing: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.stone,
    },
    notice: { alignItems: 'center', gap: 4, padding: 4 },
  }),
);
