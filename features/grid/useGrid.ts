import { useState } from 'react';

import { gridOf } from '@/lib/plan/queries';
import { currentPlan, usePlan } from '@/lib/storage/planStore';

/** A profile's posts in grid order. While the Grid is covered, edits wait and cost it nothing. */
export function useGrid(profileId: string, isFocused: boolean) {
  const live = usePlan((plan) => (isFocused ? gridOf(plan, profileId) : undefined));
  const [lastSeen, setLastSeen] = useState(() => gridOf(currentPlan(), profileId));
  if (live && live !== lastSeen) setLastSeen(live);
  return live ?? lastSeen;
}
