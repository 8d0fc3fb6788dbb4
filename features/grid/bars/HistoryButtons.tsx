import { IconButton } from '@/components/IconButton';
import { useNextStep } from '@/lib/storage/undo';

import { redoAndSay, undoAndSay } from '../gridActions';

/** Undo and redo. They appear with the first change. */
export function HistoryButtons() {
  const last = useNextStep('past');
  const next = useNextStep('future');
  if (!last && !next) return null;
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={`Undo ${last ?? ''}`.trim()}
        testID="grid-undo"
        repeatable
        disabled={!last}
        onPress={undoAndSay}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={`Redo ${next ?? ''}`.trim()}
        testID="grid-redo"
        repeatable
        disabled={!next}
        onPress={redoAndSay}
      />
    </>
  );
}
