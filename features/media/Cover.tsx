import { StyleSheet, View } from 'react-native';

import { TILE_ASPECT } from '@/constants/instagram';
import { coverOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { MediaImage } from './MediaImage';

/** A post's tile in small, beside words that name it. */
export function Cover({ post, width }: { post: Post; width: number }) {
  return (
    <View aria-hidden style={[styles.cover, { width, height: width / TILE_ASPECT }]}>
      <MediaImage media={coverOf(post)} size="thumbnail" contentFit="cover" style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: 6, overflow: 'hidden' },
  fill: { flex: 1 },
});
