import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PageStripProps } from './pageStripProps';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

export function PageStrip({ label, page, onPageChange, children }: PageStripProps) {
  const pager = useRef<PagerView>(null);
  return (
    <View style={styles.fill}>
      {/* Behind the pages: around them, it would hide their own controls from a screen reader. */}
      {children.length > 1 && (
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={`${page + 1} of ${children.length}`}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent }) => {
            const next = page + (nativeEvent.actionName === 'increment' ? 1 : -1);
            if (children[next]) pager.current?.setPage(next);
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PagerView
        ref={pager}
        testID="slide-pager"
        layoutDirection="ltr"
        onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
        style={styles.fill}
      >
        {children}
      </PagerView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
