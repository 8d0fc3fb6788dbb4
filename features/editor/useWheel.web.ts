import { useEffect, useEffectEvent, useRef } from 'react';

import { keepMovesFromReact } from '@/components/keepMovesFromReact';
import type { Point } from '@/lib/canvas/geometry';

import type { Wheel } from './surfaceGesture';

const REST_MS = 200;

/** Zooms with a wheel, or a trackpad's pinch, over the element that takes the returned ref. */
export function useWheel(wheel: Wheel) {
  const ref = useRef<HTMLElement>(null);
  const zoom = useEffectEvent(wheel.zoom);
  const rest = useEffectEvent(wheel.rest);

  useEffect(() => {
    const element = ref.current;
    if (!element) return;
    let timer: ReturnType<typeof setTimeout>;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { x, y } = element.getBoundingClientRect();
      const at: Point = { x: event.clientX - x, y: event.clientY - y };
      // A trackpad's pinch comes as a wheel with Ctrl held, in far smaller steps.
      zoom(Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 500)), at);
      clearTimeout(timer);
      timer = setTimeout(() => rest(at), REST_MS);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => {
      clearTimeout(timer);
      element.removeEventListener('wheel', onWheel);
    };
  }, []);

  // The recognisers listen to pointer events.
  useEffect(() => (ref.current ? keepMovesFromReact(ref.current, ['touchmove']) : undefined), []);

  return ref;
}
