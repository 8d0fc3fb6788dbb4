import { StyleSheet, View } from 'react-native';

import { formatMoment } from '@/components/formatMoment';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';
import { type LogEntry, usageLog } from '@/lib/backend/usageLog';

const OUTCOMES: Record<LogEntry['outcome'], string> = {
  unanswered: 'Sent, not confirmed',
  delivered: 'Delivered',
  refused: 'Refused by the server',
  failed: 'No answer, may have arrived',
  stopped: 'Stopped, may have arrived',
};

export function SentEvents() {
  const styles = useStyles();
  const entries = usageLog.useValue();
  if (entries.length === 0) return <Typography color="secondary">Nothing to show.</Typography>;
  return entries.map(({ event, outcome }, index) => (
    <View key={entries.length - index} style={styles.entry}>
      <View style={styles.head}>
        <Typography variant="label">{formatMoment(event.timestamp)}</Typography>
        <Typography variant="label" color={outcome === 'delivered' ? 'accent' : 'secondary'}>
          {OUTCOMES[outcome]}
        </Typography>
      </View>
      <Typography selectable testID="sent-event" variant="note" color="secondary">
        {JSON.stringify(event)}
      </Typography>
    </View>
  ));
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    entry: { gap: 4, padding: 14, borderRadius: RADIUS, backgroundColor: colors.field },
    head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  }),
);
