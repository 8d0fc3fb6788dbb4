import { useEffect, useEffectEvent, useRef } from 'react';

import { keepMovesFromReact } from '@/components/keepMovesFromReact';
import type { Point } from '@/lib/canvas/geometry';

import type { Wheel } from './useStageEvents';

/** Turns of the wheel that are closer than this make one undo step. */
const REST_MS = 200;

/** Scrolls sideways, and zooms with a wheel, or a trackpad's pinch, over the element that takes the returned ref. */
export function useWheel(wheel: Wheel) {
  const ref = useRef<HTMLElement>(null);
  const zoom = useEffectEvent(wheel.zoom);
  const scroll = useEffectEvent(wheel.scroll);

  useEffect(() => {
    const element = ref.current;
    if (!element) return;
    let [began, last] = [0, -Infinity];
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) return scroll(event.deltaX);
      if (event.timeStamp - last > REST_MS) began = event.timeStamp;
      last = event.timeStamp;
      const { x, y } = element.getBoundingClientRect();
      const at: Point = { x: event.clientX - x, y: event.clientY - y };
      // A trackpad's pinch comes as a wheel with Ctrl held, in far smaller steps.
      zoom(Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 500)), at, `wheel ${began}`);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, []);

  // Chromium takes a quick drag for a fling, although nothing scrolls, and then drops the next tap.
  useEffect(() => {
    const claim = (event: TouchEvent) => {
      if (event.target instanceof Node && ref.current?.contains(event.target))
        event.preventDefault();
    };
    window.addEventListener('touchmove', claim, { capture: true, passive: false });
    return () => window.removeEventListener('touchmove', claim, { capture: true });
  }, []);

  // The recognisers listen to pointer events.
  useEffect(() => (ref.current ? keepMovesFromReact(ref.current, ['touchmove']) : undefined), []);

  return ref;
}
