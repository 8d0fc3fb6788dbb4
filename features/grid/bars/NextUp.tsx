import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { MediaImage } from '@/features/media/MediaImage';
import { publishPost } from '@/features/post/postActions';
import { coverOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { openPost } from '../gridActions';
import { Bar } from './Bar';

/** The last planned tile is the next to publish. */
export function NextUp({ post, children }: { post: Post; children?: ReactNode }) {
  const detail = post.scheduledNote?.trim() || post.caption.trim() || 'No caption yet';
  return (
    <Bar place="foot" style={styles.bar}>
      <Tappable testID="next-up" style={styles.post} onPress={() => openPost(post.id)}>
        <View aria-hidden style={styles.cover}>
          <MediaImage
            media={coverOf(post)}
            size="thumbnail"
            contentFit="cover"
            style={styles.fill}
          />
        </View>
        <View style={styles.fill}>
          <Typography variant="label" color="ink" maxFontSizeMultiplier={1.4}>
            Next up
          </Typography>
          <Typography
            variant="note"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {detail}
          </Typography>
        </View>
      </Tappable>
      {children}
      <Button
        compact
        kind="secondary"
        label="Get ready"
        accessibilityHint="Saves its slides and copies its caption"
        testID="publish-next"
        style={styles.action}
        onPress={() => publishPost(post)}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8 },
  post: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  cover: { width: 36, height: 48, borderRadius: 6, overflow: 'hidden' },
  fill: { flex: 1 },
  action: { maxWidth: '52%' },
});
