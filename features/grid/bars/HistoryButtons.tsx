import { IconButton } from '@/components/IconButton';
import { usePlanStore } from '@/lib/storage/planStore';

import { redoAndSay, undoAndSay } from '../gridActions';

/** Undo and redo. They appear with the first change. */
export function HistoryButtons() {
  const last = usePlanStore(({ past }) => past.at(-1)?.label);
  const next = usePlanStore(({ future }) => future.at(-1)?.label);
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
