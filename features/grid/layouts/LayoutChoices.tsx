import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { usePalette } from '@/components/theme';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';
import type { Feed } from '@/lib/plan/feed';

import { Bar } from '../bars/Bar';
import { Tool } from '../bars/Tool';
import type { Trial } from '../mode';
import { type LayoutName, layOut } from './tryLayout';

const CHOICES: { layout?: LayoutName; label: string; spoken: string; icon: IconName }[] = [
  { label: 'Mine', spoken: 'My own order', icon: 'person-outline' },
  { layout: 'checkerboard', label: 'Checker', spoken: 'Checkerboard', icon: 'contrast-outline' },
  { layout: 'rows', label: 'Rows', spoken: 'Matching rows', icon: 'reorder-three-outline' },
  { layout: 'flow', label: 'Flow', spoken: 'Colour flow', icon: 'color-filter-outline' },
  { layout: 'shuffle', label: 'Shuffle', spoken: 'Shuffle', icon: 'shuffle-outline' },
];

const EXPLANATIONS = {
  checkerboard: 'Light and dark photos take turns.',
  rows: 'Each row shares a colour.',
  flow: 'Colour drifts down into what is posted.',
  shuffle: 'Tap again for another order.',
};

interface Props {
  feed: Feed;
  /** The feed in the order that is being tried. */
  shown: Feed;
  chosen: LayoutName | undefined;
  onTrial: (trial: Trial | undefined) => void;
}

export function LayoutChoices({ feed, shown, chosen, onTrial }: Props) {
  const colors = usePalette();
  const [working, setWorking] = useState<LayoutName>();
  // Reading many colours takes a while, and only the latest choice may land.
  const latest = useRef(0);
  useEffect(() => () => void latest.current++, []);

  async function choose(layout: LayoutName | undefined) {
    const turn = ++latest.current;
    setWorking(layout);
    const ids = layout && (await layOut(layout, feed, shown));
    if (turn !== latest.current) return;
    setWorking(undefined);
    if (layout && !ids) notify('Locks and banners leave too few tiles to move');
    else onTrial(layout && ids && { layout, ids });
  }

  return (
    <Bar place="foot" style={styles.bar}>
      <Typography aria-live="polite" variant="note" color="secondary" centered>
        {chosen ? EXPLANATIONS[chosen] : 'Nothing changes until you keep it.'}
      </Typography>
      <View role="radiogroup" aria-label="Layout" style={styles.choices}>
        {CHOICES.map(({ layout, label, spoken, icon }) => (
          <Tool
            key={label}
            role="radio"
            aria-checked={layout === chosen}
            aria-label={spoken}
            icon={layout && layout === working ? 'hourglass-outline' : icon}
            label={label}
            color={layout === chosen ? 'onChosen' : 'ink'}
            style={[styles.choice, layout === chosen && { backgroundColor: colors.chosen }]}
            repeatable={layout === 'shuffle'}
            onPress={() => choose(layout)}
          />
        ))}
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'column', alignItems: 'stretch', gap: 6, paddingHorizontal: 8 },
  choices: { flexDirection: 'row' },
  choice: { flexBasis: 0, minHeight: 50, borderRadius: RADIUS },
});
