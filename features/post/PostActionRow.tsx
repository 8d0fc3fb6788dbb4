import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable, type TappableProps } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { openInEditor, wayOf, WAYS } from '@/features/editor/ways';
import { slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { changeStatus, saveSlides } from './postActions';

/** The everyday actions, under the picture. The rest belong in `PostMenu`. */
export function PostActionRow({ post }: { post: Post }) {
  const way = wayOf(post);
  const isPlanned = post.status === 'planned';
  return (
    <View style={styles.row}>
      <Action
        icon="crop-outline"
        label={WAYS[way].verb ?? 'Edit'}
        testID="edit-post"
        onPress={() => openInEditor(way, [post.id])}
      />
      <Action
        icon={isPlanned ? 'checkmark-circle-outline' : 'checkmark-circle'}
        label={isPlanned ? 'Mark posted' : 'Mark planned'}
        testID="toggle-posted"
        onPress={() => changeStatus(post, isPlanned ? 'posted' : 'planned')}
      />
      <Button
        compact
        label={slidesOf(post).length > 1 ? 'Save slides' : 'Save photo'}
        accessibilityHint="Saves to Photos"
        icon="download-outline"
        testID="save-slides"
        style={styles.save}
        onPress={() => saveSlides(post)}
      />
    </View>
  );
}

function Action({ icon, label, ...rest }: TappableProps & { icon: IconName; label: string }) {
  return (
    <Tappable style={styles.action} {...rest}>
      <Icon name={icon} />
      <Typography variant="small">{label}</Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  action: { alignItems: 'center', justifyContent: 'center' },
  save: { marginStart: 'auto', paddingHorizontal: 12 },
});
