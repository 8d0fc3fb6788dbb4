import { useId, useState } from 'react';

/** Names one visit to a field. Its keystrokes share that `run`, and so one undo step. */
export function useVisit() {
  const id = useId();
  const [visits, setVisits] = useState(0);
  return { run: `${id}${visits}`, leave: () => setVisits(visits + 1) };
}
