import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, TOUCH_TARGET } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** A screen opened by a link has nothing behind it, and falls back to the Grid. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface Props {
  title: string;
  /** `null` for a tab, which has no way back. */
  onBack?: (() => unknown) | null;
  /** Controls at the right. */
  children?: ReactNode;
  /** With large text, the controls need the room more than the title does. */
  isCrowded?: boolean;
}

export function Header({ title, onBack = goBack, children, isCrowded }: Props) {
  const [controlsWidth, setControlsWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      <View style={[styles.balance, { maxWidth: Math.max(0, controlsWidth - TOUCH_TARGET) }]} />
      <Typography
        role="heading"
        variant="title"
        color="title"
        centered
        style={styles.title}
        {...(isCrowded && { numberOfLines: 1, maxFontSizeMultiplier: 1 })}
      >
        {title}
      </Typography>
      <View style={[styles.side, styles.end]}>
        <View
          style={styles.controls}
          onLayout={({ nativeEvent }) => setControlsWidth(nativeEvent.layout.width)}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With the buttons' own margin, this puts their icons on the page's 20 pt padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 10,
  },
  side: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, minWidth: TOUCH_TARGET },
  // Takes spare room first, until the left is as wide as the controls and the title is centred.
  balance: { flexGrow: 1000 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
