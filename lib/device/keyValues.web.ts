// IndexedDB rather than AsyncStorage's localStorage, which holds only 5 MB and has no transactions.
import { chunk } from 'es-toolkit';
import { createStore, get, promisifyRequest } from 'idb-keyval';

import type { KeyValueStore } from './keyValueStore';

const store = createStore('feed-planner-records', 'records');
let isTakenOver = false;

/** A tab that the browser has put to sleep can't answer, and writes nothing either. */
const HANDOVER_MS = 3000;

/** Resolves once the lock is held, which it is until `until` settles or another tab takes it. */
const hold = (name: string, options: LockOptions, until: Promise<unknown>) =>
  new Promise<{ ended: Promise<unknown> }>((onHeld, onRefused) => {
    const ended = navigator.locks
      .request(name, options, () => {
        onHeld({ ended });
        return until;
      })
      .catch(onRefused);
  });

/** The newest tab takes the plan, and reads it once the tab before has stopped writing. */
async function takeOver(onTakenOver: () => void) {
  const { ended } = await hold('feed-planner', { steal: true }, new Promise(() => undefined));
  const stopped = ended.then(() => {
    isTakenOver = true;
    onTakenOver();
    // A read waits for the writes before it.
    return get('', store);
  });
  const write = (options: LockOptions) => hold('feed-planner-writer', options, stopped);
  await write({ signal: AbortSignal.timeout(HANDOVER_MS) }).catch(() => write({ steal: true }));
}

/** The page unpacks one batch while the browser reads the next. */
const KEYS_A_READ = 100;

async function readAll(records: IDBObjectStore) {
  const keys = (await promisifyRequest(records.getAllKeys())) as string[];
  const reads = chunk(keys, KEYS_A_READ).map((batch) =>
    promisifyRequest<string[]>(records.getAll(IDBKeyRange.bound(batch[0], batch.at(-1)))),
  );
  const texts = (await Promise.all(reads)).flat();
  return new Map(texts.map((text, index) => [keys[index] as string, text]));
}

let taking: Promise<void> | undefined;

export const keyValues: KeyValueStore = {
  async open(onTakenOver) {
    // Once, or a second try at loading would take the plan from this very tab.
    await (taking ??= takeOver(onTakenOver));
    return store('readonly', readAll);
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
