// The slider library's browser build takes no focus and reports no value; the browser's own does.
import { type CSSProperties, useEffect, useEffectEvent, useRef } from 'react';

import { TOUCH_TARGET } from '@/constants/theme';

import { keepMovesFromReact } from './keepMovesFromReact';
import type { SliderTrackProps } from './SliderField';
import { usePalette } from './theme';

export function SliderTrack({ label, range, value, onSlide, onChange }: SliderTrackProps) {
  const input = useRef<HTMLInputElement>(null);
  const step = useEffectEvent(onSlide);
  const finish = useEffectEvent(onChange);

  useEffect(() => {
    if (input.current) input.current.valueAsNumber = value;
  }, [value]);

  // React's own onChange fires on every move; the element's fires on release.
  useEffect(() => {
    const element = input.current;
    if (!element) return;
    element.oninput = () => step(element.valueAsNumber);
    element.onchange = () => finish(element.valueAsNumber);
    return keepMovesFromReact(element, ['touchmove', 'pointermove']);
  }, []);

  return (
    <div style={place}>
      <input
        ref={input}
        type="range"
        aria-label={`${label} slider`}
        {...range}
        style={{ ...track, accentColor: usePalette().accent }}
      />
    </div>
  );
}

const place: CSSProperties = { flex: 1, height: TOUCH_TARGET };

// Contained, so that a step lays out nothing else.
const track: CSSProperties = {
  display: 'block',
  width: '100%',
  height: '100%',
  margin: 0,
  contain: 'strict',
};
