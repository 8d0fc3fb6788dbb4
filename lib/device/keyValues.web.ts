// IndexedDB rather than AsyncStorage's localStorage, which holds only 5 MB and has no transactions.
import { chunk, partition } from 'es-toolkit';
import { createStore, get, promisifyRequest } from 'idb-keyval';

import { isPack, packed, type Row, unpacked } from './browser/packedRows';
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

async function readRows(records: IDBObjectStore) {
  const keys = (await promisifyRequest(records.getAllKeys())) as string[];
  const reads = chunk(keys, KEYS_A_READ).map((batch) =>
    promisifyRequest<Row[1][]>(records.getAll(IDBKeyRange.bound(batch[0], batch.at(-1)))),
  );
  const values = (await Promise.all(reads)).flat();
  return values.map((value, index): Row => [keys[index] as string, value]);
}

/** Fewer rows than this are read in a few milliseconds. */
const ROWS_WORTH_PACKING = 500;
let mayHavePacks = false;

/** Makes all of the changes or none. */
function change(records: IDBObjectStore, makeChanges: () => void) {
  if (isTakenOver) throw new Error('The plan is open in another tab.');
  try {
    makeChanges();
  } catch (error) {
    records.transaction.abort();
    throw error;
  }
  // Without this, a reload straight after an edit could abandon the transaction.
  records.transaction.commit();
  return promisifyRequest(records.transaction);
}

let taking: Promise<void> | undefined;

export const keyValues: KeyValueStore = {
  async open(onTakenOver) {
    // Once, or a second try at loading would take the plan from this very tab.
    await (taking ??= takeOver(onTakenOver));
    const rows = await store('readonly', readRows);
    mayHavePacks = rows.some(([key]) => isPack(key));
    return unpacked(rows);
  },
  write: (writes) =>
    store('readwrite', (records) =>
      change(records, () => {
        for (const [key, text] of writes) {
          if (text === null && !mayHavePacks) records.delete(key);
          else records.put(text, key);
        }
      }),
    ),
  async compact() {
    // A write that is asked for meanwhile is made afterwards, and may find its key in a pack.
    mayHavePacks = true;
    await store('readwrite', async (records) => {
      const keys = (await promisifyRequest(records.getAllKeys())) as string[];
      const [packs, loose] = partition(keys, isPack);
      // Once there are packs, any row but the format's may hide a text that was deleted.
      if (loose.length <= (packs.length > 0 ? 1 : ROWS_WORTH_PACKING)) {
        mayHavePacks = packs.length > 0;
        return;
      }
      const rows = packed(unpacked(await readRows(records)));
      await change(records, () => {
        records.clear();
        for (const [key, value] of rows) records.put(value, key);
      });
    });
  },
};
