import { unpacked } from '../../lib/device/browser/packedRows';
import { flatPicture } from '../../testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '../../testing/plans';

/** Puts entries into one of the app's IndexedDB stores (`{ base64 }` becomes a Blob) and reads it. */
const exchange = (page, name, entries, hashesFiles = false) =>
  page.evaluate(
    async ([name, entries, hashesFiles]) => {
      const settled = (request) =>
        new Promise((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const opening = indexedDB.open(`feed-planner-${name}`);
      opening.onupgradeneeded = () => opening.result.createObjectStore(name);
      const database = await settled(opening);
      const transaction = database.transaction(name, 'readwrite');
      const done = new Promise((resolve) => (transaction.oncomplete = resolve));
      const store = transaction.objectStore(name);
      for (const [key, value] of entries) {
        store.put(value.base64 ? new Blob([Uint8Array.fromBase64(value.base64)]) : value, key);
      }
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(settled));
      await done;
      database.close();
      const hashOf = async (blob) =>
        new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer())).toHex();
      const shown = await Promise.all(
        values.map((value) => (hashesFiles ? hashOf(value) : (value?.size ?? value))),
      );
      return keys.map((key, index) => [key, shown[index]]);
    },
    [name, entries, hashesFiles],
  );

export const storedRows = (page) => exchange(page, 'records', []);

/** Every stored record, parsed, by key. */
export const storedRecords = async (page) =>
  Object.fromEntries(
    [...unpacked(await storedRows(page))].map(([key, text]) => [key, JSON.parse(text)]),
  );

/** The stored posts of a profile, or of the only one, in grid order. */
export const storedPosts = async (page, profileId) =>
  Object.entries(await storedRecords(page))
    .flatMap(([key, post]) => (key.startsWith('post:') && post.place ? post : []))
    .filter((post) => post.profileId === (profileId ?? post.profileId))
    .sort((a, b) => (a.status + a.place < b.status + b.place ? -1 : 1));

/** The size of every stored file, by `folder/name`. */
export const storedFiles = async (page) => Object.fromEntries(await exchange(page, 'files', []));

export const storedFileHashes = async (page) =>
  Object.fromEntries(await exchange(page, 'files', [], true));

/** Stores `[key, text]` records and `[folder/name, Buffer]` files before the app first opens. */
export async function seedStorage(page, records, files = []) {
  await page.goto('/health');
  await exchange(page, 'records', records);
  await exchange(
    page,
    'files',
    files.map(([key, buffer]) => [key, { base64: buffer.toString('base64') }]),
  );
}

/** Opens the app on profile `demo.feed` with posts `p0`, `p1`, … in grid order. */
export async function openWithPosts(page, { planned, posted = 0, jpegs }) {
  jpegs ??= await Promise.all(
    ['#c33', '#3a5', '#36c', '#eee', '#222', '#fb3', '#849'].map((color) =>
      flatPicture(color).jpeg().toBuffer(),
    ),
  );
  const media = jpegs.map((jpeg) => mediaOf(jpeg));
  const posts = Array.from({ length: planned + posted }, (_, index) =>
    postRecord(`p${index}`, 'demo.feed', {
      media: media[index % media.length],
      status: index < planned ? 'planned' : 'posted',
    }),
  );
  await seedStorage(
    page,
    storedPlan([profileRecord('demo.feed')], posts),
    jpegs.map((jpeg, index) => [`media/${media[index].sha256}.jpg`, jpeg]),
  );
  await page.goto('/');
  await page.getByTestId('add-photos').waitFor();
}
