import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';
import { Platform } from 'react-native';

import type { KeyValueStore, Write } from './keyValueStore';

/** multiGet compares every key with every other, which takes seconds for a large plan. */
const KEYS_A_READ = 200;

// Android writes a batch in one transaction. iOS doesn't, so there a batch is first stored whole
// under this key, which stands for its keys until they have all been written.
const JOURNAL = 'journal';

// iOS gives a longer text a file of its own, and deletes that before it stores a shorter one.
const LONGEST_INLINE = 1024;
const isFiled = (text: string | null) => text !== null && text.length > LONGEST_INLINE;

export type NativeStore = Pick<
  typeof AsyncStorage,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export function createKeyValues(store: NativeStore): KeyValueStore {
  let journal: Write[] = [];
  const filedKeys = new Set<string>();

  const needsJournal = (writes: Write[]) =>
    journal.length > 0 ||
    writes.length > 1 ||
    writes.some(([key, text]) => filedKeys.has(key) && !isFiled(text));

  async function apply(writes: Write[]) {
    const texts = writes.filter((write): write is [string, string] => write[1] !== null);
    const removals = writes.filter(([, text]) => text === null).map(([key]) => key);
    if (texts.length > 0) await store.multiSet(texts);
    if (removals.length > 0) await store.multiRemove(removals);
  }

  /** Android removes keys in a transaction of their own, so the batch first marks them with this. */
  const REMOVED = 'removed';

  async function applyInTransaction(writes: Write[]) {
    const removals = writes.filter(([, text]) => text === null);
    if (removals.length === writes.length) return apply(removals);
    await apply([...writes.map(([key, text]): Write => [key, text ?? REMOVED]), ...removals]);
  }

  async function applyThroughJournal(writes: Write[]) {
    journal = [...new Map([...journal, ...writes])];
    await store.multiSet([[JOURNAL, JSON.stringify(journal)]]);
    await apply(journal);
    await store.multiRemove([JOURNAL]);
    journal = [];
  }

  return {
    // Opening writes nothing, so that a plan opens on a full phone too.
    async open() {
      const stored = new Map<string, string>();
      filedKeys.clear();
      for (const keys of chunk(await store.getAllKeys(), KEYS_A_READ)) {
        for (const [key, text] of await store.multiGet(keys)) {
          if (text !== REMOVED) stored.set(key, text ?? '');
          if (isFiled(text)) filedKeys.add(key);
        }
      }
      journal = JSON.parse(stored.get(JOURNAL) || '[]') as Write[];
      stored.delete(JOURNAL);
      for (const [key, text] of journal) {
        if (text === null) stored.delete(key);
        else stored.set(key, text);
      }
      return stored;
    },
    async write(writes) {
      if (Platform.OS !== 'ios') return applyInTransaction(writes);
      for (const [key, text] of [...journal, ...writes]) if (isFiled(text)) filedKeys.add(key);
      await (needsJournal(writes) ? applyThroughJournal(writes) : apply(writes));
      for (const [key, text] of writes) if (!isFiled(text)) filedKeys.delete(key);
    },
  };
}

export const keyValues = createKeyValues(AsyncStorage);
