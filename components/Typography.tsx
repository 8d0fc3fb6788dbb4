import { Text, type TextProps } from 'react-native';

import { type Palette, typeScale } from '@/constants/theme';

import { usePalette } from './theme';

export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
  centered?: boolean;
}

export function Typography({ variant = 'body', color = 'text', centered, style, ...rest }: Props) {
  const tint = { color: usePalette()[color], textAlign: centered ? 'center' : 'auto' } as const;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typeScale[variant], tint, style]}
      {...rest}
    />
  );
}
