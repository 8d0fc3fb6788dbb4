import { useRef } from 'react';
import type { View } from 'react-native';

/** On a phone, a gesture that has begun keeps its scroll view still by itself. */
export const useHoldStill = (_isHeld: () => boolean) => useRef<View>(null);
