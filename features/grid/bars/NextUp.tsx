import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { Cover } from '@/features/media/Cover';
import { fillPlaceholder } from '@/features/placeholders/placeholderActions';
import { getReady } from '@/features/post/getReady';
import { dueInWords } from '@/features/schedule/dateWords';
import { useToday } from '@/features/schedule/useToday';
import { isPlaceholder } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { turnOf } from '@/lib/plan/schedule';
import { usePlan } from '@/lib/storage/planStore';

import { openPost } from '../gridActions';
import { Bar } from './Bar';

/** The last planned tile is the next to publish. */
export function NextUp({ post, children }: { post: Post; children?: ReactNode }) {
  const today = useToday();
  const due = usePlan((plan) => {
    const turn = turnOf(plan, post, today);
    return turn && dueInWords(turn, today);
  });
  const detail = post.scheduledNote?.trim() || post.caption.trim() || 'No caption yet';
  return (
    <Bar place="foot" style={styles.bar}>
      <Tappable testID="next-up" style={styles.post} onPress={() => openPost(post.id)}>
        <Cover post={post} width={36} />
        <View style={styles.fill}>
          <Typography variant="label" color="ink" maxFontSizeMultiplier={1.4}>
            {due ?? 'Next up'}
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
        testID="publish-next"
        style={styles.action}
        {...(isPlaceholder(post)
          ? { label: 'Add its photo', onPress: () => fillPlaceholder(post) }
          : {
              label: 'Get ready',
              accessibilityHint: 'Saves its slides and copies its caption',
              onPress: () => getReady(post),
            })}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8 },
  post: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  action: { maxWidth: '52%' },
});
