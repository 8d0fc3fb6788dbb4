import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PAGE_PADDING, type Palette } from '@/constants/theme';

import { usePalette } from './theme';
import { ToastRoom, ToastSpacer } from './Toast';

interface Props {
  background?: keyof Palette;
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** A page that stays clear of the status bar, the home bar and the keyboard. */
export function Screen({ background = 'page', isTab, children }: Props) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: usePalette()[background] }]}
    >
      <SafeAreaView edges={isTab ? ['top'] : ['top', 'bottom']} style={styles.fill}>
        {children}
        <ToastRoom rank="screen" />
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** The padded, scrolling part of a page. */
export function ScreenBody({ contentContainerStyle, children, ...rest }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, contentContainerStyle]}
      {...rest}
    >
      {children}
      <ToastSpacer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexGrow: 1, padding: PAGE_PADDING, gap: 16 },
});
