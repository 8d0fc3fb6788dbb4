// Decoders show an incomplete file with a grey or blank foot, and report nothing.
import type { Bytes } from '@/lib/device/fileStore';

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

const textAt = (bytes: Bytes, at: number) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** Segments are skipped first, since an embedded preview has an end marker of its own. */
function isJpegWhole(bytes: Bytes, view: DataView) {
  let at = 2;
  while ((at = bytes.indexOf(0xff, at)) >= 0 && at + 4 <= bytes.length) {
    if (bytes[at + 1] === START_OF_SCAN) break;
    at += bytes[at + 1] === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  while (at >= 0 && bytes[at + 1] !== END_OF_IMAGE) at = bytes.indexOf(0xff, at + 1);
  return at >= 0;
}

function isPngWhole(bytes: Bytes, view: DataView) {
  for (let at = 8; at + 8 <= bytes.length; at += 12 + view.getUint32(at)) {
    if (textAt(bytes, at + 4) === 'IEND') return true;
  }
  return false;
}

/** HEIC and AVIF keep their pixels in a box that states its length. Phones may append anything. */
function isBoxedWhole(bytes: Bytes, view: DataView) {
  for (let at = 0; at + 16 <= bytes.length;) {
    const stated = view.getUint32(at);
    const length = stated === 1 ? view.getUint32(at + 12) : stated || bytes.length - at;
    if (textAt(bytes, at + 4) === 'mdat') return at + length <= bytes.length;
    at += Math.max(length, 8);
  }
  return false;
}

export function isCutOff(bytes: Bytes) {
  if (bytes.length < 8) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getUint16(0) === 0xffd8) return !isJpegWhole(bytes, view);
  if (textAt(bytes, 0) === '\x89PNG') return !isPngWhole(bytes, view);
  if (textAt(bytes, 0) === 'RIFF') return view.getUint32(4, true) + 8 > bytes.length;
  if (textAt(bytes, 0) === 'GIF8') return bytes.findLast((byte) => byte !== 0) !== 0x3b;
  return textAt(bytes, 4) === 'ftyp' && !isBoxedWhole(bytes, view);
}
