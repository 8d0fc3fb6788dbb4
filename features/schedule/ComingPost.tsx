import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { Cover } from '@/features/media/Cover';
import { showPost } from '@/features/navigation/showPost';
import type { Day } from '@/lib/plan/days';
import { isPlaceholder } from '@/lib/plan/queries';
import type { Turn } from '@/lib/plan/schedule';

import { dueInWords } from './dateWords';

interface Props {
  turn: Turn;
  today: Day;
  /** Left out while there is only one profile. */
  handle?: string;
}

export function ComingPost({ turn, today, handle }: Props) {
  const { post, posts } = turn;
  const caption = post.caption.trim();
  const lacks = [isPlaceholder(post) && 'a photo', !caption && 'a caption'].filter(Boolean);
  const details = [
    handle && `@${handle}`,
    posts.length > 1 && `Banner of ${posts.length}`,
    post.scheduledNote?.trim() || caption,
  ].filter(Boolean);
  return (
    <Tappable testID={`coming-${post.id}`} style={styles.row} onPress={() => showPost(post)}>
      <Cover post={post} width={48} />
      <View style={styles.words}>
        <Typography variant="label" color="ink">
          {dueInWords(turn, today)}
          {turn.isFixed && (
            <Typography variant="note" color="secondary">
              {' · Fixed'}
            </Typography>
          )}
        </Typography>
        {details.length > 0 && (
          <Typography variant="note" color="secondary" numberOfLines={1}>
            {details.join(' · ')}
          </Typography>
        )}
        {lacks.length > 0 && (
          <Typography variant="note" color="danger">
            Needs {lacks.join(' and ')}
          </Typography>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 6 },
  words: { flex: 1, gap: 1 },
});
