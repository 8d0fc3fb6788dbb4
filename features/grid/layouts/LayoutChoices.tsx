import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { usePalette } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';
import type { Post } from '@/lib/plan/records';

import { Bar } from '../bars/Bar';
import type { Trial } from '../mode';
import { type LayoutName, layOut } from './tryLayout';

const CHOICES: { layout?: LayoutName; label: string; spoken: string; icon: IconName }[] = [
  { label: 'Mine', spoken: 'My own order', icon: 'person-outline' },
  { layout: 'checkerboard', label: 'Checker', spoken: 'Checkerboard', icon: 'contrast-outline' },
  { layout: 'rows', label: 'Rows', spoken: 'Matching rows', icon: 'reorder-three-outline' },
  { layout: 'flow', label: 'Flow', spoken: 'Colour flow', icon: 'color-filter-outline' },
  { layout: 'shuffle', label: 'Shuffle', spoken: 'Shuffle', icon: 'shuffle-outline' },
];

interface Props {
  grid: readonly Post[];
  chosen: LayoutName | undefined;
  onTrial: (trial: Trial | undefined) => void;
}

export function LayoutChoices({ grid, chosen, onTrial }: Props) {
  const colors = usePalette();
  const [working, setWorking] = useState<LayoutName>();
  // Reading many colours takes a while, and only the latest choice may land.
  const latest = useRef(0);
  useEffect(() => () => void latest.current++, []);

  async function choose(layout: LayoutName | undefined) {
    const turn = ++latest.current;
    setWorking(layout);
    const trial = layout && { layout, ids: await layOut(layout, grid) };
    if (turn !== latest.current) return;
    setWorking(undefined);
    onTrial(trial);
  }

  return (
    <Bar place="foot" role="radiogroup" aria-label="Layout" style={styles.bar}>
      {CHOICES.map(({ layout, label, spoken, icon }) => {
        const isChosen = layout === chosen;
        const ink = isChosen ? 'onCharcoal' : 'ink';
        return (
          <Tappable
            key={label}
            role="radio"
            aria-checked={isChosen}
            aria-label={spoken}
            style={[styles.choice, isChosen && { backgroundColor: colors.charcoal }]}
            onPress={() => choose(layout)}
          >
            {layout && layout === working ? (
              <ActivityIndicator aria-hidden color={colors[ink]} style={styles.icon} />
            ) : (
              <Icon name={icon} size={22} color={ink} />
            )}
            <Typography variant="small" color={ink} maxFontSizeMultiplier={1.15}>
              {label}
            </Typography>
          </Tappable>
        );
      })}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8, paddingVertical: 6 },
  choice: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 5, borderRadius: RADIUS },
  icon: { height: 22 },
});
