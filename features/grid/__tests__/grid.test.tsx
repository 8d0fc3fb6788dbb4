import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { addPosts, updatePost } from '@/lib/plan/postEdits';
import { commit, usePlanStore } from '@/lib/storage/planStore';
import { postRecord } from '@/testing/plans';

import { Glider } from '../drag/Glider';
import { carry, choose, launch, letGo, order, press, select, tile } from './gridSteps';

test('a drag holds sync off, and survives a post arriving meanwhile', async () => {
  await launch('abcD');
  await carry(2, 1);
  expect(usePlanStore.getState().isDragging).toBe(true);
  await act(() => commit('Add', (plan) => addPosts(plan, [postRecord('n', 'demo')])));
  expect(screen.queryByTestId('tile-n')).toBeNull();
  await letGo();
  expect(order()).toBe('nacbD');
  expect(usePlanStore.getState().isDragging).toBe(false);
  expect(tile('c')).toHaveAccessibleName('Post 3, planned');
});

test('tiles glide aside for a drag, and jump for an addition', async () => {
  await launch('abcD');
  const cellOf = (id) =>
    screen.UNSAFE_getAllByType(Glider).find((cell) => within(cell).queryByTestId(`tile-${id}`))
      .props;
  const { x } = cellOf('c');
  await carry(2, 1);
  await waitFor(() => expect(cellOf('b')).toMatchObject({ x, glides: true, opacity: 1 }));
  expect(cellOf('c').opacity).toBeLessThan(1);
  await letGo();
  expect(cellOf('b')).toMatchObject({ x, y: 0 });
  expect(cellOf('c').opacity).toBe(1);
  await act(() => commit('add', (plan) => addPosts(plan, [postRecord('n', 'demo')])));
  expect(cellOf('b')).toMatchObject({ x: 0, glides: false });
});

test('an interrupted drag, or one that goes nowhere, changes nothing', async () => {
  await launch('abcD');
  await carry(0, 2);
  await letGo(false);
  await carry(2, 3);
  await letGo();
  expect(screen.getByText('Planned posts stay above posted ones')).toBeOnTheScreen();
  expect(usePlanStore.getState()).toMatchObject({ past: [], isDragging: false });
});

test('selected tiles are dragged together, and only within their section', async () => {
  await launch('abcdeFG');
  await select('acG');
  await carry(0, 2);
  await letGo();
  expect(order()).toBe('bdaceFG');
});

test('holding one of several selected tiles and letting go in place changes nothing', async () => {
  await launch('abcdeF');
  await select('ace');
  for (const slot of [0, 2, 4]) {
    await carry(slot, slot);
    await letGo();
  }
  expect([order(), usePlanStore.getState().past]).toEqual(['abcdeF', []]);
  await carry(2, 1);
  await letGo();
  expect(order()).toBe('bacedF');
});

test('a screen reader moves a tile, and undo and redo say what they did', async () => {
  await launch('abcD');
  const move = (id, actionName) =>
    act(async () => fireEvent(tile(id), 'accessibilityAction', { nativeEvent: { actionName } }));
  expect(tile('c').props.accessibilityActions).toHaveLength(3);
  await move('c', 'Move down');
  expect(screen.getByText('Planned posts stay above posted ones')).toBeOnTheScreen();
  await move('c', 'Move to the top');
  await move('a', 'Move down');
  expect(order()).toBe('cbaD');
  await move('a', 'Move up');
  expect(screen.getByText('Moved to position 2')).toBeOnTheScreen();

  await press('Undo move');
  expect(order()).toBe('cbaD');
  expect(screen.getByText('Undone: move')).toBeOnTheScreen();
  await choose('Redo move');
  expect(order()).toBe('cabD');
});

test('a selection moves together, swaps, and changes section or profile', async () => {
  await launch('abcdEF');
  await select('bd');
  await choose('Move to the top');
  expect(order()).toBe('bdacEF');
  await press('Move down');
  expect(order()).toBe('abdcEF');
  await press('Swap');
  expect(order()).toBe('adbcEF');

  await select('aF');
  expect(screen.queryByRole('button', { name: 'Swap' })).toBeNull();
  await press('Mark posted');
  expect(order()).toBe('dbcAEF');
  await select('F');
  await press('Move back to planned');
  expect(order()).toBe('dbcfAE');

  await select('dE');
  await choose('Move to another profile');
  await press('@other');
  expect([order(), order('other')]).toEqual(['bcfA', 'dE']);
});

test('a whole section is selected at once, and kept if it is too long to combine', async () => {
  await launch('abcdefghijklmnopqrstuVW');
  await choose('Select posts');
  await press('All planned');
  await press('Combine into a carousel');
  expect(screen.getByText(/up to 20 slides, and this would make 21/)).toBeOnTheScreen();
  await press('OK');
  await press('Delete');
  expect(order()).toBe('VW');
});

test('Android’s back button leaves each mode, and keeps no tried layout', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch('abcdefG');
  const modes = [
    () => select('a'),
    () => act(async () => fireEvent.press(screen.getByTestId('preview-toggle'))),
    async () => {
      await choose('Try a layout');
      await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Shuffle' })));
    },
  ];
  for (const enter of modes) {
    await enter();
    expect(screen.queryByTestId('next-up')).toBeNull();
    await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.getByTestId('next-up')).toBeOnTheScreen();
  }
  expect(tile('a')).toHaveAccessibleName('Post 1, planned');
  expect(usePlanStore.getState().past).toEqual([]);
});

test('a covered Grid ignores typing, and catches up when it is back', async () => {
  await launch('ab');
  await act(async () => fireEvent.press(tile('a')));
  await act(() => commit('type', (plan) => updatePost(plan, 'a', { caption: 'Dawn' })));
  const covered = screen.getByTestId('tile-a', { includeHiddenElements: true });
  expect(covered).toHaveAccessibleName('Post 1, planned');
  await act(async () => router.back());
  expect(tile('a')).toHaveAccessibleName('Post 1, planned, Dawn');
});

test('deleting a selection offers Undo', async () => {
  await launch('abcD');
  await select('aD');
  await press('Delete');
  expect(order()).toBe('bc');
  await act(async () => fireEvent.press(screen.getByText('Undo')));
  expect(order()).toBe('abcD');
});

test('Preview drops the marks, and its scrubber steps back to today', async () => {
  await launch('abC');
  expect(screen.getAllByTestId('planned-dot')).toHaveLength(2);
  expect(within(tile('b')).getByText('Next')).toBeOnTheScreen();
  expect(within(tile('C')).getByTestId('posted-veil')).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getByTestId('preview-toggle')));
  expect(screen.queryByTestId(/planned-dot|posted-veil/)).toBeNull();
  expect(screen.getByText('3 posts')).toBeOnTheScreen();
  await press('One post back');
  expect(screen.getByText('After post 1 of 2')).toBeOnTheScreen();
  expect(screen.queryByTestId('tile-a')).toBeNull();
  await press('One post back');
  expect(screen.getByText('1 post')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'One post back' })).toBeDisabled();
  expect(order()).toBe('abC');
});
