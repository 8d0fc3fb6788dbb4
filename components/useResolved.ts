import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

/** What `load` gives for `key`. Until it answers, or if it fails, the value before stays. */
export function useResolved<Value>(key: string, load: () => Promise<Value>, first: Value) {
  const [value, setValue] = useState(first);
  const loadLatest = useEffectEvent(load);
  const take = useEffectEvent((next: Value) => isEqual(next, value) || setValue(next));
  useEffect(() => {
    let isWanted = true;
    void Promise.allSettled([loadLatest().then((next) => isWanted && take(next))]);
    return () => void (isWanted = false);
  }, [key]);
  return value;
}
