// A toast never lies over a screen. It stands in a room of the layout, which the screen's scrolling
// part gives up for a moment, so nothing is covered and the bars around it stay where they are.
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { PAGE_PADDING, TOUCH_TARGET } from '@/constants/theme';
import { TOAST_MS } from '@/constants/timing';

import { Tappable } from './Tappable';
import { themed } from './theme';
import { Typography } from './Typography';

interface Notice {
  message: string;
  shownAt: number;
  action?: { label: string; onPress: () => unknown };
}

/** Of the rooms in view, the toast takes the one that comes last here. */
const RANKS = ['screen', 'placed', 'sheet'] as const;
type Rank = (typeof RANKS)[number];

/** A toast this new is about the very action that changes the screen. */
const FRESH_MS = 1000;
const MARGIN = 6;

const useNotice = create<Notice | null>(() => null);
const useRooms = create(() => ({ rooms: [] as { id: string; rank: Rank }[] }));

export const hideToast = () => useNotice.setState(null, true);

export function notify(message: string, action?: Notice['action']) {
  useNotice.setState({ message, action, shownAt: Date.now() }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Offers the toast a room while the screen is in view, and returns its id for `<Toast>`. */
export function useToastRoom(rank: Rank) {
  const id = useId();
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) return;
    useRooms.setState(({ rooms }) => ({
      rooms: [...rooms, { id, rank }].sort((a, b) => RANKS.indexOf(a.rank) - RANKS.indexOf(b.rank)),
    }));
    return () => {
      useRooms.setState(({ rooms }) => ({ rooms: rooms.filter((room) => room.id !== id) }));
      const left = useNotice.getState();
      if (rank === 'screen' && left && Date.now() - left.shownAt > FRESH_MS) hideToast();
    };
  }, [id, isFocused, rank]);
  return id;
}

/** Goes right above a screen's foot bars. Without one, the toast stands at the screen's very foot. */
export function ToastRoom({ rank = 'placed' }: { rank?: Rank }) {
  return <Toast room={useToastRoom(rank)} />;
}

/** Ends a scrolling page with the room that a toast takes, so a page at its end doesn't shift. */
export function ToastSpacer() {
  const isTaken = useNotice((notice) => notice !== null);
  return <View style={{ height: isTaken ? 0 : TOUCH_TARGET + 2 * MARGIN }} />;
}

export function Toast({ room }: { room: string }) {
  const notice = useNotice();
  const isHere = useRooms(({ rooms }) => rooms.at(-1)?.id === room);
  return notice && isHere ? <Pill notice={notice} /> : null;
}

function Pill({ notice }: { notice: Notice }) {
  const styles = useStyles();
  const { message, action } = notice;

  useEffect(() => {
    const timer = setTimeout(hideToast, notice.action ? TOAST_MS.withAction : TOAST_MS.plain);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View role="status" testID="toast" style={styles.pill}>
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
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 16,
      minHeight: TOUCH_TARGET,
      marginHorizontal: PAGE_PADDING / 2,
      marginVertical: MARGIN,
      paddingHorizontal: 20,
      borderRadius: 22,
      backgroundColor: colors.charcoal,
    },
    message: { flex: 1, paddingVertical: 10 },
    action: { alignItems: 'center', justifyContent: 'center' },
    link: { textDecorationLine: 'underline' },
  }),
);
