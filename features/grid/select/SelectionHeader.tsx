import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';

import { Bar } from '../bars/Bar';
import { UndoButton } from '../bars/History';
import { ModeTitle } from '../bars/ModeTitle';

interface Props {
  count: number;
  onDone: () => void;
  /** The selection's menu. */
  children: ReactNode;
}

export function SelectionHeader({ count, onDone, children }: Props) {
  return (
    <Bar place="title">
      <ModeTitle>{count > 0 ? `${count} selected` : 'Select posts'}</ModeTitle>
      <UndoButton />
      {children}
      <Button compact kind="quiet" label="Done" style={styles.done} onPress={onDone} />
    </Bar>
  );
}

const styles = StyleSheet.create({ done: { paddingHorizontal: 8 } });
