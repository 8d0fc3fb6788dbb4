import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CompareButton } from '@/features/media/CompareButton';

import { keepColour } from './keepColour';
import { hasChoice, treatmentOf, useColourTrial } from './trial';
import { Bar } from '../bars/Bar';
import { ModeTitle } from '../bars/ModeTitle';

export function ColourHeader({ onDone }: { onDone: () => void }) {
  const canKeep = useColourTrial((trial) => hasChoice(trial) && trial.tried.size > 0);

  async function keep() {
    const trial = useColourTrial.getState();
    useColourTrial.setState({ isKeeping: true });
    if (await keepColour(trial.batches, treatmentOf(trial), trial.skipped)) onDone();
    else useColourTrial.setState({ isKeeping: false });
  }

  return (
    <Bar place="title">
      <ModeTitle>Colour</ModeTitle>
      <CompareButton
        disabled={!canKeep}
        onCompare={(isComparing) => useColourTrial.setState({ isComparing })}
      />
      <Button compact kind="quiet" label="Cancel" testID="adjust-cancel" onPress={onDone} />
      <Button
        compact
        label="Keep"
        testID="adjust-keep"
        disabled={!canKeep}
        style={styles.keep}
        onPress={keep}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({ keep: { marginRight: 6 } });
