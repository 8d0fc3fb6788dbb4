import AsyncStorage from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { useDialogs } from '@/components/dialogs';
import { cloud } from '@/lib/device/cloud';
import { files } from '@/lib/device/files';
import { updatePost } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { activeProfile, switchProfile } from '@/lib/storage/activeProfile';
import { useMediaArrivals } from '@/lib/media/mediaFiles';
import { iCloud } from '@/testing/iCloudStandIn';
import { signInToEmptyCloud } from '@/testing/phoneCloud';
import { commit, currentPlan, usePlanStore } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';
import { memoryPhone, pictureNameOf } from '@/testing/syncPhones';

import { startSync } from '../startSync';
import { SyncSection } from '../SyncSection';

let account, other, stop;

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const type = (caption) => commit('caption', (plan) => updatePost(plan, 'a', { caption }));
const captionHere = () => currentPlan().post.get('a').caption;
const becomes = (state) => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear(state));

const shows = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

async function start(records = []) {
  await loadStored(records);
  render(<SyncSection />);
  act(() => void (stop = startSync()));
  shows(`Checking ${cloud.name}…`);
  await pass(0);
}

/** iCloud brings a file only after a round has asked for it: first the plan, then its pictures. */
const filesArrive = () => pass(15_000);
const launch = (records) => start(records).then(filesArrive);

async function syncNow() {
  fireEvent.press(screen.getByText('Sync now'));
  await filesArrive();
}

async function captionElsewhere() {
  await other.sync();
  return other.plan.post.get('a').caption;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 9, 30) });
  AppState.addEventListener.mockClear();
  setConnected(true);
  account = signInToEmptyCloud();
  await files.remove('media', await files.list('media'));
  other = memoryPhone('other', account.elsewhere);
  other.addProfile('demo');
  other.addPosts('demo', ['a', 'b']);
  await other.sync();
});
afterEach(() => stop());

test('signed out, Settings warns and the plan works without the cloud', async () => {
  account.setSignedIn(false);
  await launch(storedPlan([profileRecord('mine')], [postRecord('a', 'mine')]));
  expect(await type('Offline')).toBe(true);
  await pass(5000);
  expect(screen.getByText(`Not signed in to ${cloud.name}`)).toBeOnTheScreen();
  expect(screen.getByText('Never')).toBeOnTheScreen();
});

test('a new phone gets the plan, and then a picture that is late', async () => {
  const late = ['media', pictureNameOf('a')];
  await other.folder.remove(...late);
  await launch();
  expect(screen.getByText('1 picture still to come')).toBeOnTheScreen();
  await other.folder.write(...late, Buffer.from('a'));
  await pass(30_000);

  expect(screen.getByText(`Synced with ${cloud.name}`)).toBeOnTheScreen();
  expect(screen.getAllByText('Today, 09:30')).toHaveLength(2);
  expect(Buffer.from(await files.read('media', pictureNameOf('a'))).toString()).toBe('a');
  expect(useMediaArrivals.getState().countOf(mediaOf('a').sha256)).toBeGreaterThan(0);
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
  await filesArrive();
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
  account.setSignedIn(false);
  await launch(storedPlan([profileRecord('again', { handle: 'Film', createdAt: 2e12 })], []));
  await switchProfile('again');
  account.setSignedIn(true);
  await act(async () => ['background', 'active'].forEach(becomes));
  await filesArrive();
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
  account.clear();
  await syncNow();
  expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
  expect(await other.folder.list('plans')).toEqual([]);

  fireEvent.press(screen.getByText('Sync with this account'));
  await act(async () => useDialogs.getState().waiting[0].answer(0));
  await pass(0);
  const third = memoryPhone('third', account.elsewhere);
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
  await start();
  await pass(2000);
  const batches = AsyncStorage.multiSet.mock.calls.map(([pairs]) => pairs.length);
  expect(currentPlan().post.size).toBe(1202);
  expect(Math.max(...batches)).toBeLessThan(510);

  other.edit((plan) => updatePost(plan, 'a', { caption: 'No room' }));
  await other.sync();
  const storeAll = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  fireEvent.press(screen.getByText('Sync now'));
  await pass(0);
  expect(screen.getByText(/The storage is full/)).toBeOnTheScreen();
  AsyncStorage.multiSet.mockImplementation(storeAll);
  await pass(2000);
  expect(await AsyncStorage.getItem('post:a')).toContain('No room');
});

test('Settings says when this phone last sent something, and when it last received', async () => {
  const expectTimes = (sent, received) => {
    expect(screen.getByTestId('last-sent')).toHaveTextContent(sent);
    expect(screen.getByTestId('last-received')).toHaveTextContent(received);
  };
  await launch();
  expectTimes(/Never/, /Today, 09:30/);
  await pass(600_000);
  await type('From here');
  await syncNow();
  expectTimes(/09:40/, /09:30/);

  await pass(600_000);
  await syncNow();
  expectTimes(/09:40/, /09:30/);
  other.edit((plan) => updatePost(plan, 'b', { caption: 'From afar' }));
  await other.sync();
  await syncNow();
  expectTimes(/09:40/, /09:50/);
});

test('a full cloud is named, and takes the edit once it has room', async () => {
  await launch();
  account.setFull(true);
  await type('No room');
  await pass(5000);
  shows('Sync didn’t finish', `Your ${cloud.name} is full. Your changes are kept on this phone.`);
  account.setFull(false);
  await pass(2000);
  shows(`Synced with ${cloud.name}`);
  expect(await captionElsewhere()).toBe('No room');
});

test('a damaged file is counted, and one of a newer format pauses sync', async () => {
  const name = (await other.folder.list('plans')).find((each) => each.startsWith('plan-'));
  await other.folder.write('plans', name.replace(/\w{64}/, '0'.repeat(64)), Buffer.from('{'));
  await launch();
  shows('Some changes are missing', /^1 file in .* couldn’t be read/);
  await other.folder.write('plans', name.replace(/\d+/, '99'), Buffer.from('{}'));
  await syncNow();
  shows('Sync is paused', /newer Feed Planner/);
});

if (Platform.OS === 'ios') {
  test('files that only iCloud knows of are fetched, at launch and when it tells of them', async () => {
    expect(iCloud.here.size).toBe(0);
    await start();
    shows('Waiting for iCloud');
    await filesArrive();
    other.edit((plan) => updatePost(plan, 'a', { caption: 'From afar' }));
    await other.sync();
    iCloud.announceArrival();
    await filesArrive();
    expect(captionHere()).toBe('From afar');
  });

  test('an edit is not called synced until iCloud has uploaded it', async () => {
    await launch();
    iCloud.isUploading = false;
    await type('Low Data Mode');
    await pass(5000);
    shows('Sending to iCloud', '1 file still to go');
    iCloud.isUploading = true;
    await pass(2000);
    shows('Synced with iCloud');
  });

  test('an iCloud that never answers is not taken for an empty one', async () => {
    iCloud.isAnswering = false;
    await start();
    await pass(60_000);
    shows(/^iCloud didn’t answer/);
    expect(iCloud.here.size).toBe(0);
  });

  test('removing a file that iOS has evicted removes its stand-in', async () => {
    await launch();
    const folder = await cloud.open();
    iCloud.evict('media', pictureNameOf('a'));
    expect(await folder.list('media')).toHaveLength(2);
    await folder.remove('media', pictureNameOf('a'));
    expect(await folder.list('media')).toEqual([pictureNameOf('b')]);
  });
} else {
  test('a listed file that Drive can’t give yet is waited for', async () => {
    const answer = fetch;
    global.fetch = (url, init) => answer(url.replace('?alt=media', '-gone?alt=media'), init);
    await start();
    shows('Waiting for Google Drive');
    global.fetch = answer;
    await filesArrive();
    shows('Synced with Google Drive');
  });
}
