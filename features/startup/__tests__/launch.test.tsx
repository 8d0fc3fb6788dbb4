import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { files } from '@/lib/device/files';
import { saveMedia } from '@/lib/media/mediaFiles';
import { updatePost } from '@/lib/plan/postEdits';
import { gridOf } from '@/lib/plan/queries';
import { commit, currentPlan, storeEntries } from '@/lib/storage/planStore';
import { useStorageHealth } from '@/lib/storage/recordStore';
import { afterUpkeep, startUpkeep } from '@/lib/storage/upkeep';
import { launchApp } from '@/testing/app';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored, visiblePlan } from '@/testing/storedPlan';

const plan = storedPlan([profileRecord('demo')], [postRecord('a', 'demo')]);
const nameOf = (seed) => `${mediaOf(seed).sha256}.jpg`;

test('the first launch asks for a profile, and takes a pasted handle', async () => {
  await launchApp();
  expect(screen.getByText('Add your first profile')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByTestId('handle-input'), 'no spaces');
  fireEvent.press(screen.getByTestId('profile-save'));
  expect(await screen.findByText(/Use only letters/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByTestId('handle-input'), '@demo.feed ');
  fireEvent.press(screen.getByTestId('profile-save'));
  expect(await screen.findByTestId('add-photos')).toBeOnTheScreen();
  const key = (await AsyncStorage.getAllKeys()).find((name) => name.startsWith('profile:'));
  expect(JSON.parse(await AsyncStorage.getItem(key)).handle).toBe('demo.feed');
});

test('a launch deletes only the files that nothing uses', async () => {
  for (const seed of ['a', 'stray']) await files.write('media', nameOf(seed), Uint8Array.of(1));
  await launchApp(plan);
  await act(afterUpkeep);
  expect(await files.list('media')).toEqual([nameOf('a')]);
});

test('the clean-up spares a picture that is being imported and has no post yet', async () => {
  await files.write('media', nameOf('stray'), Uint8Array.of(1));
  await loadStored(plan);
  const upkeep = startUpkeep();
  await saveMedia(new TextEncoder().encode('stray'), mediaOf('stray'));
  await upkeep;
  expect(await files.list('media')).toContain(nameOf('stray'));
});

test('a damaged post is set aside before it is drawn, or later if it is far down', async () => {
  const posts = Array.from({ length: 300 }, (_, at) =>
    postRecord(`p${at}`, 'demo', at % 250 === 1 ? { parts: [] } : {}),
  );
  await loadStored(storedPlan([profileRecord('demo')], posts.reverse()).reverse());
  const upkeep = startUpkeep();
  expect(useStorageHealth.getState().setAside).toEqual(['post:p251']);
  await upkeep;
  expect(useStorageHealth.getState().setAside).toEqual(['post:p251', 'post:p1']);
  expect(currentPlan().post.size).toBe(298);
});

describe('the posts of a profile that a launch does not show', () => {
  const LATE = 4e12;
  const profiles = [profileRecord('demo'), profileRecord('other', { sortIndex: 1 })];
  const posts = [
    postRecord('a', 'demo'),
    postRecord('b', 'other', { caption: '"profileId":"demo"', updatedAt: LATE }),
    { source: { profileId: 'demo' }, ...postRecord('c', 'other') },
  ];
  const unshown = [
    ['post:gone', '{"deletedAt":5,"profileId":"other"}'],
    ['post:newer', JSON.stringify({ carried: postRecord('newer', 'other', { status: 'new' }) })],
  ];
  const stored = [...storedPlan(profiles, posts), ...unshown];
  const idsOf = (profileId) => gridOf(currentPlan(), profileId).map(({ id }) => id);

  test('are there whenever they are asked for', async () => {
    await loadStored(stored);
    expect([...currentPlan().unshown.keys()]).toEqual(['post:gone', 'post:newer']);
    expect([idsOf('demo'), idsOf('other')]).toEqual([['a'], ['b', 'c']]);
    await loadStored(stored);
    expect(currentPlan().post.get('b')).toMatchObject({ profileId: 'other' });
  });

  test('count in the stamp of the first edit', async () => {
    await loadStored(stored);
    await commit('edit caption', (now) => updatePost(now, 'a', { caption: 'First' }));
    expect(currentPlan().post.get('a').updatedAt).toBe(LATE + 1);
  });

  test('leave it when a version in another profile arrives', async () => {
    await loadStored(stored);
    await storeEntries([{ kind: 'post', id: 'b', value: postRecord('b', 'demo') }]);
    expect([idsOf('demo'), idsOf('other')]).toEqual([['a', 'b'], ['c']]);
  });

  test('are set aside by the upkeep if they are damaged', async () => {
    const cut = JSON.stringify(postRecord('cut', 'other')).slice(0, -9);
    const stray = JSON.stringify({ id: 'stray', updatedAt: 1, source: { profileId: 'other' } });
    await loadStored([...stored, ['post:cut', cut], ['post:stray', stray]]);
    expect(useStorageHealth.getState().setAside).toEqual([]);
    await startUpkeep();
    expect(useStorageHealth.getState().setAside).toEqual(['post:cut', 'post:stray']);
  });
});

test('the posts of a damaged profile stay in reach', async () => {
  await loadStored([...plan, ['profile:demo', '{"id":"de']]);
  expect(visiblePlan()).toMatchObject([[{ handle: 'recovered.demo' }, { id: 'a' }]]);
});

test('a failed load is not an empty plan, and cleans nothing up', async () => {
  await files.write('media', nameOf('a'), Uint8Array.of(1));
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('The disk is busy.'));
  await launchApp(plan);
  expect(screen.getByText(/The disk is busy/)).toBeOnTheScreen();
  expect(await files.list('media')).toContain(nameOf('a'));

  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByTestId('add-photos')).toBeOnTheScreen();
});

test('a damaged post is set aside with its picture, and reported', async () => {
  const damaged = JSON.stringify(postRecord('b', 'demo')).slice(0, -9);
  await files.write('media', nameOf('b'), Uint8Array.of(1));
  await launchApp([...plan, ['post:b', damaged]]);
  expect(await screen.findByText(/1 damaged record had to be set aside/)).toBeOnTheScreen();
  expect(Object.values(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).toContain(damaged);
  await act(afterUpkeep);
  expect(await files.list('media')).toContain(nameOf('b'));
});

test('a plan of a newer format is refused, untouched', async () => {
  const newer = [...plan, ['format', '3'], ['post:b', '{"new":true}']];
  await launchApp(newer);
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(AsyncStorage.__INTERNAL_MOCK_STORAGE__).toEqual(Object.fromEntries(newer));
});
