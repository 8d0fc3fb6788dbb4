import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_PADDING } from '@/constants/theme';

type Props = ComponentProps<typeof ScrollView> & { label: string; role?: 'group' | 'radiogroup' };

/** A row of controls that scrolls sideways, out to the page's edges. */
export function SideScroller({ label, role = 'group', children, ...scroller }: Props) {
  return (
    <ScrollView
      {...scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
    >
      <View role={role} aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -PAGE_PADDING },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: PAGE_PADDING },
});
