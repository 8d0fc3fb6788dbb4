import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';

import { Bar, Spacer } from '../bars/Bar';
import { HistoryButtons } from '../bars/HistoryButtons';
import { ModeTitle } from '../bars/ModeTitle';
import { movePosts, MOVES } from '../gridActions';

interface Props {
  ids: string[];
  onDone: () => void;
}

export function SelectionHeader({ ids, onDone }: Props) {
  return (
    <>
      <Bar place="title">
        <ModeTitle>{ids.length > 0 ? `${ids.length} selected` : 'Select posts'}</ModeTitle>
        <HistoryButtons />
        <Button compact kind="quiet" label="Done" style={styles.button} onPress={onDone} />
      </Bar>
      <Bar place="tools">
        {MOVES.map(({ label, spoken, icon, steps }) => (
          <Button
            key={label}
            compact
            kind="quiet"
            icon={icon}
            label={label}
            aria-label={spoken}
            disabled={ids.length === 0}
            style={styles.button}
            onPress={() => movePosts(ids, steps)}
          />
        ))}
        <Spacer />
      </Bar>
    </>
  );
}

const styles = StyleSheet.create({ button: { gap: 4, paddingHorizontal: 10 } });
