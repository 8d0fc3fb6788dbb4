import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { deleteProfileForGood } from '@/features/profiles/profileActions';
import { files } from '@/lib/device/files';
import { deletePosts, updatePost } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { gridOf, typeOf } from '@/lib/plan/queries';
import { commit, commitWithoutUndo, currentPlan } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { mediaOf } from '@/testing/plans';

import {
  choose,
  drafts,
  events,
  keepDraft,
  left,
  open,
  parts,
  pick,
  planOf,
  posts,
  press,
  pressLabel,
  restart,
  save,
  saved,
  tool,
  type,
} from './editorSteps';

async function openWithBorder(href, width) {
  await open(href);
  await tool('border');
  if (width) await type('border-width', width);
}

const border = () => screen.getByTestId('border-width');

test('a draft asks before it replaces a newer picture', async () => {
  await launchApp(planOf(2));
  await openWithBorder('/grid-post?post=mine', '7');
  await keepDraft();
  await act(() => commit('edit', (plan) => updatePost(plan, 'mine', { parts: parts(3) })));
  await restart();
  await open('/grid-post?post=mine');
  await press('editor-save');
  await choose('Replace and save');
  await left();
  expect(saved(1)[0].gutters.borderPx).toBe(7);
});

test('drafts outlive the app apart, Undo can’t empty one, and saving one leaves the others', async () => {
  await launchApp(planOf(4));
  await openWithBorder('/grid-post', '7');
  await keepDraft();
  await open('/frame?post=mine');
  await type('padding', '9');
  await keepDraft();
  await openWithBorder('/grid-post?post=mine', '22');
  await waitFor(async () => expect(await drafts()).toHaveLength(3));

  await restart();
  await openWithBorder('/grid-post?post=mine');
  expect(screen.getByLabelText('Undo')).toBeDisabled();
  await choose('Start afresh');
  expect(border()).toHaveDisplayValue('10');
  await pressLabel('Undo');
  await save();
  expect(posts()[1]).toMatchObject({ id: 'mine', caption: 'Porto', status: 'posted' });
  expect(saved(1)[0].gutters.borderPx).toBe(22);
  await press('tab-create');
  expect(await screen.findAllByTestId('draft-thumbnail')).toHaveLength(2);
  await choose('Grid post draft');
  await tool('border');
  expect(border()).toHaveDisplayValue('7');
});

test('a second copy of an editor does not leave the first to overwrite its draft', async () => {
  await launchApp(planOf(1));
  await openWithBorder('/grid-post');
  await openWithBorder('/grid-post', '7');
  await act(async () => router.back());
  await choose('Keep draft');
  await waitFor(() => expect(border()).toHaveDisplayValue('7'));
});

test('framing several photos makes a post and an event for each, however often Save is tapped', async () => {
  await launchApp(planOf(1));
  await open('/frame');
  await pick('choose-photo', 'red', 'blue');
  const button = screen.getByTestId('editor-save');
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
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
  await save();
  expect(posts().map(typeOf)).toEqual(['gridPost', 'single', 'single']);
});

test('deleting a profile takes its drafts and their photos', async () => {
  await launchApp(planOf(1).filter(([key]) => !key.startsWith('post:')));
  await open('/frame');
  await pick('choose-photo', 'pink');
  await restart();
  expect(await files.list('media')).toHaveLength(1);
  await act(() => deleteProfileForGood('demo'));
  await waitFor(async () => expect(await files.list('media')).toEqual([]));
  expect(await drafts()).toEqual([]);
});

test('a draft outlives a profile that another phone deleted, and is saved in the open one', async () => {
  await launchApp(planOf(1));
  await open('/frame');
  await pick('choose-photo', 'pink');
  await keepDraft();
  await act(() => commitWithoutUndo((plan) => deleteProfile(plan, 'demo')));
  await open('/frame');
  await save();
  expect(gridOf(currentPlan(), 'other').map(typeOf)).toEqual(['framed']);
});
