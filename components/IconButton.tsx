import { StyleSheet } from 'react-native';

import type { Palette } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  /** The spoken name. */
  label: string;
  color?: keyof Palette;
}

export function IconButton({ icon, label, color, style, ...rest }: Props) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
