import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SliderTrack } from '@/components/SliderTrack';
import { Typography } from '@/components/Typography';

import { Bar } from '../bars/Bar';

interface Props {
  planned: number;
  /** How many of the planned posts are shown as published. */
  published: number;
  onChange: (published: number) => void;
}

/** Steps through the plan, from the profile as it is today to the profile after the last post. */
export function Scrubber({ planned, published, onChange }: Props) {
  return (
    <Bar place="foot" style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="One post back"
        repeatable
        disabled={published === 0}
        onPress={() => onChange(published - 1)}
      />
      <View style={styles.middle}>
        <Typography aria-live="polite" variant="label" color="ink" centered style={styles.step}>
          {published === 0 ? 'As it is today' : `After post ${published} of ${planned}`}
        </Typography>
        <View style={styles.track}>
          <SliderTrack
            label="Planned posts shown"
            range={{ min: 0, max: planned }}
            value={published}
            onSlide={onChange}
            onChange={onChange}
          />
        </View>
      </View>
      <IconButton
        icon="chevron-forward"
        label="One post forward"
        repeatable
        disabled={published === planned}
        onPress={() => onChange(published + 1)}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 10, paddingVertical: 0 },
  middle: { flex: 1, paddingTop: 8 },
  step: { marginBottom: -8, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
  track: { flexDirection: 'row' },
});
