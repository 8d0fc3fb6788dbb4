import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import type { Point, SlotSize } from '../tiles/slots';

export const GLIDE = { duration: 180 };
export const FAINT_OPACITY = 0.2;

export interface GliderProps extends Point {
  ref?: Ref<View>;
  size: SlotSize;
  /** Whether it slides to this place, or is simply there. */
  glides: boolean;
  opacity: number;
  children: ReactNode;
}
