import { useState } from 'react';

import { feedOf } from '@/lib/plan/feed';
import { currentPlan, usePlan } from '@/lib/storage/planStore';

/** While the Grid is covered, edits wait and cost it nothing. */
export function useFeed(profileId: string, isFocused: boolean) {
  const live = usePlan((plan) => (isFocused ? feedOf(plan, profileId) : undefined));
  const [lastSeen, setLastSeen] = useState(() => feedOf(currentPlan(), profileId));
  if (live && live !== lastSeen) setLastSeen(live);
  return live ?? lastSeen;
}
