import { useEffect, useEffectEvent } from 'react';

const listeners: (() => void)[] = [];

window.addEventListener('keyup', (event) => event.key === 'Escape' && listeners.at(-1)?.(), true);

/** While active, and the latest to be so, the Escape key calls `dismiss`. */
export function useDismiss(isActive: boolean, dismiss: () => void) {
  const onEscape = useEffectEvent(dismiss);
  useEffect(() => {
    if (!isActive) return;
    const listener = () => onEscape();
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  }, [isActive]);
}
