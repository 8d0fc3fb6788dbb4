// The app's way of writing records, on the real store but under keys of its own, stopped at each step.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isEqual } from 'es-toolkit';
import { Platform } from 'react-native';

import { createKeyValues, type NativeStore } from './keyValues';

const PREFIX = 'local:rehearsal:';
// iOS keeps a long text in a file of its own, so one record moves each way.
const BEFORE = { first: 'old', second: 'old'.repeat(1000) };
const AFTER = { first: 'new'.repeat(1000), second: 'new' };

class Crash extends Error {}

const prefixed = (keys: readonly string[]) => keys.map((key) => PREFIX + key);
const unprefixed = (key: string) => key.slice(PREFIX.length);

function storeThatLasts(steps: number): NativeStore {
  function step() {
    if (steps-- <= 0) throw new Crash();
  }
  return {
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).map(unprefixed),
    multiGet: async (keys) =>
      (await AsyncStorage.multiGet(prefixed(keys))).map(([key, text]) => [unprefixed(key), text]),
    async multiSet(pairs) {
      // iOS can stop between any two keys.
      for (const batch of Platform.OS === 'ios' ? pairs.map((pair) => [pair]) : [pairs]) {
        step();
        await AsyncStorage.multiSet(batch.map(([key, text]) => [PREFIX + key, text]));
      }
    },
    async multiRemove(keys) {
      step();
      await AsyncStorage.multiRemove(prefixed(keys));
    },
  };
}

/** Resolves to how many stopping points it tried, and rejects if one leaves a batch half written. */
export async function rehearseCrashes() {
  const sound = storeThatLasts(Infinity);
  const ignoreTakeOver = () => undefined;
  for (let steps = 0; ; steps++) {
    await sound.multiSet(Object.entries(BEFORE));
    try {
      const doomed = createKeyValues(storeThatLasts(steps));
      await doomed.open(ignoreTakeOver);
      const [write] = await Promise.allSettled([doomed.write(Object.entries(AFTER))]);
      const hasCrashed = write.status === 'rejected';
      if (hasCrashed && !(write.reason instanceof Crash)) throw write.reason;

      const found = Object.fromEntries(await createKeyValues(sound).open(ignoreTakeOver));
      if (!isEqual(found, AFTER) && !(hasCrashed && isEqual(found, BEFORE))) {
        throw new Error(`Records were left half written at step ${steps}.`);
      }
      if (!hasCrashed) return steps + 1;
    } finally {
      await sound.multiRemove(await sound.getAllKeys());
    }
  }
}
