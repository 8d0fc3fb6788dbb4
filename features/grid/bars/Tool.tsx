import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Tappable, type TappableProps } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import type { Palette } from '@/constants/theme';

interface ToolProps extends TappableProps {
  icon: IconName;
  /** One word, so that several fit a small phone. `aria-label` can say more. */
  label: string;
  color?: keyof Palette;
}

/** An icon over its name. */
export function Tool({ icon, label, color = 'ink', style, ...rest }: ToolProps) {
  return (
    <Tappable style={[styles.tool, style]} {...rest}>
      <Icon name={icon} size={20} color={color} />
      <Typography variant="small" color={color} maxFontSizeMultiplier={1.15}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
});
