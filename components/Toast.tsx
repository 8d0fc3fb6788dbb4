import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { PAGE_PADDING, TOUCH_TARGET } from '@/constants/theme';

import { Tappable } from './Tappable';
import { themed } from './theme';
import { Typography } from './Typography';

interface Notice {
  message: string;
  shownAt: number;
  action?: { label: string; onPress: () => unknown };
}

/** A toast this new is about the very action that changes the screen. */
const FRESH_MS = 1000;

const useNotice = create<Notice | null>(() => null);

export const hideToast = () => useNotice.setState(null, true);

export function notify(message: string, action?: Notice['action']) {
  useNotice.setState({ message, action, shownAt: Date.now() }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Mounted once, at the root. */
export function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const notice = useNotice();
  const screen = usePathname();

  useEffect(() => {
    const left = useNotice.getState();
    if (left && Date.now() - left.shownAt > FRESH_MS) hideToast();
  }, [screen]);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(hideToast, notice.action ? 7000 : 3000);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { message, action } = notice;
  return (
    <View style={[styles.place, { bottom: bottom + 132 }]}>
      <View role="status" style={[styles.pill, !action && styles.untouchable]}>
        <Typography variant="label" color="onCharcoal" style={styles.message}>
          {message}
        </Typography>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              hideToast();
              return action.onPress();
            }}
          >
            <Typography variant="label" color="onCharcoal" style={styles.link}>
              {action.label}
            </Typography>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    place: {
      position: 'absolute',
      left: PAGE_PADDING,
      right: PAGE_PADDING,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 16,
      maxWidth: '100%',
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 20,
      borderRadius: 22,
      backgroundColor: colors.charcoal,
    },
    untouchable: { pointerEvents: 'none' },
    message: { flexShrink: 1, paddingVertical: 10 },
    action: { alignItems: 'center', justifyContent: 'center' },
    link: { textDecorationLine: 'underline' },
  }),
);
