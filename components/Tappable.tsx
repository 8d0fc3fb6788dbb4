import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

import { showError } from './dialogs';
import { admitPress } from './doubleTaps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What it throws or rejects with is shown to the person. */
  onPress: () => unknown;
  /** Quick taps each count. Only for a control that stays in place, such as Undo or a stepper. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, and dimmed while pressed. */
export function Tappable({ onPress, repeatable, style, disabled, ...rest }: TappableProps) {
  async function press(event: GestureResponderEvent) {
    if (!admitPress(event, repeatable)) return;
    try {
      await onPress();
    } catch (error) {
      await showError(error);
    }
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => void press(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
