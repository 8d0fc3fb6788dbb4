import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Typography } from '@/components/Typography';

import { Bar } from '../bars/Bar';
import { ModeTitle } from '../bars/ModeTitle';
import { keepLayout } from '../gridActions';
import type { Trial } from '../mode';

const EXPLANATIONS = {
  checkerboard: 'Light and dark photos take turns.',
  rows: 'Each row shares a colour.',
  flow: 'Colour drifts down into what is posted.',
  shuffle: 'Tap again for another order.',
};

interface Props {
  trial: Trial | undefined;
  onDone: () => void;
  /** The colour view's switch. */
  children: ReactNode;
}

export function LayoutHeader({ trial, onDone, children }: Props) {
  function keep() {
    if (trial) void keepLayout(trial.ids);
    onDone();
  }
  return (
    <>
      <Bar place="title">
        <ModeTitle>Layouts</ModeTitle>
        <Button compact kind="quiet" label="Cancel" onPress={onDone} />
        <Button compact label="Keep" disabled={!trial} style={styles.keep} onPress={keep} />
      </Bar>
      <Bar place="tools">
        <Typography aria-live="polite" variant="note" color="secondary" style={styles.explanation}>
          {trial ? EXPLANATIONS[trial.layout] : 'Nothing changes until you keep it.'}
        </Typography>
        {children}
      </Bar>
    </>
  );
}

const styles = StyleSheet.create({
  keep: { marginRight: 6 },
  explanation: { flex: 8, paddingLeft: 10 },
});
