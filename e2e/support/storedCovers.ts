import { storedPosts } from './storage';

/** The stored file behind each tile of the only profile, in grid order. */
export async function storedCovers(page, folder = 'media') {
  const keys = (await storedPosts(page))
    .map(({ parts }) => parts[0].slides[0])
    .map(({ sha256, format }) => `${folder}/${sha256}.${format}`);
  const encoded = await page.evaluate(async (keys) => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('feed-planner-files'));
    const store = database.transaction('files').objectStore('files');
    const blobs = await Promise.all(keys.map((key) => settled(store.get(key))));
    database.close();
    return Promise.all(blobs.map(async (blob) => (await blob.bytes()).toBase64()));
  }, keys);
  return encoded.map((text) => Buffer.from(text, 'base64'));
}
