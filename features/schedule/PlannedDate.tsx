import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import type { Post } from '@/lib/plan/records';
import { turnOf } from '@/lib/plan/schedule';
import { usePlan } from '@/lib/storage/planStore';

import { dayInWords } from './dateWords';
import { useToday } from './useToday';

/** A post's date in words. It follows the stored order, so a drag pays for it once, at the drop. */
export function usePlannedDate(post: Post) {
  const today = useToday();
  const day = usePlan((plan) => turnOf(plan, post, today)?.day);
  return day && dayInWords(day, today);
}

/** Stands in a tile's bottom left corner. */
export function PlannedDate({ date, isFixed }: { date: string; isFixed: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      {isFixed && <Icon name="calendar" size={11} color="onCharcoal" />}
      <Typography
        testID="planned-date"
        variant="small"
        color="onCharcoal"
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {date}
      </Typography>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pill: {
      position: 'absolute',
      left: 4,
      bottom: 4,
      maxWidth: '93%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingVertical: 2,
      paddingHorizontal: 7,
      borderRadius: 10,
      backgroundColor: colors.overPhoto,
    },
    words: { flexShrink: 1 },
  }),
);
