import { createStore, delMany, get, getMany, keys, promisifyRequest, set } from 'idb-keyval';

import type { FileStore } from './fileStore';

const store = createStore('feed-planner-files', 'files');

// A stored Blob stays on disk, so keeping its address costs no memory.
const addresses = new Map<string, string>();

export const files: FileStore = {
  write: (folder, name, bytes) => set(`${folder}/${name}`, new Blob([bytes]), store),
  async read(folder, name) {
    const blob = await get<Blob>(`${folder}/${name}`, store);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  has: (folder, name) =>
    store('readonly', (all) => promisifyRequest(all.count(`${folder}/${name}`))).then(Boolean),
  async uri(folder, name) {
    const key = `${folder}/${name}`;
    if (!addresses.has(key)) {
      const blob = await get<Blob>(key, store);
      if (blob && !addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
    }
    return addresses.get(key) ?? null;
  },
  list: async (folder) =>
    (await keys<string>(store))
      .filter((key) => key.startsWith(`${folder}/`))
      .map((key) => key.slice(folder.length + 1)),
  async sizes(folder) {
    const names = await files.list(folder);
    const blobs = await getMany<Blob>(
      names.map((name) => `${folder}/${name}`),
      store,
    );
    return new Map(names.map((name, index) => [name, blobs[index]?.size ?? 0]));
  },
  async remove(folder, names) {
    const removed = names.map((name) => `${folder}/${name}`);
    await delMany(removed, store);
    for (const key of removed) {
      URL.revokeObjectURL(addresses.get(key) ?? '');
      addresses.delete(key);
    }
  },
};
