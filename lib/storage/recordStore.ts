// Every stored key passes through here: one load at launch, then one queue of writes.
import { create } from 'zustand';

import type { Write } from '@/lib/device/keyValueStore';
import { keyValues } from '@/lib/device/keyValues';

const FORMAT_VERSION = 1;
const FORMAT_KEY = 'format';

export const useStorageHealth = create(() => ({
  /** Why the latest changes are only in memory. */
  saveError: null as unknown,
  /** Keys found unreadable since launch. */
  setAside: [] as string[],
  isTakenOver: false,
}));

let texts: Map<string, string> | null = null;
const unsaved = new Map<string, string | null>();
let queue = Promise.resolve(true);

export async function loadRecords() {
  const stored = await keyValues.open(() => useStorageHealth.setState({ isTakenOver: true }));
  if (Number(stored.get(FORMAT_KEY)) > FORMAT_VERSION) {
    throw new Error('It was saved by a newer version of Feed Planner. Update the app to open it.');
  }
  texts = stored;
  unsaved.clear();
  useStorageHealth.setState({ saveError: null, setAside: [] });
}

export const areRecordsLoaded = () => texts !== null;

function loaded() {
  if (!texts) throw new Error('The plan has not loaded yet.');
  return texts;
}

/** Every key's latest text, saved or not. */
export const recordTexts = (): ReadonlyMap<string, string> => loaded();

async function flush() {
  const batch = [...unsaved];
  if (batch.length === 0) return true;
  try {
    await keyValues.write(batch);
  } catch (saveError) {
    useStorageHealth.setState({ saveError });
    return false;
  }
  for (const [key, text] of batch) if (unsaved.get(key) === text) unsaved.delete(key);
  useStorageHealth.setState({ saveError: null });
  return true;
}

/** Resolves to whether everything so far is stored. What failed goes with the next write. */
export const flushRecords = () => (queue = queue.then(flush));

export function saveRecords(writes: Write[]) {
  const current = loaded();
  const format: Write[] = current.has(FORMAT_KEY) ? [] : [[FORMAT_KEY, String(FORMAT_VERSION)]];
  for (const [key, text] of [...format, ...writes]) {
    unsaved.set(key, text);
    if (text === null) current.delete(key);
    else current.set(key, text);
  }
  return flushRecords();
}

/** Reads one key. An unreadable one is kept under `aside:`, reported, and read as absent. */
export function readRecord<Value>(key: string, parse: (json: unknown) => Value) {
  const text = loaded().get(key);
  if (text === undefined) return undefined;
  try {
    return parse(JSON.parse(text));
  } catch {
    void saveRecords([
      [`aside:${Date.now()}:${key}`, text],
      [key, null],
    ]);
    useStorageHealth.setState(({ setAside }) => ({ setAside: [...setAside, key] }));
    return undefined;
  }
}
