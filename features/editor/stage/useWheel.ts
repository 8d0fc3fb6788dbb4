import { useRef } from 'react';
import type { View } from 'react-native';

import type { Wheel } from './useStageEvents';

/** A phone has no wheel. */
export const useWheel = (_wheel: Wheel) => useRef<View>(null);
