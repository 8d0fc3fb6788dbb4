import { clamp } from 'es-toolkit';
import { type ReactNode, useRef } from 'react';
import { type HostInstance, ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_PADDING } from '@/constants/theme';

const MARGIN = 12;
/** For the field's error. */
const ROOM_BELOW = 44;

/** The scrolling controls. The field being typed in stays in view, above the keyboard. */
export function Controls({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<Partial<HostInstance>>(undefined);
  const view = useRef({ top: 0, height: 0 });

  function revealFocused() {
    if (!content.current) return;
    focused.current?.measureLayout?.(content.current, (_x, y, _width, fieldHeight) => {
      const { top, height } = view.current;
      const next = clamp(top, y + fieldHeight + ROOM_BELOW - height, Math.max(0, y - MARGIN));
      if (next !== top) scroller.current?.scrollTo({ y: next, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onContentSizeChange={revealFocused}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        revealFocused();
      }}
    >
      <View
        ref={content}
        style={styles.content}
        onFocus={({ target }) => {
          focused.current = target;
          revealFocused();
        }}
        onBlur={() => (focused.current = undefined)}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** Controls side by side, which wrap when there is no room. */
export const ControlRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingVertical: MARGIN, gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
