import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';

import { Bar } from '../bars/Bar';
import { ModeTitle } from '../bars/ModeTitle';
import { keepLayout } from '../gridActions';
import type { Trial } from '../mode';

interface Props {
  trial: Trial | undefined;
  showsColours: boolean;
  onColours: (showsColours: boolean) => void;
  onDone: () => void;
}

export function LayoutHeader({ trial, showsColours, onColours, onDone }: Props) {
  function keep() {
    if (trial) void keepLayout(trial.ids);
    onDone();
  }
  return (
    <Bar place="title">
      <ModeTitle>Layouts</ModeTitle>
      <IconButton
        role="switch"
        aria-checked={showsColours}
        icon={showsColours ? 'color-palette' : 'color-palette-outline'}
        color={showsColours ? 'accent' : 'ink'}
        label="Colour view"
        testID="colour-view"
        onPress={() => onColours(!showsColours)}
      />
      <Button compact kind="quiet" label="Cancel" onPress={onDone} />
      <Button compact label="Keep" disabled={!trial} style={styles.keep} onPress={keep} />
    </Bar>
  );
}

const styles = StyleSheet.create({ keep: { marginRight: 6 } });
