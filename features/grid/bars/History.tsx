import { IconButton } from '@/components/IconButton';
import { useNextStep } from '@/lib/storage/undo';

import { redoAndSay, undoAndSay } from '../gridActions';
import { MenuRow } from './Menu';

/** It appears with the first change. */
export function UndoButton() {
  const last = useNextStep('past');
  const next = useNextStep('future');
  if (!last && !next) return null;
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={`Undo ${last ?? ''}`.trim()}
      testID="grid-undo"
      repeatable
      disabled={!last}
      onPress={undoAndSay}
    />
  );
}

export function RedoRow() {
  const next = useNextStep('future');
  if (!next) return null;
  return (
    <MenuRow
      icon="arrow-redo-outline"
      label={`Redo ${next}`}
      testID="grid-redo"
      onPress={redoAndSay}
    />
  );
}
