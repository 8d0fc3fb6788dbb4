import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { files } from '@/lib/device/files';
import { deletePosts } from '@/lib/plan/postEdits';
import { commit, currentPlan } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';

import { deleteProfileForGood } from '../profileActions';

// A screen's first opening compiles it, which is slow on a busy machine.

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const openSwitcher = () => fireEvent.press(screen.getByTestId('profile-switcher'));
function saveHandle(handle) {
  fireEvent.changeText(screen.getByTestId('handle-input'), handle);
  fireEvent.press(screen.getByTestId('profile-save'));
}
const profiles = (...handles) =>
  handles.map((handle, sortIndex) => profileRecord(handle, { sortIndex }));

test('a rename may keep its own handle but not take another, in any case', async () => {
  await launchApp(storedPlan(profiles('one', 'two'), [postRecord('a', 'two')]));
  openSwitcher();
  expect(screen.getByLabelText('two, 1 post')).toBeOnTheScreen();
  press('Rename two');
  saveHandle('ONE');
  expect(screen.getByText(/already have a profile/)).toBeOnTheScreen();
  saveHandle('Two');
  expect(await screen.findByLabelText('Two, 1 post')).toBeOnTheScreen();
});

test('a bio is saved within Instagram’s limit, shows in Preview, and undoes', async () => {
  await launchApp(storedPlan(profiles('one'), []));
  fireEvent.press(screen.getByTestId('preview-toggle'));
  fireEvent.press(screen.getByTestId('edit-profile'));
  const saveBio = (bio) => {
    fireEvent.changeText(screen.getByTestId('bio-input'), bio);
    fireEvent.press(screen.getByTestId('profile-save'));
  };
  saveBio('x'.repeat(151));
  expect(screen.getByText(/at most 150/)).toBeOnTheScreen();
  saveBio('🌊'.repeat(150));
  expect(await screen.findByText('🌊'.repeat(150))).toBeOnTheScreen();
  press('Undo edit profile');
  await waitFor(() => expect(screen.queryByText(/🌊/)).not.toBeOnTheScreen());
});

test('the twentieth profile is the last', async () => {
  await launchApp(storedPlan(profiles(...'abcdefghijklmnopqrs'), []));
  openSwitcher();
  press('Add profile');
  saveHandle('twentieth');
  expect(await screen.findByLabelText('twentieth, switch profile')).toBeOnTheScreen();
  openSwitcher();
  expect(screen.queryByTestId('profile-add')).toBeNull();
  expect(screen.getByText(/up to 20 profiles/)).toBeOnTheScreen();
});

test('deleting asks first, and the last profile leaves the welcome screen', async () => {
  await launchApp(storedPlan(profiles('one'), [postRecord('a', 'one')]));
  openSwitcher();
  press('Delete one');
  expect(screen.getByText(/its 1 post from/)).toBeOnTheScreen();
  press('Cancel');
  await waitFor(() => expect(screen.queryByText('Delete @one?')).not.toBeOnTheScreen());
  expect(currentPlan().post.size).toBe(1);
  press('Delete one');
  press('Delete profile');
  expect(await screen.findByText('Add your first profile')).toBeOnTheScreen();
});

test('a deleted profile takes the photos that only it used, and undo can’t bring it back', async () => {
  const nameOf = (seed) => `${mediaOf(seed).sha256}.jpg`;
  await loadStored(
    storedPlan(profiles('one', 'two'), [
      postRecord('shared', 'one'),
      postRecord('copy', 'two', { media: mediaOf('shared') }),
      postRecord('own', 'two'),
      postRecord('binned', 'two'),
    ]),
  );
  for (const seed of ['shared', 'own', 'binned']) {
    await files.write('media', nameOf(seed), Uint8Array.of(1));
  }
  await commit('delete', () => deletePosts(['binned']));

  await deleteProfileForGood('two');
  undo();
  expect([...currentPlan().profile.keys(), ...currentPlan().post.keys()]).toEqual([
    'one',
    'shared',
  ]);
  expect(await files.list('media')).toEqual([nameOf('shared')]);
});
