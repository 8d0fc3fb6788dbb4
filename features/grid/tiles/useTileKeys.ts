import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Post } from '@/lib/plan/records';

type TileKeys = (area: RefObject<View | null>, posts: readonly Post[], canMove: boolean) => void;

/** On a phone, the system's keyboard navigation reaches the tiles and their actions. */
export const useTileKeys: TileKeys = () => undefined;
