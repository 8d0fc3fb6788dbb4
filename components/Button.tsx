import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, type Palette, RADIUS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { usePalette } from './theme';
import { Typography } from './Typography';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'stone', ink: 'ink' },
  danger: { fill: 'field', ink: 'danger' },
  quiet: { fill: undefined, ink: 'accent' },
} satisfies Record<string, { fill?: keyof Palette; ink: keyof Palette }>;

type ButtonKind = keyof typeof KINDS;

interface Props extends TappableProps {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  /** 44 pt tall, for headers and toolbars. */
  compact?: boolean;
}

export function Button({ label, kind = 'primary', icon, compact, style, ...rest }: Props) {
  const colors = usePalette();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      style={[
        styles.button,
        !compact && styles.tall,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Typography variant={compact ? 'label' : 'heading'} color={ink} centered style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
  tall: { minHeight: CONTROL_HEIGHT },
  label: { flexShrink: 1 },
});
