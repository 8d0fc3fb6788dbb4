import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { feedOf } from '@/lib/plan/feed';
import { currentPlan } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { bannerRecords, postRecord, profileRecord, storedPlan } from '@/testing/plans';

import { useLift } from '../drag/lift';

/** Capital letters are posted, and `#` is a banner, whose tiles are `#0`, `#1` and `#2`. */
export const launch = (ids) =>
  launchApp(
    storedPlan(
      [profileRecord('demo'), profileRecord('other', { sortIndex: 1 })],
      [...ids].flatMap((id) =>
        id === '#'
          ? bannerRecords(id, 'demo')
          : postRecord(id, 'demo', { status: id < 'a' ? 'posted' : 'planned' }),
      ),
    ),
  );

/** The order of a profile. A capital now means posted, whatever the id is. */
export const order = (profileId = 'demo') =>
  feedOf(currentPlan(), profileId)
    .tiles.map(({ id, status }) => (status === 'posted' ? id.toUpperCase() : id.toLowerCase()))
    .join('');

export const tile = (id) => screen.getByTestId(`tile-${id}`);
export const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

export async function choose(name) {
  await act(async () => fireEvent.press(screen.getByTestId('grid-menu')));
  await press(name);
}

export async function select(ids) {
  await choose('Select posts');
  for (const id of ids) await act(async () => fireEvent.press(tile(id)));
}

// The test renderer's window is 750 wide.
export const middleOf = (slot) => ({
  x: (slot % 3) * 250 + 125,
  y: Math.floor(slot / 3) * 333 + 166,
});
const pointOf = (place) => (typeof place === 'number' ? middleOf(place) : place);
let held;
const gesture = (handler, ...args) =>
  act(async () => getByGestureTestId(held).handlers[handler](...args));

/** Places are slots, or points within the view that the gesture is on. */
export async function carry(from, to, gestureId = 'drag') {
  held = gestureId;
  await gesture('onBegin', pointOf(from));
  await gesture('onStart');
  await waitFor(() => expect(useLift.getState()).not.toBeNull());
  await gesture('onUpdate', pointOf(to));
}

export async function letGo(isReleased = true) {
  await gesture('onEnd', {}, isReleased);
  await waitFor(() => expect(useLift.getState()).toBeNull());
}
