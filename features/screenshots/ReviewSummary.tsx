import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import { PAGE_PADDING } from '@/constants/theme';
import { Cover } from '@/features/media/Cover';
import { MediaImage } from '@/features/media/MediaImage';

import { changeTile, type Review, tilesOf, useReview } from './review';

function warningsOf({ refusals, stretches, missed }: Review) {
  const again = 'Add another screenshot later to fill the gap.';
  const loose = stretches.filter(
    ({ tiles, isTop }, at) =>
      at > 0 && !isTop && !tiles.some(({ match }) => match?.status === 'posted'),
  );
  return [
    ...new Set(refusals),
    ...(loose.length > 0
      ? ['Some screenshots don’t overlap, so they follow the order you picked. Check for gaps.']
      : []),
    ...(missed > 0 ? [`No screenshot shows ${countOf(missed, 'post')} whole. ${again}`] : []),
  ];
}

const Line = ({ children }: { children: ReactNode }) => <View style={styles.line}>{children}</View>;

/** What stands above the tiles: warnings, and the choices that are not about one tile's looks. */
export function ReviewSummary({ review }: { review: Review }) {
  const { avatar, takesAvatar } = review;
  return (
    <View style={styles.summary}>
      <Typography variant="note" color="secondary" centered>
        Tap a post to correct its badge or remove it.
      </Typography>
      {warningsOf(review).map((warning) => (
        <Line key={warning}>
          <Icon name="alert-circle-outline" size={20} color="secondary" />
          <Typography variant="note" style={styles.fill}>
            {warning}
          </Typography>
        </Line>
      ))}
      {avatar && (
        <Line>
          <MediaImage media={avatar} size="full" style={styles.avatar} />
          <SwitchRow
            label="Use as profile picture"
            value={takesAvatar}
            onChange={(value) => useReview.setState({ takesAvatar: value })}
            style={styles.fill}
          />
        </Line>
      )}
      {tilesOf(review).map(
        ({ index, match, isApart, isRemoved }) =>
          match?.status === 'planned' &&
          !isRemoved && (
            <Line key={index}>
              <Cover post={match} width={42} />
              <SwitchRow
                label="Mark as posted"
                detail={`Post ${index + 1} looks like this planned one.`}
                value={!isApart}
                onChange={(value) => changeTile(index, { isApart: !value })}
                style={styles.fill}
              />
            </Line>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingHorizontal: PAGE_PADDING, paddingBottom: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  avatar: { width: 42, height: 42, borderRadius: 21 },
});
