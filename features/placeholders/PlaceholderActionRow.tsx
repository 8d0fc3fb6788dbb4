import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { Post } from '@/lib/plan/records';

import { fillPlaceholder } from './placeholderActions';
import { PlaceholderSheet } from './PlaceholderSheet';

/** Stands under a placeholder in place of a post's actions, since it has nothing to save yet. */
export function PlaceholderActionRow({ post }: { post: Post }) {
  const [isEditing, setEditing] = useState(false);
  return (
    <View style={styles.row}>
      <Button
        compact
        kind="secondary"
        label="Edit"
        aria-label="Edit the placeholder"
        testID="edit-post"
        onPress={() => setEditing(true)}
      />
      <Button
        compact
        icon="image-outline"
        label="Add its photo"
        testID="fill-placeholder"
        style={styles.fill}
        onPress={() => fillPlaceholder(post)}
      />
      <PlaceholderSheet post={post} isOpen={isEditing} onClose={() => setEditing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  fill: { flex: 1 },
});
