import fs from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { iCloud } from 'react-native-cloud-storage';

import { useDialogs } from '@/components/dialogs';
import { cloud } from '@/lib/device/cloud';
import { files } from '@/lib/device/files';
import { updatePost } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { activeProfile, switchProfile } from '@/lib/storage/activeProfile';
import { useMediaArrivals } from '@/lib/media/mediaFiles';
import { commit, currentPlan, undo, usePlanStore } from '@/lib/storage/planStore';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';
import { memoryPhone, pictureNameOf } from '@/testing/syncPhones';

import { startSync } from '../startSync';
import { SyncSection } from '../SyncSection';

let other, stop;

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const type = (caption) => commit('caption', (plan) => updatePost(plan, 'a', { caption }));
const captionHere = () => currentPlan().post.get('a').caption;
const planFiles = () => fs.readdirSync(iCloud.root).filter((name) => name.startsWith('plan-'));
const becomes = (state) => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear(state));

async function launch(records = []) {
  await loadStored(records);
  render(<SyncSection />);
  await act(async () => void (stop = startSync()));
  await pass(0);
}

async function syncNow() {
  fireEvent.press(screen.getByText('Sync now'));
  await pass(0);
}

async function captionElsewhere() {
  await other.sync();
  return other.plan.post.get('a').caption;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 9, 30) });
  AppState.addEventListener.mockClear();
  setConnected(true);
  iCloud.isSignedIn = true;
  fs.rmSync(iCloud.root, { recursive: true });
  fs.mkdirSync(iCloud.root);
  await files.remove('media', await files.list('media'));
  other = memoryPhone('other', await cloud.open());
  other.addProfile('demo');
  other.addPosts('demo', ['a', 'b']);
  await other.sync();
});
afterEach(() => stop());

test('signed out, Settings warns and the plan works without the cloud', async () => {
  iCloud.isSignedIn = false;
  await launch(storedPlan([profileRecord('mine')], [postRecord('a', 'mine')]));
  expect(await type('Offline')).toBe(true);
  await pass(5000);
  expect(screen.getByText('Not signed in to iCloud')).toBeOnTheScreen();
  expect(screen.getByText('Never')).toBeOnTheScreen();
});

test('a new phone gets the plan and its pictures, which iCloud brings late', async () => {
  iCloud.evict(planFiles()[0]);
  iCloud.evict(`media/${pictureNameOf('a')}`);
  await launch();
  expect(screen.getByText('Waiting for iCloud')).toBeOnTheScreen();
  await pass(2000);
  expect(screen.getByText('1 picture still to come')).toBeOnTheScreen();
  await pass(4000);

  expect(screen.getByText('Synced with iCloud')).toBeOnTheScreen();
  expect(screen.getByText('Today, 09:30')).toBeOnTheScreen();
  expect(Buffer.from(await files.read('media', pictureNameOf('a'))).toString()).toBe('a');
  expect(useMediaArrivals.getState()[mediaOf('a').sha256]).toBeGreaterThan(0);
  expect(await AsyncStorage.getItem('post:b')).not.toBeNull();
});

test('sync runs 5 s after the last edit, or at once on leaving the app', async () => {
  await launch();
  await type('One');
  await pass(4000);
  await type('Two');
  await pass(4999);
  expect(await captionElsewhere()).toBe('');
  await pass(1);
  expect(await captionElsewhere()).toBe('Two');

  await type('Three');
  await act(async () => becomes('background'));
  await pass(0);
  expect(await captionElsewhere()).toBe('Three');
});

test('sync runs on returning to the app, and merges only once a drag has ended', async () => {
  await launch();
  await pass(5000);
  other.edit((plan) => updatePost(plan, 'a', { caption: 'From afar' }));
  await other.sync();
  usePlanStore.setState({ isDragging: true });
  await act(async () => ['background', 'active'].forEach(becomes));
  await pass(1000);
  expect(captionHere()).toBe('');
  usePlanStore.setState({ isDragging: false });
  await pass(0);
  expect(captionHere()).toBe('From afar');
});

test('an edit made offline goes when the connection returns', async () => {
  await launch();
  await act(async () => setConnected(false));
  await type('On the train');
  await pass(60_000);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await act(async () => setConnected(true));
  await pass(0);
  expect(await captionElsewhere()).toBe('On the train');
});

test('the profile on screen stays on screen when it is folded into its twin', async () => {
  other.addProfile('film');
  await other.sync();
  iCloud.isSignedIn = false;
  await launch(storedPlan([profileRecord('again', { handle: 'Film', createdAt: 2e12 })], []));
  await switchProfile('again');
  iCloud.isSignedIn = true;
  await act(async () => ['background', 'active'].forEach(becomes));
  await pass(0);
  expect([...currentPlan().profile.keys()].sort()).toEqual(['demo', 'film']);
  expect(activeProfile().id).toBe('film');
});

test('undo can’t put a post into a profile that another phone has deleted', async () => {
  await launch();
  await commit('delete', () => [{ kind: 'post', id: 'a', value: null }]);
  await pass(5000);
  await other.sync();
  other.edit((plan) => deleteProfile(plan, 'demo'));
  await other.sync();
  await syncNow();
  expect([undo(), currentPlan().post.size]).toEqual([undefined, 0]);
});

test('another account pauses sync until the person agrees to it', async () => {
  await launch();
  for (const name of fs.readdirSync(iCloud.root))
    fs.rmSync(`${iCloud.root}/${name}`, { recursive: true });
  await syncNow();
  expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
  expect(fs.readdirSync(iCloud.root)).toEqual([]);

  fireEvent.press(screen.getByText('Sync with this account'));
  await act(async () => useDialogs.getState().waiting[0].answer(0));
  await pass(0);
  const third = memoryPhone('third', await cloud.open());
  await third.sync();
  expect([third.grids(), third.pictures.size]).toEqual([[['demo', ['a', 'b']]], 2]);
});

test('a large plan is stored in short batches, and a full phone is reported and tried again', async () => {
  other.addPosts(
    'demo',
    Array.from({ length: 1200 }, (_, index) => `post${index}`),
  );
  other.pictures.clear();
  await other.sync();
  await launch();
  const batches = AsyncStorage.multiSet.mock.calls.map(([pairs]) => pairs.length);
  expect(currentPlan().post.size).toBe(1202);
  expect(Math.max(...batches)).toBeLessThan(510);

  await pass(10_000);
  other.edit((plan) => updatePost(plan, 'a', { caption: 'No room' }));
  await other.sync();
  const storeAll = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  await syncNow();
  expect(screen.getByText(/The storage is full/)).toBeOnTheScreen();
  AsyncStorage.multiSet.mockImplementation(storeAll);
  await pass(2000);
  expect(await AsyncStorage.getItem('post:a')).toContain('No room');
});

test('removing a file that is not on this phone removes its stand-in', async () => {
  await launch();
  iCloud.evict(`media/${pictureNameOf('a')}`);
  await other.folder.remove('media', pictureNameOf('a'));
  expect(await other.folder.list('media')).toEqual([pictureNameOf('b')]);
});
