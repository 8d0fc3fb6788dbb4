import { useEffect, useEffectEvent, useRef } from 'react';

/** Stops the browser from taking a drag, in the element that gets the ref, for scrolling. */
export function useHoldStill(isHeld: () => boolean) {
  const ref = useRef<HTMLElement>(null);
  const onMove = useEffectEvent((event: Event) => {
    if (!isHeld()) return;
    event.preventDefault();
    // The drag follows the pointer's events, and the responder system would walk the tree for this.
    event.stopPropagation();
  });
  useEffect(() => {
    const element = ref.current;
    const listener = (event: Event) => onMove(event);
    element?.addEventListener('touchmove', listener, { passive: false });
    return () => element?.removeEventListener('touchmove', listener);
  }, []);
  return ref;
}
