import { type ReactNode, useRef } from 'react';
import { type HostInstance, ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_PADDING } from '@/constants/theme';

const MARGIN = 12;

/** The scrolling controls. When the keyboard shrinks them, the field being typed in stays in view. */
export function Controls({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<Partial<HostInstance>>(undefined);

  function revealFocused() {
    if (!content.current) return;
    focused.current?.measureLayout?.(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - MARGIN) }),
    );
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={revealFocused}>
      <View
        ref={content}
        style={styles.content}
        onFocus={({ target }) => (focused.current = target)}
        onBlur={() => (focused.current = undefined)}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingVertical: MARGIN, gap: 10 },
});
