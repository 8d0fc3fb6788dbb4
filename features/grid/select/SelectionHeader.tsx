import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import type { Post } from '@/lib/plan/records';

import { Bar } from '../bars/Bar';
import { HistoryButtons } from '../bars/HistoryButtons';
import { ModeTitle } from '../bars/ModeTitle';
import { HeaderTool } from '../bars/Tool';
import { movePosts, MOVES } from '../gridActions';
import { idsIn } from '../mode';

const SECTIONS = ['planned', 'posted'] as const;

interface Props {
  grid: readonly Post[];
  ids: string[];
  onSelect: (ids: string[]) => void;
  onDone: () => void;
}

/** Offers whole sections until something is selected, and then the ways to move it. */
export function SelectionHeader({ grid, ids, onSelect, onDone }: Props) {
  const quiet = { compact: true, kind: 'quiet', style: styles.button } as const;
  return (
    <>
      <Bar place="title">
        <ModeTitle>{ids.length > 0 ? `${ids.length} selected` : 'Select posts'}</ModeTitle>
        <HistoryButtons />
        <Button {...quiet} label="Done" onPress={onDone} />
      </Bar>
      <Bar place="tools">
        {ids.length === 0
          ? SECTIONS.map((section) => (
              <Button
                key={section}
                {...quiet}
                label={`All ${section}`}
                disabled={!grid.some(({ status }) => status === section)}
                onPress={() => onSelect(idsIn(grid, section))}
              />
            ))
          : MOVES.map(({ label, spoken, icon, steps }) => (
              <HeaderTool
                key={label}
                color="accent"
                icon={icon}
                label={label}
                aria-label={spoken}
                repeatable
                onPress={() => movePosts(ids, steps)}
              />
            ))}
      </Bar>
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 10 } });
