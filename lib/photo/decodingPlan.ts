// How a phone decodes a photo as sharply as it can without running out of memory.
import { range, sumBy } from 'es-toolkit';

import { IMPORT_LONG_EDGE } from '@/constants/limits';
import { longEdgeOf, shrunkBy, type Size } from '@/lib/canvas/geometry';

import type { EncodedPhoto } from './codec';
import { type DecoderTraits, traitsOf } from './decoderTraits';

/** With the slides that are being drawn and stored, this makes 400 MB. */
export const MEMORY_BUDGET = 375e6;
/** Skia's copies of what it is handed, when a photo is kept at the size that is wanted. */
const HANDOVER_BYTES = 40e6;
const SHRINK_STEP = 0.95;

export interface Decoding {
  photo: EncodedPhoto;
  /** The long edge. */
  wanted: number;
  os: string;
  /** How many times the file itself is in memory meanwhile. */
  fileCopies: number;
  /** It is turned after decoding, which copies it. */
  needsTurning: boolean;
}

/** Long edges: the one to ask the decoder for, and the one to shrink its picture to. */
interface Way {
  decoded: number;
  kept: number;
}

/** Android's scaling is bilinear, which uses every pixel only while a step at most halves. */
export const stepsDown = (from: number, to: number) =>
  range(Math.ceil(Math.log2(from / to)))
    .map((step) => 2 ** step)
    .reverse();

/** The best first. The last may leave the photo up to twice as large as was asked. */
function waysTo(edge: number, whole: number, { shrinks }: DecoderTraits): Way[] {
  if (shrinks === 'never') return [{ decoded: whole, kept: edge }];
  const halvings = range(Math.floor(Math.log2(whole / edge)) + 1).map((times) => whole >> times);
  const nearest = Math.min(...halvings);
  const exact = (shrinks === 'filtering' ? [edge] : halvings).map((decoded) => ({
    decoded,
    kept: edge,
  }));
  return [...exact, { decoded: nearest, kept: nearest }];
}

/** Glide halves a photo while both of its sides allow, and scales that into a second bitmap. */
function halvedByGlide(photo: Size, edge: number) {
  const { width, height } = shrunkBy(photo, edge / longEdgeOf(photo));
  const halvings = Math.floor(Math.log2(Math.min(photo.width / width, photo.height / height)));
  return Math.ceil(longEdgeOf(photo) / 2 ** halvings);
}

function costOf({ decoded, kept }: Way, decoding: Decoding, traits: DecoderTraits) {
  const { photo, wanted, os, fileCopies, needsTurning } = decoding;
  const [whole, pixels] = [longEdgeOf(photo), photo.width * photo.height];
  const bitmap = (edge: number) => pixels * (edge / whole) ** 2 * traits.pixelBytes;
  // The header tells only a JPEG's orientation. A PNG's and a WebP's are ours to apply.
  const maybeSideways =
    (photo.orientation ?? 1) > 1 || ['heic', 'avif', 'tiff'].includes(photo.type);

  function spareBitmap() {
    if (os === 'android') {
      const halved = halvedByGlide(photo, decoded);
      return halved > decoded || maybeSideways ? bitmap(halved) : 0;
    }
    // iOS is allowed one working copy. It sets a whole photo upright in wide colour, at twice the bytes.
    return bitmap(decoded) * (decoded < whole ? 1 : maybeSideways ? 2 : 0);
  }

  const inDecoder = pixels * traits.workingBytes + spareBitmap();
  const shrinking = sumBy(stepsDown(decoded, kept), (times) => bitmap(kept * times));
  const handover = HANDOVER_BYTES * Math.max(1, kept / wanted) ** 2;
  const peak = Math.max(
    bitmap(decoded) + Math.max(inDecoder, shrinking),
    bitmap(kept) + Math.max(handover, needsTurning ? 2 * bitmap(kept) : 0),
  );
  return { peakBytes: peak + fileCopies * photo.bytes.length, keptBytes: bitmap(kept) };
}

/** Undefined if not even an import's size fits the budget. */
export function planDecoding(decoding: Decoding) {
  const traits = traitsOf(decoding.photo, decoding.os);
  const whole = longEdgeOf(decoding.photo);
  const edges = [Math.min(decoding.wanted, whole)];
  for (let edge = Math.min(...edges); edge > IMPORT_LONG_EDGE; edges.push(edge)) {
    edge = Math.max(IMPORT_LONG_EDGE, Math.floor(edge * SHRINK_STEP));
  }
  return edges
    .flatMap((edge) => waysTo(edge, whole, traits))
    .map((way) => ({ ...way, ...costOf(way, decoding, traits) }))
    .find(({ peakBytes }) => peakBytes <= MEMORY_BUDGET);
}
