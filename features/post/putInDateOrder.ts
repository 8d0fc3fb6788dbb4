import { today } from '@/features/schedule/useToday';
import { moveToDates } from '@/lib/plan/scheduleEdits';

import { commitWithUndo } from '@/features/undo/commitWithUndo';

export const putInDateOrder = (profileId: string) =>
  commitWithUndo('move to date', 'The grid is in date order', (plan) =>
    moveToDates(plan, profileId, today()),
  );
