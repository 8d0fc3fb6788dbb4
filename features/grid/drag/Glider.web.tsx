import type { Ref } from 'react';
import { PixelRatio } from 'react-native';

import { GLIDE, type GliderProps } from './glide';

/** A box that the browser slides by itself, off its main thread. */
export function Glider({ ref, x, y, size, glides, opacity, children }: GliderProps) {
  return (
    <div
      ref={ref as Ref<HTMLDivElement>}
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        display: 'flex',
        ...size,
        contain: 'strict',
        opacity,
        transform: `translate(${PixelRatio.roundToNearestPixel(x)}px, ${y}px)`,
        transition: glides ? `transform ${GLIDE.duration}ms` : 'none',
      }}
    >
      {children}
    </div>
  );
}
