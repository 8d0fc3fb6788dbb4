import { useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

import { showError } from './dialogs';
import { admitPress, useShieldedTap } from './doubleTaps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What it throws or rejects with is shown to the person. */
  onPress: () => unknown;
  /** Quick taps each count. Only for a control that stays in place, such as Undo or a stepper. */
  repeatable?: boolean;
  /**
   * It can be held or dragged straight after a tap, as a tile that was just selected can. Only for a
   * control that stays in place and fills its parent.
   */
  holdable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, and dimmed while pressed. */
export function Tappable({
  onPress,
  repeatable,
  holdable,
  style,
  disabled,
  ...rest
}: TappableProps) {
  const id = useId();

  async function press(event: GestureResponderEvent) {
    if (!admitPress(event, { repeatable, owner: holdable ? id : undefined })) return;
    try {
      await onPress();
    } catch (error) {
      await showError(error);
    }
  }
  return (
    <>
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
      {holdable && <OwnShield owner={id} />}
    </>
  );
}

/** Lies inside the gestures around its control. It stays mounted, or a drag begun on it would end. */
function OwnShield({ owner }: { owner: string }) {
  const isRaised = useShieldedTap(owner) !== null;
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, !isRaised && styles.lowered]} />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  lowered: { pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
