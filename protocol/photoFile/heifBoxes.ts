// The boxes in which a HEIC or AVIF file lists its items: pictures, tiles, previews and metadata.
import { budgetFor, damaged, numberAt, partOf, textAt } from './anatomy';

export interface Box {
  type: string;
  whole: Uint8Array;
  body: Uint8Array;
}

/** Reads numbers one after another. */
function cursorIn(bytes: Uint8Array, at: number) {
  return {
    next: (size: number) => numberAt(bytes, (at += size) - size, size),
    place: () => at,
  };
}

function boxAt(bytes: Uint8Array, at: number): Box {
  const stated = numberAt(bytes, at, 4);
  const length = stated === 1 ? numberAt(bytes, at + 8, 8) : stated || bytes.length - at;
  const header = stated === 1 ? 16 : 8;
  const whole = partOf(bytes, at, length);
  return { type: textAt(whole, 4), whole, body: partOf(whole, header, length - header) };
}

/** Stops after the box of type `last`, since phones may append anything to a file. */
export function boxesIn(bytes: Uint8Array, last?: string) {
  const boxes: Box[] = [];
  for (let at = 0; at < bytes.length;) {
    const box = boxAt(bytes, at);
    boxes.push(box);
    if (box.type === last) break;
    at += box.whole.length;
  }
  return boxes;
}

export const bodyIn = (boxes: Box[], wanted: string) =>
  boxes.find(({ type }) => type === wanted)?.body;

export function neededIn(boxes: Box[], wanted: string) {
  const body = bodyIn(boxes, wanted);
  if (!body) throw damaged();
  return body;
}

/** Most boxes start with a version, and after the first their ids and counts are longer. */
export const idSizeIn = (body: Uint8Array) => (body[0] === 0 ? 2 : 4);

export const itemsIn = (iinf: Uint8Array) =>
  boxesIn(iinf.subarray(4 + idSizeIn(iinf))).map(({ whole, body }) => {
    const idSize = body[0] === 3 ? 4 : 2;
    return { id: numberAt(body, 4, idSize), type: textAt(body, 6 + idSize), whole };
  });

export const referencesIn = (iref: Uint8Array) =>
  boxesIn(iref.subarray(4)).map(({ type, body }) => {
    const { next } = cursorIn(body, 0);
    const id = () => next(idSizeIn(iref));
    return { type, from: id(), to: Array.from({ length: next(2) }, id) };
  });

/** Each item's properties, counted from 1. */
export function associationsIn(ipma: Uint8Array) {
  const { next, place } = cursorIn(ipma, 4);
  const size = numberAt(ipma, 3, 1) & 1 ? 2 : 1;
  return Array.from({ length: next(4) }, () => {
    const start = place();
    const id = next(idSizeIn(ipma));
    // The top bit says whether the property is essential.
    const indexes = Array.from({ length: next(1) }, () => next(size) % 2 ** (8 * size - 1));
    return { id, indexes, whole: ipma.subarray(start, place()) };
  });
}

/** Each item's data, which lies either in the file at large or inline, in the idat box. */
export function contentsIn(file: Uint8Array, iloc: Uint8Array, idat?: Uint8Array) {
  const spend = budgetFor(file);
  const { next } = cursorIn(iloc, 4);
  const version = numberAt(iloc, 0, 1);
  const idSize = version < 2 ? 2 : 4;
  const sizes = next(2);
  const [offsetSize, lengthSize, baseSize] = [sizes >> 12, (sizes >> 8) & 15, (sizes >> 4) & 15];
  return Array.from({ length: next(idSize) }, () => {
    const id = next(idSize);
    const source = [file, idat][version > 0 ? next(2) & 15 : 0];
    const isInAnotherFile = next(2) > 1;
    if (!source || isInAnotherFile) throw damaged();
    const base = next(baseSize);
    const pieces = Array.from({ length: next(2) }, () => {
      if (version > 0) next(sizes & 15);
      const at = base + next(offsetSize);
      const piece = partOf(source, at, next(lengthSize) || source.length - at);
      spend(piece.length);
      return piece;
    });
    return { id, isInline: source === idat, pieces };
  });
}
export type Content = ReturnType<typeof contentsIn>[number];
