import { mapKeys, omit, range } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';

import { deletePosts, updatePost } from '@/lib/plan/postEdits';
import { deleteProfile, updateProfile } from '@/lib/plan/profileEdits';
import { gridOf, profilesOf } from '@/lib/plan/queries';
import { erase } from '@/lib/storage/cleanUp';
import { commit, currentPlan, loadPlan } from '@/lib/storage/planStore';
import { withoutPrivateData } from '@/protocol/photoFile';
import { cameraJpeg } from '@/testing/photoFiles';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

import { readBackup } from '../readBackup';
import { restoreBackup } from '../restoreBackup';
import { writeBackup } from '../writeBackup';

let mockPhone;
jest.mock('@/lib/device/keyValues', () => ({
  keyValues: {
    open: async () => new Map(mockPhone.records),
    async write(writes) {
      for (const [key, text] of writes) mockPhone.records[text ? 'set' : 'delete'](key, text);
    },
  },
}));
jest.mock('@/lib/device/files', () => ({
  files: {
    list: async (folder) =>
      [...mockPhone.files.keys()].flatMap((key) => key.split(`${folder}/`).slice(1)),
    read: async (folder, name) => mockPhone.files.get(`${folder}/${name}`) ?? null,
    has: async (folder, name) => mockPhone.files.has(`${folder}/${name}`),
    uri: async (folder, name) => (mockPhone.files.has(`${folder}/${name}`) ? name : null),
    write: async (folder, name, bytes) => mockPhone.files.set(`${folder}/${name}`, bytes),
    remove: async (folder, names) =>
      names.map((name) => mockPhone.files.delete(`${folder}/${name}`)),
  },
}));

const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const pathOf = (picture) => `media/${mediaOf(picture).sha256}.jpg`;
const [PANORAMA, ODD] = ['1', '2'].map((digit) => digit.repeat(64));
const owned = (key, profileId, fields) => [
  key,
  JSON.stringify({ id: key.split(':')[1], profileId, createdAt: 1, updatedAt: 1, ...fields }),
];

function openPhone(records = [], files = []) {
  mockPhone = { records: new Map(records), files: new Map(files) };
  return loadPlan();
}

const snapshot = () => ({
  records: Object.fromEntries([...mockPhone.records].map(([key, text]) => [key, JSON.parse(text)])),
  files: [...mockPhone.files.keys()].sort(),
});
const orderOf = (profileId) => gridOf(currentPlan(), profileId).map(({ id }) => id);

const job = { signal: new AbortController().signal, onProgress() {} };

async function save(profileId) {
  const chunks = [];
  const document = { append: async (bytes) => void chunks.push(bytes) };
  const { leftOut } = await writeBackup(document, { plan: currentPlan(), profileId }, job);
  return { zip: new Uint8Array(Buffer.concat(chunks)), leftOut };
}

async function restore(zip, options) {
  const document = { size: zip.length, read: async (at, length) => zip.slice(at, at + length) };
  return restoreBackup(await readBackup(document, job), { ...job, ...options });
}

let photo, zip, contents;
beforeAll(async () => (photo = await cameraJpeg(6)));
beforeEach(async () => {
  const profiles = [
    profileRecord('one', { avatar: mediaOf('avatar'), bio: 'Saved', displayName: 'Saved' }),
    profileRecord('two', { sortIndex: 1, rhythm: { weekdays: [2], time: '07:30' } }),
  ];
  const posts = ['b', 'a', 'secret'].map((id) => postRecord(id, 'one', { caption: `${id} 🌊` }));
  await openPhone(
    [
      ...storedPlan(profiles, [
        ...posts,
        postRecord('c', 'two', { fixedDate: '2027-02-14', firstComment: '#film' }),
      ]),
      owned('template:mine', 'one', {
        name: 'Mine',
        composition: { layout: 'free', ratio: '4:5' },
      }),
      owned('snippet:tags', 'one', { text: '#film' }),
      owned('reel:new', 'one', { cover: mediaOf('reel'), sources: [PANORAMA, ODD] }),
      ['local:installId', '"secret"'],
      ['draft:editors', JSON.stringify({ secret: mediaOf('draft') })],
    ],
    [
      ...['a', 'b', 'c', 'avatar', 'reel', 'secret', 'draft'].map((id) => [
        pathOf(id),
        bytesOf(id),
      ]),
      [`originals/${PANORAMA}`, photo],
      [`originals/${PANORAMA}.spare`, photo],
      [`originals/${ODD}`, bytesOf('A secret place, in a file that can’t be taken apart')],
    ],
  );
  await commit('delete', () => deletePosts(['secret']));
  ({ zip } = await save());
  contents = unzipSync(zip);
});

const FILES = [...['a', 'b', 'c', 'avatar', 'reel'].map(pathOf), `originals/${PANORAMA}`].sort();

test('a backup holds the plan and its pictures, and nothing private, deleted or unsaved', async () => {
  expect(Object.keys(contents).sort()).toEqual(['feed-planner.json', ...FILES, 'records/1.json']);
  expect(Buffer.from(zip).includes('secret')).toBe(false);
  expect(contents[`originals/${PANORAMA}`]).toEqual(withoutPrivateData(photo));
  mockPhone.files.delete(pathOf('a'));
  expect((await save()).leftOut).toBe(2);
});

test('a backup of one profile holds nothing of the others', async () => {
  const { zip } = await save('two');
  await openPhone();
  await restore(zip);
  expect(Object.keys(snapshot().records).sort()).toEqual(['format', 'post:c', 'profile:two']);
  expect(snapshot().files).toEqual([pathOf('c')]);
});

const renamed = (rename) => mapKeys(contents, (_, name) => rename(name));
const withJson = (name, change) => {
  const json = change(JSON.parse(Buffer.from(contents[name]).toString()));
  return zipSync({ ...contents, [name]: bytesOf(`\ufeff${JSON.stringify(json, null, 2)}\r\n`) });
};

test.each([
  ['as it was saved', () => zip],
  [
    'zipped again on a Mac',
    () =>
      zipSync({
        ...renamed((name) => `__MACOSX/Été 2/${name.replace(/[^/]+$/, '._$&')}`),
        'Été 2': { '.DS_Store': bytesOf('x'), ...contents },
      }),
  ],
  [
    'zipped again on Windows',
    () => zipSync(renamed((name) => `a/b/${name}`.replaceAll('/', '\\'))),
  ],
  [
    'with files that no record names',
    () => zipSync({ ...contents, '../media/x.jpg': bytesOf('x'), [pathOf('x')]: bytesOf('x') }),
  ],
  [
    'with a purchase written in',
    () =>
      withJson('records/1.json', (json) => ({ ...json, 'local:pro': { id: 'pro', updatedAt: 1 } })),
  ],
])('a backup %s restores whole, and a second time adds nothing', async (_, fileOf) => {
  const before = currentPlan();
  await openPhone();
  expect(await restore(fileOf())).toEqual({ addedPosts: 3, hasNews: true, isStored: true });
  await loadPlan();
  for (const kind of ['profile', 'post', 'snippet', 'template'])
    expect(new Set(currentPlan()[kind].values())).toEqual(new Set(before[kind].values()));
  expect([...currentPlan().unshown.values()]).toEqual([before.unshown.get('reel:new')]);
  const once = snapshot();
  expect([once.files, once.records['local:pro']]).toEqual([FILES, undefined]);
  expect((await restore(fileOf())).hasNews).toBe(false);
  expect(snapshot()).toEqual(once);
});

/** Changes the record that the ZIP's directory has of a file. */
function withHeader(name, change) {
  const file = Buffer.from(zipSync(contents));
  change(file.subarray(file.lastIndexOf(name) - 46));
  return new Uint8Array(file);
}

const withPost = (fields) =>
  withJson('records/1.json', (json) => ({ ...json, 'post:a': { ...json['post:a'], ...fields } }));

function withManyFiles(count) {
  const file = Buffer.from(zipSync({ x: bytesOf('') }));
  const [start, end] = [file.indexOf('PK\x01\x02'), file.subarray(-22)];
  const directory = Buffer.concat(Array(count).fill(file.subarray(start, -22)));
  for (const at of [8, 10]) end.writeUInt16LE(count % 2 ** 16, at);
  end.writeUInt32LE(directory.length, 12);
  return new Uint8Array(Buffer.concat([file.subarray(0, start), directory, end]));
}

test.each([
  ['cut in half', () => zip.slice(0, zip.length / 2), /cut off/],
  ['short of its last bytes', () => zip.slice(0, -10), /cut off/],
  ['that is empty', () => bytesOf(''), /isn’t a Feed Planner backup/],
  ['that is a photo', () => new Uint8Array(photo), /isn’t a Feed Planner backup/],
  ['from another app', () => zipSync({ 'a.json': bytesOf('{}') }), /isn’t a Feed Planner backup/],
  ['from a newer release', () => withJson('feed-planner.json', () => ({ format: 3 })), /newer/],
  ['without its records', () => zipSync(omit(contents, ['records/1.json'])), /damaged/],
  ['with one letter changed', () => zip.with(Buffer.from(zip).indexOf('Saved'), 87), /damaged/],
  ['of two backups', () => zipSync({ may: contents, june: contents }), /several backups/],
  ['with a password', () => withHeader('feed-planner.json', (at) => (at[8] |= 1)), /password/],
  [
    'with a vast picture',
    () => withHeader(pathOf('a'), (at) => at.writeUInt32LE(3e8, 24)),
    /200 MB/,
  ],
  ['with vast records', () => withHeader('records/1', (at) => at.writeUInt32LE(7e7, 24)), /64 MB/],
  [
    'that understates a size',
    () => withHeader('records/1', (at) => at.writeUInt32LE(9, 24)),
    /damaged/,
  ],
  ['in LZMA', () => withHeader('records/1', (at) => at.writeUInt16LE(14, 10)), /compression/],
  ['with a vast caption', () => withPost({ caption: '🌊'.repeat(300_000) }), /in one post/],
  ['from the end of time', () => withPost({ updatedAt: 1e300 }), /damaged/],
  ['of too many files', () => withManyFiles(100_001), /100,000 files/],
])('a file %s is refused with its cause, and changes nothing', async (_, fileOf, cause) => {
  await openPhone();
  await expect(restore(fileOf())).rejects.toThrow(cause);
  expect(snapshot()).toEqual({ records: {}, files: [] });
});

test('a damaged picture is never kept, and the person decides about the rest', async () => {
  const swapped = zipSync({ ...contents, [pathOf('a')]: bytesOf('another') }, { level: 0 });
  swapped[
    Buffer.from(swapped).indexOf(PANORAMA, Buffer.from(swapped).indexOf('originals/')) + 99
  ]++;
  await openPhone();
  const goesOnWithout = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect(await restore(swapped, { goesOnWithout })).toBeUndefined();
  expect(snapshot()).toEqual({ records: {}, files: [] });
  expect((await restore(swapped, { goesOnWithout })).addedPosts).toBe(3);
  expect(goesOnWithout.mock.calls).toEqual([[2], [2]]);
  expect(snapshot().files).toEqual(['b', 'c', 'avatar', 'reel'].map(pathOf).sort());

  expect(await restore(zip)).toMatchObject({ addedPosts: 0, hasNews: true });
  expect(snapshot().files).toEqual(FILES);
});

test.each([0.1, 0.5, 1])('Cancel at %d stops a backup, and takes a restore back', async (at) => {
  function cancelled() {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: (done) => done >= at && controller.abort() };
  }
  await expect(
    writeBackup({ append() {} }, { plan: currentPlan() }, cancelled()),
  ).rejects.toThrow();
  await openPhone();
  expect(await restore(zip, cancelled())).toBeUndefined();
  expect(snapshot()).toEqual({ records: {}, files: [] });
});

test('restoring keeps later edits, and brings back what was deleted', async () => {
  await commit('caption', (plan) => updatePost(plan, 'a', { caption: 'Later' }));
  await commit('delete', () => deletePosts(['a', 'b']));
  await erase((plan) => deleteProfile(plan, 'two'));
  expect(snapshot().files).not.toContain(pathOf('c'));
  await restore(zip);
  expect([orderOf('one'), orderOf('two')]).toEqual([['b', 'a'], ['c']]);
  expect(currentPlan().post.get('a').caption).toBe('Later');
  expect(snapshot().files).toContain(pathOf('c'));
  expect([...currentPlan().kept.keys()]).toEqual(['secret']);
  expect((await restore(zip)).hasNews).toBe(false);
});

test('a caption that a backup overwrites goes to Recently deleted', async () => {
  await commit('caption', (plan) => updatePost(plan, 'a', { caption: 'Theirs' }));
  const { zip } = await save();
  const mine = postRecord('a', 'one', { caption: 'Mine', edits: { caption: { me: 5 } } });
  await openPhone(storedPlan([profileRecord('one')], [mine]));
  await restore(zip);
  expect(currentPlan().post.get('a').caption).toBe('Theirs');
  expect([...currentPlan().kept.values()]).toMatchObject([{ post: { caption: 'Mine' } }]);
});

test.each([0, 9])('a profile made at %i takes in the backup of its handle', async (createdAt) => {
  const mine = profileRecord('mine', { handle: 'ONE', displayName: 'Mine', createdAt });
  await openPhone(storedPlan([mine], [postRecord('z', 'mine')]));
  await restore(zip);
  expect(profilesOf(currentPlan())).toMatchObject([{ ...mine, bio: 'Saved' }, { id: 'two' }]);
  expect(currentPlan().snippet.get('tags').profileId).toBe('mine');
  expect((await restore(zip)).hasNews).toBe(false);

  await commit('rename', (plan) => updateProfile(plan, 'mine', { handle: 'renamed' }));
  await restore(zip);
  expect(orderOf('mine').sort()).toEqual(['a', 'b', 'z']);
});

test('a backup can fill the twenty profiles, and no more', async () => {
  const profiles = range(18).map((index) => profileRecord(`p${index}`));
  await openPhone(storedPlan([...profiles, profileRecord('other')], []));
  const before = snapshot();
  await expect(restore(zip)).rejects.toThrow(/21 profiles.*Delete 1 first/);
  expect(snapshot()).toEqual(before);

  await openPhone(storedPlan([...profiles, profileRecord('other', { handle: 'two' })], []));
  await restore(zip);
  expect(currentPlan().profile.size).toBe(20);
});
