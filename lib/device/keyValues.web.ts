// IndexedDB rather than AsyncStorage's localStorage, which holds only 5 MB and has no transactions.
import { createStore, entries, promisifyRequest } from 'idb-keyval';

import type { KeyValueStore } from './keyValueStore';

const store = createStore('feed-planner-records', 'records');
let isTakenOver = false;

export const keyValues: KeyValueStore = {
  async open(onTakenOver) {
    // The newest tab takes the lock, and holds it until it closes or loses it in turn.
    await new Promise<void>((onLocked) => {
      navigator.locks
        .request('feed-planner', { steal: true }, () => new Promise(() => onLocked()))
        .catch(() => {
          isTakenOver = true;
          onTakenOver();
        });
    });
    return new Map(await entries<string, string>(store));
  },
  write: (writes) =>
    store('readwrite', (records) => {
      if (isTakenOver) throw new Error('The plan is open in another tab.');
      try {
        for (const [key, text] of writes) {
          if (text === null) records.delete(key);
          else records.put(text, key);
        }
      } catch (error) {
        records.transaction.abort();
        throw error;
      }
      // Without this, a reload straight after an edit could abandon the transaction.
      records.transaction.commit();
      return promisifyRequest(records.transaction);
    }),
};
