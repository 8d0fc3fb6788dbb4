import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore, Write } from './keyValueStore';

// Android writes a batch in one transaction. iOS doesn't, so there a batch is first stored whole
// under this key, and finished at the next launch if it was cut short.
const JOURNAL = 'journal';
let isJournalOpen = false;

async function apply(writes: Write[]) {
  const texts = writes.filter((write): write is [string, string] => write[1] !== null);
  const removals = writes.filter(([, text]) => text === null).map(([key]) => key);
  if (texts.length > 0) await AsyncStorage.multiSet(texts);
  if (removals.length > 0) await AsyncStorage.multiRemove(removals);
}

export const keyValues: KeyValueStore = {
  async open() {
    const journal = await AsyncStorage.getItem(JOURNAL);
    if (journal !== null) {
      await apply(JSON.parse(journal) as Write[]);
      await AsyncStorage.removeItem(JOURNAL);
    }
    isJournalOpen = false;
    const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return new Map(pairs.map(([key, text]) => [key, text ?? '']));
  },
  async write(writes) {
    // A journal left by a failed batch must be replaced, or it would undo this write at launch.
    if (Platform.OS !== 'ios' || (writes.length === 1 && !isJournalOpen)) return apply(writes);
    isJournalOpen = true;
    await AsyncStorage.setItem(JOURNAL, JSON.stringify(writes));
    await apply(writes);
    await AsyncStorage.removeItem(JOURNAL);
    isJournalOpen = false;
  },
};
