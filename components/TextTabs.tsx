import { useEffect, useState } from 'react';
import {
  type LayoutRectangle,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Tappable } from './Tappable';
import { themed } from './theme';
import { Typography } from './Typography';

const INSET = 10;

interface Props<Value> {
  /** A marked tab has a dot: something under it is set. */
  options: readonly { value: Value; label: string; testID?: string; isMarked?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Text tabs over a sliding underline. */
export function TextTabs<Value>({ options, value, onChange, style }: Props<Value>) {
  const styles = useStyles();
  const [boxes, setBoxes] = useState<Record<number, LayoutRectangle>>({});
  const box = boxes[options.findIndex((option) => option.value === value)];
  const left = useSharedValue(INSET);
  const width = useSharedValue(0);

  useEffect(() => {
    if (!box?.width) return;
    const timing = { duration: width.get() === 0 ? 0 : 180 };
    left.set(withTiming(box.x + INSET, timing));
    width.set(withTiming(box.width - 2 * INSET, timing));
  }, [box, left, width]);
  const slide = useAnimatedStyle(() => ({ left: left.get(), width: width.get() }));

  return (
    <View role="tablist" style={[styles.tabs, style]}>
      {options.map((option, index) => (
        <Tappable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          testID={option.testID}
          style={styles.tab}
          onLayout={({ nativeEvent: { layout } }) =>
            setBoxes((all) => ({ ...all, [index]: layout }))
          }
          onPress={() => onChange(option.value)}
        >
          <Typography
            variant="label"
            color={option.value === value ? 'ink' : 'secondary'}
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </Typography>
          {option.isMarked && <View style={styles.mark} />}
        </Tappable>
      ))}
      <Animated.View style={[styles.underline, slide]} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tabs: { flexDirection: 'row' },
    tab: { justifyContent: 'center', paddingHorizontal: INSET },
    mark: {
      position: 'absolute',
      top: 12,
      right: 3,
      width: 5,
      height: 5,
      borderRadius: 3,
      backgroundColor: colors.accent,
    },
    underline: { position: 'absolute', bottom: 6, height: 2, backgroundColor: colors.ink },
  }),
);
