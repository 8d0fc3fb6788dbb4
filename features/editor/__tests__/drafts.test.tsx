import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { files } from '@/lib/device/files';
import { deletePosts, updatePost } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { typeOf } from '@/lib/plan/queries';
import { commit, commitWithoutUndo } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { mediaOf } from '@/testing/plans';

import {
  choose,
  drafts,
  events,
  left,
  open,
  parts,
  pick,
  planOf,
  posts,
  press,
  restart,
  type,
} from './editorSteps';

test.each([
  ['notes what it began from', (draft) => draft],
  ['is from the first release', ({ basis, ...draft }) => draft],
])('a draft that %s asks before it replaces a newer picture', async (_, asStored) => {
  await launchApp(planOf(2));
  await open('/grid-post?post=mine');
  type('border-width', '7');
  await waitFor(async () => expect(await drafts()).toHaveLength(1));
  await act(() => commit('edit', (plan) => updatePost(plan, 'mine', { parts: parts(3) })));
  await AsyncStorage.setItem('draft:editors', JSON.stringify((await drafts()).map(asStored)));

  await restart();
  await open('/grid-post?post=mine');
  type('border-width', '8');
  act(() => router.back());
  await choose('Keep draft');
  await left();
  await open('/grid-post?post=mine');
  await press('editor-save');
  await choose('Replace and save');
  await left();
  expect(posts()[1].parts[0].composition.borderPx).toBe(8);
});

test('a post’s draft and a new post’s draft both outlive the app, apart', async () => {
  await launchApp(planOf(4));
  await open('/grid-post');
  type('border-width', '7');
  act(() => router.back());
  await choose('Keep draft');
  await left();
  await open('/grid-post?post=mine');
  expect(screen.getByTestId('border-width')).toHaveDisplayValue('10');
  type('border-width', '22');
  await waitFor(async () => expect(await drafts()).toHaveLength(2));

  await restart();
  await open('/grid-post?post=mine');
  await press('editor-save');
  await left();
  expect(posts()[1].parts[0].composition.borderPx).toBe(22);
  await open('/grid-post');
  expect(screen.getByTestId('border-width')).toHaveDisplayValue('7');
  expect(await drafts()).toHaveLength(1);
});

test('a second copy of an editor does not leave the first to overwrite its draft', async () => {
  await launchApp(planOf(1));
  await open('/grid-post');
  await open('/grid-post');
  type('border-width', '7');
  act(() => router.back());
  await choose('Keep draft');
  await waitFor(() => expect(screen.getByTestId('border-width')).toHaveDisplayValue('7'));
});

test('framing several photos makes a post and an event for each, however often Save is tapped', async () => {
  await launchApp(planOf(1));
  await open('/frame');
  await pick('choose-photo', 'red', 'blue');
  const save = screen.getByTestId('editor-save');
  fireEvent.press(save);
  fireEvent.press(save);
  await left();
  expect(posts().map(typeOf)).toEqual(['framed', 'framed', 'single', 'single', 'single']);
  expect(events()).toEqual(['post_created(framed)', 'post_created(framed)']);
  expect(await drafts()).toEqual([]);
});

test('the phone’s own way back asks, and discarding frees only the draft’s photos', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(planOf(1));
  const kept = `${mediaOf('photo0').sha256}.jpg`;
  await files.write('media', kept, Uint8Array.of(1));
  await open('/grid-post?post=mine');
  await pick('fill-cells', 'green');
  expect(await files.list('media')).toHaveLength(2);

  if (Platform.OS === 'android') act(() => void listen.mock.calls[0][1]());
  else {
    const [guarded] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    act(() => guarded.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  }
  await choose('Discard changes');
  await left();
  await waitFor(async () => expect(await files.list('media')).toEqual([kept]));
});

test('work on a post that is deleted meanwhile is saved as a new post', async () => {
  await launchApp(planOf(2));
  await open('/grid-post?post=mine');
  await act(() => commit('delete', () => deletePosts(['mine'])));
  await press('editor-save');
  await left();
  expect(posts().map(typeOf)).toEqual(['gridPost', 'single', 'single']);
});

test('deleting a profile takes its drafts and their photos', async () => {
  await launchApp(planOf(1).filter(([key]) => !key.startsWith('post:')));
  await open('/frame');
  await pick('choose-photo', 'pink');
  await restart();
  expect(await files.list('media')).toHaveLength(1);
  await act(() => commitWithoutUndo((plan) => deleteProfile(plan, 'demo')));
  await waitFor(async () => expect(await files.list('media')).toEqual([]));
  expect(await drafts()).toEqual([]);
});
