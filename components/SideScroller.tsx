import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PAGE_PADDING } from '@/constants/theme';

/** Room for the last control of a page to show whole. */
const PEEK = 70;

interface Props {
  label: string;
  role?: 'group' | 'radiogroup';
  /** Scrolls to show the control that starts this far along the row. */
  reveal?: number;
  children: ReactNode;
}

/** A row of controls that scrolls sideways, out to the page's edges. */
export function SideScroller({ label, role = 'group', reveal, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const page = reveal === undefined ? undefined : Math.floor(reveal / (width - PEEK));
  useEffect(() => {
    if (page !== undefined) scroller.current?.scrollTo({ x: page * (width - PEEK) });
  }, [page, width]);
  return (
    <ScrollView
      ref={scroller}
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
