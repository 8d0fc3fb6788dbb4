// A double tap counts once, everywhere. `Tappable` reports each press here, and `TapShield` covers
// the spot for a moment, so that the second tap reaches no control, field or gesture.
import { useEffect, useState } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far a finger strays between two taps. The middle of the next control is further off. */
const FINGER_REACH = 24;

interface Tap {
  x: number;
  y: number;
  /** By the touch screen's clock, which doesn't wait for a busy app. */
  time: number;
  /** The control that shields this tap itself, in place of the app's shield. */
  owner?: string;
}

/** The last tap that a second one must not follow. */
const useFirstTap = create<Tap | null>(() => null);

/** A key or a screen reader presses at no spot, and a browser counts no click (`detail`) for it. */
function tapOf(event: GestureResponderEvent): Tap | undefined {
  const press: Partial<NativeTouchEvent> & { detail?: number } = event.nativeEvent;
  const { pageX: x, pageY: y, timestamp: time = event.timeStamp } = press;
  return x === undefined || y === undefined || press.detail === 0 ? undefined : { x, y, time };
}

const follows = (tap: Tap, first: Tap) =>
  tap.time - first.time < DOUBLE_TAP_MS &&
  Math.max(Math.abs(tap.x - first.x), Math.abs(tap.y - first.y)) < FINGER_REACH;

/**
 * Says whether a press counts. One that doesn't is a second tap that came while the app was too busy
 * with the first to raise the shield.
 */
export function admitPress(
  event: GestureResponderEvent | undefined,
  { repeatable, owner }: { repeatable?: boolean; owner?: string },
) {
  const tap = event?.nativeEvent && tapOf(event);
  if (!tap) return true;
  const first = useFirstTap.getState();
  if (first && follows(tap, first)) return false;
  useFirstTap.setState(repeatable ? null : { ...tap, owner }, true);
  return true;
}

/** The tap that a shield should cover now, if any. */
export function useShieldedTap(owner?: string) {
  const tap = useFirstTap((first) => (first?.owner === owner ? first : null));
  const [expired, setExpired] = useState(tap);
  const shielded = tap === expired ? null : tap;

  useEffect(() => {
    if (!shielded) return;
    const timer = setTimeout(() => setExpired(shielded), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shielded]);

  return shielded;
}

export const squareAround = ({ x, y }: Tap) => ({
  left: x - FINGER_REACH,
  top: y - FINGER_REACH,
  width: 2 * FINGER_REACH,
  height: 2 * FINGER_REACH,
});
