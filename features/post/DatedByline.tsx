import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import { dueInWords } from '@/features/schedule/dateWords';
import { FixedDateForm } from '@/features/schedule/FixedDateForm';
import { useToday } from '@/features/schedule/useToday';
import type { Day } from '@/lib/plan/days';
import { isPlaceholder } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { checkPlaces, turnOf } from '@/lib/plan/schedule';
import { fixDate } from '@/lib/plan/scheduleEdits';
import { commit, usePlan } from '@/lib/storage/planStore';

import { getReady } from './getReady';
import { PostByline } from './PostByline';
import { putInDateOrder } from './putInDateOrder';

/** A planned post's byline, which says when it is due. A tap fixes its date. */
export function DatedByline({ post }: { post: Post }) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const plan = usePlan((whole) => whole);
  const turn = turnOf(plan, post, today);
  const misplaced = turn?.isFixed ? checkPlaces(plan, post.profileId, today).misplaced : [];
  const others = misplaced.length - 1;

  function fix(day: Day | undefined) {
    setIsOpen(false);
    return commit(day ? 'fix date' : 'remove date', (now) => fixDate(now, post, day));
  }

  return (
    <View style={styles.top}>
      <View style={styles.line}>
        <Tappable
          testID="post-date"
          accessibilityHint="Sets a fixed date"
          style={styles.words}
          onPress={() => setIsOpen(true)}
        >
          <PostByline post={post}>
            <Typography variant="note" color="accent">
              {turn ? dueInWords(turn, today) : 'Add a date'}
              {turn?.isFixed && ' · Fixed'}
            </Typography>
          </PostByline>
        </Tappable>
        {turn && turn.day <= today && !isPlaceholder(post) && (
          <Button
            compact
            kind="secondary"
            label="Get ready"
            testID="get-ready"
            onPress={() => getReady(post)}
          />
        )}
      </View>
      {turn && misplaced.includes(turn) && (
        <View style={styles.line}>
          <Typography role="status" variant="note" color="danger" style={styles.words}>
            Its place on the grid doesn’t match this date.
            {others > 0 && ` The same goes for ${countOf(others, 'other post')}.`}
          </Typography>
          <Button
            compact
            kind="secondary"
            label={others > 0 ? 'Move them' : 'Move it'}
            testID="move-to-date"
            onPress={() => putInDateOrder(post.profileId)}
          />
        </View>
      )}
      <Sheet title="Fixed date" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <FixedDateForm
          suggested={turn?.day}
          isFixed={!!turn?.isFixed}
          hasRhythm={!!plan.profile.get(post.profileId)?.rhythm}
          onChoose={fix}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: 6, marginTop: -12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  words: { flex: 1, flexBasis: 140, justifyContent: 'center' },
});
