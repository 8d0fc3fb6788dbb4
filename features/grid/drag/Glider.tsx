import Animated from 'react-native-reanimated';

import { GLIDE, type GliderProps } from './glide';

/** A box that the UI thread slides. It is laid out there, since TalkBack ignores translations. */
export function Glider({ ref, x, y, size, glides, opacity, children }: GliderProps) {
  return (
    <Animated.View
      ref={ref}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        ...size,
        opacity,
        // Named even at rest: Reanimated would otherwise not know where a glide starts from.
        transitionProperty: ['left', 'top'],
        transitionDuration: glides ? GLIDE.duration : 0,
      }}
    >
      {children}
    </Animated.View>
  );
}
