import type { ZodType } from 'zod';
import { create } from 'zustand';

import { areRecordsLoaded, readRecord, saveRecords } from './recordStore';

const readers: (() => void)[] = [];

export const readLocalRecords = () => readers.forEach((read) => read());

/**
 * A stored value that belongs to this phone and never syncs. Declare each once, at the top level of
 * a module. Media that a `draft:` record names are kept from deletion.
 */
export function localRecord<Value>(
  key: `local:${string}` | `draft:${string}`,
  schema: ZodType<Value>,
  initial: Value,
) {
  const useValue = create<Value>(() => initial);
  const read = () => useValue.setState(readRecord(key, schema.parse) ?? initial, true);
  readers.push(read);
  if (areRecordsLoaded()) read();

  return {
    useValue,
    get: useValue.getState,
    subscribe: useValue.subscribe,
    /** Resolves to whether it is stored. `null` removes the key. */
    set(value: Value) {
      const saved = saveRecords([[key, value === null ? null : JSON.stringify(value)]]);
      useValue.setState(value, true);
      return saved;
    },
  };
}
