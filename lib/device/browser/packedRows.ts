// IndexedDB takes longer over many rows than over the same texts in a few, so a large plan is kept in packs.
// A write never touches a pack: it stores a row under the key itself, which stands over the pack's.

type Pack = [key: string, text: string][];
/** `null` stands over a packed text that has been removed. */
export type Row = [key: string, value: string | null | Pack];

/** Sorts before every key, so packs are read first. */
const PACK = '!pack:';
/** Chromium stores a row of over 64 KB as a separate file, which can go missing. */
const PACK_CHARACTERS = 30_000;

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
  const rows: Row[] = [];
  let pack: Pack = [];
  let room = 0;
  for (const [key, text] of texts) {
    if (key === 'format') {
      rows.push([key, text]);
      continue;
    }
    const length = key.length + text.length;
    if (length > room) {
      [pack, room] = [[], PACK_CHARACTERS];
      rows.push([PACK + rows.length, pack]);
    }
    pack.push([key, text]);
    room -= length;
  }
  return rows;
}
