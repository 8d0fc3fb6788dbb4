import { callsTo, fake, pairDesktop } from '@/testing/connectedApp';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { deletePosts } from '@/lib/plan/postEdits';
import { coverOf, gridOf } from '@/lib/plan/queries';
import { readMedia } from '@/lib/media/mediaFiles';
import { commit, currentPlan, loadPlan } from '@/lib/storage/planStore';
import { switchProfile } from '@/lib/storage/activeProfile';
import { undo } from '@/lib/storage/undo';
import { flatPicture, pixelsOf } from '@/testing/pictures';
import { postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';

import { collectInbox, discardItem, useStuckItems } from '../inbox';
import { nextUpload } from '../jobs';
import { callForDesktop, pairings, revokePairing, setShared } from '../pairings';

const collect = () => collectInbox(jest.fn());
const idsIn = (profileId) => gridOf(currentPlan(), profileId).map(({ id }) => id);

let desktop;
const waiting = async () => (await fake.desktop.view(desktop.token)).waiting.map(({ id }) => id);
const upload = (name, bytes) =>
  fake.desktop.upload(desktop.token, { profileId: 'shared', name, bytes });

let itemId;
beforeEach(async () => {
  const profiles = [profileRecord('open'), profileRecord('shared', { sortIndex: 1 })];
  await loadStored(storedPlan(profiles, [postRecord('a', 'shared'), postRecord('b', 'shared')]));
  desktop = await pairDesktop();
  setShared(desktop.id, 'shared', true);
  await callForDesktop(nextUpload(pairings.get()[0]).run);
  await upload('Red.PNG', await flatPicture('#f00', 90, 120).png().toBuffer());
  [itemId] = await waiting();
});

test('a photo becomes the top planned post of its profile, and costs no undo step', async () => {
  await commit('Delete', () => deletePosts(['b']));
  await collect();
  await switchProfile('shared');
  undo();
  expect(idsIn('shared')).toEqual([itemId, 'a', 'b']);
  const { at } = await pixelsOf(await readMedia(coverOf(currentPlan().post.get(itemId))));
  expect(at(40, 40)[0]).toBeGreaterThan(250);
  expect(await waiting()).toEqual([]);
  expect(fake.events.map(({ name }) => name)).toEqual(['desktop_paired']);
});

test.each([
  ['during the download', () => fake.goOffline('downloadInboxItem')],
  ['between download and acknowledgement', () => fake.goOffline('acknowledgeInboxItem')],
])('killed %s, the phone adds the photo once', async (_, cut) => {
  cut();
  await expect(collect()).rejects.toThrow();
  fake.succeed();
  await loadPlan();
  await collect();
  expect(idsIn('shared')).toEqual([itemId, 'a', 'b']);
  expect(await waiting()).toEqual([]);
});

test('a post that could not be stored is not acknowledged, and comes again', async () => {
  const store = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('The disk is full.'));
  await collect();
  AsyncStorage.multiSet.mockImplementation(store);
  expect(await waiting()).toEqual([itemId]);

  await loadPlan();
  expect(idsIn('shared')).toEqual(['a', 'b']);
  await collect();
  expect(idsIn('shared')).toEqual([itemId, 'a', 'b']);
});

test('a post deleted before its acknowledgement does not come back', async () => {
  fake.goOffline('acknowledgeInboxItem');
  await expect(collect()).rejects.toThrow();
  await commit('Delete', () => deletePosts([itemId]));
  fake.succeed();
  await loadPlan();
  await collect();
  expect(idsIn('shared')).toEqual(['a', 'b']);
  expect(await waiting()).toEqual([]);
});

test('nothing is taken from a desktop whose revoke is pending', async () => {
  revokePairing(desktop.id);
  await collect();
  expect(idsIn('shared')).toEqual(['a', 'b']);
});

test('a damaged photo is named, holds up no other, and waits until it is discarded', async () => {
  const jpeg = await flatPicture('#00f', 90, 120).jpeg().toBuffer();
  await upload('cut.jpg', jpeg.subarray(0, 40));
  await upload('whole.jpg', jpeg);
  await collect();
  await collect();
  expect(idsIn('shared')).toHaveLength(4);
  expect(callsTo('downloadInboxItem')).toHaveLength(3);
  const [{ item, error }] = useStuckItems.getState();
  expect(error.message).toContain('cut.jpg');
  expect(await waiting()).toEqual([item.id]);

  await discardItem(item.id);
  expect([await waiting(), useStuckItems.getState()]).toEqual([[], []]);
});
