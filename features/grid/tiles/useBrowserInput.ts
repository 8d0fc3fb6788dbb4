import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Post } from '@/lib/plan/records';

type BrowserInput = (
  area: RefObject<View | null>,
  posts: readonly Post[],
  canMove: boolean,
) => void;

/** On a phone, a drag stops the list by itself, and the system's keyboard has the tiles' actions. */
export const useBrowserInput: BrowserInput = () => undefined;
