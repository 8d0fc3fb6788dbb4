import { useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';

const INSET = 10;

interface Props {
  isPreview: boolean;
  onChange: (isPreview: boolean) => void;
}

/** Plan and Preview, over a sliding underline. Preview is also a toggle: a second tap leaves it. */
export function ViewTabs({ isPreview, onChange }: Props) {
  const styles = useStyles();
  const [boxes, setBoxes] = useState<Record<string, LayoutRectangle>>({});
  const tabs = [
    { label: 'Plan', testID: 'plan-toggle', isOpen: !isPreview, next: false },
    { label: 'Preview', testID: 'preview-toggle', isOpen: isPreview, next: !isPreview },
  ];
  const box = boxes[isPreview ? 'Preview' : 'Plan'];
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
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ label, testID, isOpen, next }) => (
        <Tappable
          key={label}
          role="tab"
          aria-selected={isOpen}
          testID={testID}
          style={styles.tab}
          onLayout={({ nativeEvent: { layout } }) =>
            setBoxes((all) => ({ ...all, [label]: layout }))
          }
          onPress={() => onChange(next)}
        >
          <Typography
            variant="label"
            color={isOpen ? 'ink' : 'secondary'}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Typography>
        </Tappable>
      ))}
      <Animated.View style={[styles.underline, slide]} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', flexGrow: 1 },
    tab: { justifyContent: 'center', paddingHorizontal: INSET },
    underline: { position: 'absolute', bottom: 6, height: 2, backgroundColor: colors.ink },
  }),
);
