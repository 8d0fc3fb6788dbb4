// Every stored key passes through here: one load at launch, then one queue of writes.
import { create } from 'zustand';

import { keyValues } from '@/lib/device/keyValues';
import type { Write } from '@/lib/device/keyValueStore';
import { FORMAT } from '@/lib/plan/kinds';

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

/** `upgrade` gives the writes that bring an older plan up to today's format. */
export async function loadRecords(upgrade: (texts: ReadonlyMap<string, string>) => Write[]) {
  const stored = await keyValues.open(() => useStorageHealth.setState({ isTakenOver: true }));
  if (Number(stored.get(FORMAT_KEY)) > FORMAT) {
    throw new Error('It was saved by a newer version of Feed Planner. Update the app to open it.');
  }
  texts = stored;
  unsaved.clear();
  useStorageHealth.setState({ saveError: null, setAside: [] });
  // On a full phone the upgrade stays in memory, and goes with the next write.
  if (stored.get(FORMAT_KEY) === '1') void saveRecords(upgrade(stored));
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

/** Waits until an upgrade is stored, so that an older release stops. A failure only slows a launch. */
export async function compactRecords() {
  if (await flushRecords()) await keyValues.compact?.().catch(() => undefined);
}

export function saveRecords(writes: Write[]) {
  const current = loaded();
  const format: Write[] =
    current.get(FORMAT_KEY) === `${FORMAT}` ? [] : [[FORMAT_KEY, `${FORMAT}`]];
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
