// IndexedDB takes as long over a row as over fifty texts in one, so a large plan is kept in packs.
// A write never touches a pack: it stores a row under the key itself, which stands over the pack's.
import { chunk, partition } from 'es-toolkit';

type Pack = [key: string, text: string][];
/** `null` stands over a packed text that has been removed. */
export type Row = [key: string, value: string | null | Pack];

/** Sorts before every key, so packs are read first. */
const PACK = '!pack:';
/** A pack of over 64 KB would become a file of its own. */
const TEXTS_A_PACK = 50;

export const isPack = (key: string) => key.startsWith(PACK);

/** The texts of rows that are in the order of their keys. */
export function unpacked(rows: Row[]) {
  const texts = new Map<string, string>();
  for (const [key, value] of rows) {
    if (Array.isArray(value)) for (const [name, text] of value) texts.set(name, text);
    else if (value === null) texts.delete(key);
    else texts.set(key, value);
  }
  return texts;
}

/** The format keeps a row of its own, where a release that knows no packs finds it and stops. */
export function packed(texts: Map<string, string>): Row[] {
  const [format, others] = partition([...texts], ([key]) => key === 'format');
  return [...chunk(others, TEXTS_A_PACK).map((pack, at): Row => [PACK + at, pack]), ...format];
}
