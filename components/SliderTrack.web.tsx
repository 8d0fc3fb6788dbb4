// The slider library's browser build takes no focus and reports no value; the browser's own does.
import { useEffect, useEffectEvent, useRef } from 'react';

import { TOUCH_TARGET } from '@/constants/theme';

import type { SliderTrackProps } from './SliderField';
import { usePalette } from './theme';

export function SliderTrack({ label, range, value, onSlide, onChange }: SliderTrackProps) {
  const input = useRef<HTMLInputElement>(null);
  const finish = useEffectEvent(onChange);

  useEffect(() => {
    if (input.current) input.current.valueAsNumber = value;
  }, [value]);

  // React's own onChange fires on every move; the element's fires on release.
  useEffect(() => {
    const element = input.current;
    const listener = () => element && finish(element.valueAsNumber);
    element?.addEventListener('change', listener);
    return () => element?.removeEventListener('change', listener);
  }, []);

  return (
    <input
      ref={input}
      type="range"
      aria-label={`${label} slider`}
      {...range}
      onInput={(event) => onSlide(event.currentTarget.valueAsNumber)}
      style={{ ...track, accentColor: usePalette().accent }}
    />
  );
}

const track = { flex: 1, minWidth: 0, height: TOUCH_TARGET, margin: 0 };
