// Without an end marker, only counting a scan's blocks tells a whole JPEG from a cut one.
import { CutOffError, numberAt, partOf } from './anatomy';

export interface Scan {
  /** The bodies of the segments that describe it. */
  frame: Uint8Array;
  header: Uint8Array;
  huffmanTables: Uint8Array[];
  /** How many units lie between restart markers, or 0. */
  restartInterval: number;
  data: Uint8Array;
}

const LONGEST_CODE = 16;
const SIXTEEN_ZEROS = 0xf0;

export const isRestart = (marker = 0) => marker >= 0xd0 && marker <= 0xd7;

/** For each table: by the next 16 bits, a code's length times 256 plus its symbol. */
function lookUpsOf(bodies: Uint8Array[]) {
  const tables = new Map<number, { counts: Uint8Array; symbols: Uint8Array }>();
  for (const body of bodies) {
    for (let at = 0; at < body.length;) {
      const counts = partOf(body, at + 1, LONGEST_CODE);
      const total = counts.reduce((sum, count) => sum + count, 0);
      tables.set(numberAt(body, at, 1), { counts, symbols: partOf(body, at + 17, total) });
      at += 17 + total;
    }
  }
  return (id: number) => {
    const lookUp = new Uint16Array(2 ** LONGEST_CODE);
    const { counts = [], symbols = [] } = tables.get(id) ?? {};
    const lengths = [...counts].flatMap((count, index) => Array<number>(count).fill(index + 1));
    let from = 0;
    lengths.forEach((length, index) => {
      const to = from + 2 ** (LONGEST_CODE - length);
      lookUp.fill(length * 256 + (symbols[index] ?? 0), from, to);
      from = to;
    });
    return lookUp;
  };
}

/** The tables of each block in a unit, and how many units the picture has. */
function layoutOf({ frame, header, huffmanTables }: Scan) {
  const lookUp = lookUpsOf(huffmanTables);
  const count = numberAt(header, 0, 1);
  const components = Array.from({ length: count }, (_, index) => {
    const sampling = count === 1 ? 0x11 : numberAt(frame, 7 + 3 * index, 1);
    const ids = numberAt(header, 2 + 2 * index, 1);
    const tables = { dc: lookUp(ids >> 4), ac: lookUp(0x10 | (ids & 15)) };
    return { across: sampling >> 4, down: sampling & 15, tables };
  });
  const unitsAlong = (side: 'across' | 'down', pixels: number) =>
    Math.ceil(pixels / 8 / Math.max(1, ...components.map((component) => component[side])));
  return {
    blocks: components.flatMap(({ across, down, tables }) =>
      Array.from({ length: across * down }, () => tables),
    ),
    units: unitsAlong('down', numberAt(frame, 1, 2)) * unitsAlong('across', numberAt(frame, 3, 2)),
  };
}

/** Where the data goes on after this many restart markers. */
function afterRestarts(data: Uint8Array, count: number) {
  let at = 0;
  for (let found = 0; found < count;) {
    at = data.indexOf(0xff, at) + 1;
    if (at === 0) throw new CutOffError();
    if (isRestart(data[at])) [found, at] = [found + 1, at + 1];
  }
  return at;
}

/** How many bytes a sequential scan of all components takes. Throws if its data runs out first. */
export function lengthOfScan(scan: Scan) {
  const { data, restartInterval } = scan;
  const { blocks, units } = layoutOf(scan);
  const restarts = restartInterval && Math.ceil(units / restartInterval) - 1;
  let at = afterRestarts(data, restarts);
  // The lowest `held` of `bits` are read and not yet used. Below zero, that many are to be skipped.
  let bits = 0;
  let held = 0;
  for (let unit = restarts * restartInterval; unit < units; unit++) {
    for (const { dc, ac } of blocks) {
      for (let coefficient = 0; coefficient < 64;) {
        for (; held < LONGEST_CODE; held += 8) {
          const byte = data[at] ?? 0;
          at += byte === 0xff ? 2 : 1;
          bits = (bits << 8) | byte;
        }
        const code = (coefficient ? ac : dc)[(bits >> (held - LONGEST_CODE)) & 0xffff];
        if (!code || at > data.length + 4) throw new CutOffError();
        held -= (code >> 8) + (code & 15);
        if (coefficient && (code & 15) === 0 && (code & 255) !== SIXTEEN_ZEROS) break;
        coefficient += 1 + ((code >> 4) & 15);
      }
    }
  }
  for (; held < 0; held += 8) at += data[at] === 0xff ? 2 : 1;
  for (; held >= 8; held -= 8) at -= data[at - 2] === 0xff ? 2 : 1;
  if (at > data.length) throw new CutOffError();
  return at;
}
