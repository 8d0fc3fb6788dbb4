import Ionicons from '@expo/vector-icons/Ionicons';

import type { Palette } from '@/constants/theme';

import { usePalette } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

export function Icon({ name, size = 24, color = 'ink' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
