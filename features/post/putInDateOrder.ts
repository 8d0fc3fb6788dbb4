import { today } from '@/features/schedule/useToday';
import { commitWithUndo } from '@/features/undo/commitWithUndo';
import { moveToDates } from '@/lib/plan/scheduleEdits';

export const putInDateOrder = (profileId: string) =>
  commitWithUndo('move to date', 'The grid is in date order', (plan) =>
    moveToDates(plan, profileId, today()),
  );
