import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { addPosts } from '@/lib/plan/postEdits';
import { switchProfile } from '@/lib/storage/activeProfile';
import { commit } from '@/lib/storage/planStore';
import { postRecord } from '@/testing/plans';

import { carry, choose, launch, letGo, order, press, select, tile } from './gridSteps';

const tap = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));

test('a pin shows first with its badge, and a drag says why it can’t be passed', async () => {
  await launch('abCD');
  await select('D');
  await choose('Pin to the top');
  expect(order()).toBe('DabC');
  expect(within(tile('D')).getByTestId('pin-badge')).toBeOnTheScreen();
  expect(tile('D')).toHaveAccessibleName('Post 1, posted, pinned');
  await carry(2, 0);
  await letGo();
  expect(order()).toBe('DbaC');
  expect(screen.getByText('Pinned posts stay first')).toBeOnTheScreen();
  await press('Undo move');
  await press('Undo pin');
  expect(order()).toBe('abCD');
});

test('a banner is dragged, selected and deleted as one, and says when it is sheared', async () => {
  await launch('#abc');
  await carry(1, 4);
  await letGo();
  expect(order()).toBe('abc#0#1#2');
  expect(screen.queryByText(/out of line/)).toBeNull();
  await carry(0, 4);
  await letGo();
  expect(order()).toBe('bc#0#1#2a');
  expect(screen.getByText(/Add 1 post above it/)).toBeOnTheScreen();

  await select(['#1']);
  expect(screen.getByText('3 selected')).toBeOnTheScreen();
  await press('Done');
  await tap('tile-#2');
  await press('Duplicate the banner');
  expect(tile('#0')).toHaveAccessibleName('Post 6, planned, banner tile 1');
  await tap('tile-#2');
  await press('Delete the banner');
  expect(order()).not.toContain('#');
  expect(screen.getAllByLabelText(/banner tile/)).toHaveLength(3);
});

test('a tile is dragged to the tray and back, or goes both ways without a drag', async () => {
  await launch('abcD');
  await carry(1, { x: 700, y: 1320 });
  await letGo();
  expect(order()).toBe('acD');
  await carry({ x: 40, y: 60 }, { x: 300, y: 60 }, 'tray-drag');
  await letGo();
  expect(order()).toBe('acD');
  await carry({ x: 40, y: 60 }, { x: 125, y: -1100 }, 'tray-drag');
  await letGo();
  expect(order()).toBe('bacD');
  expect(screen.queryByTestId('tray')).toBeNull();

  await select('a');
  await choose('Set aside');
  await press('Set aside 1');
  await press('Put back on the grid');
  expect(order()).toBe('bacD');
});

test('a locked tile keeps its slot in a layout', async () => {
  await launch('abc');
  await select('b');
  await choose('Lock for layouts');
  await choose('Try a layout');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Shuffle' })));
  await press('Keep');
  expect(order()).toBe('cba');
  expect(tile('b')).toHaveAccessibleName('Post 2, planned, locked');
});

test('Preview keeps its step through edits, and not into another profile', async () => {
  await launch('abC');
  const add = (id, profileId = 'demo') =>
    act(() => commit('add', (plan) => addPosts(plan, [postRecord(id, profileId)])));
  await tap('preview-toggle');
  await add('n');
  expect(screen.getByText('After post 3 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'One post forward' })).toBeDisabled();
  for (let step = 0; step < 3; step++) await press('One post back');
  await add('m');
  expect(screen.getByText('As it is today')).toBeOnTheScreen();
  await add('o', 'other');
  await act(() => switchProfile('other'));
  expect(screen.getByText('After post 1 of 1')).toBeOnTheScreen();
});
