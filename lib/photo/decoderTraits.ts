// What a file's format makes a phone's decoder hold in memory.
import { textAt } from '@/protocol/photoFile/anatomy';

import type { EncodedPhoto } from './codec';

const JPEG_FRAMES = [0xc0, 0xc1, 0xc2];
const PROGRESSIVE = 0xc2;
const PNG_DEPTH_AT = 24;
const PNG_INTERLACE_AT = 28;

export interface DecoderTraits {
  /** Bytes for each decoded pixel. */
  pixelBytes: number;
  /** Bytes for each pixel of the whole photo, however small it is decoded. */
  workingBytes: number;
  /** A decoder that skips pixels turns fine patterns into moiré. */
  shrinks: 'filtering' | 'skipping' | 'never';
}

/** A progressive JPEG keeps two bytes for every sample until its last scan. */
function coefficientBytesOf(jpeg: Uint8Array) {
  const byte = (at: number) => jpeg[at] ?? 0;
  let at = 2;
  while (byte(at) === 0xff && !JPEG_FRAMES.includes(byte(at + 1))) {
    at += byte(at + 1) === 0xff ? 1 : 2 + byte(at + 2) * 256 + byte(at + 3);
  }
  if (byte(at + 1) !== PROGRESSIVE) return 0;
  const lumaSampling = byte(at + 11);
  return 2 + 4 / Math.max(1, (lumaSampling >> 4) * (lumaSampling & 15));
}

export function traitsOf({ type, animated, bytes }: EncodedPhoto, os: string): DecoderTraits {
  const isAndroid = os === 'android';
  const plain = {
    pixelBytes: 4,
    workingBytes: 0,
    shrinks: isAndroid ? 'skipping' : 'filtering',
  } as const;
  if (animated || type === 'gif') return { ...plain, workingBytes: 5, shrinks: 'never' };
  switch (type) {
    case 'jpg':
      return { ...plain, workingBytes: coefficientBytesOf(bytes), shrinks: 'filtering' };
    case 'webp':
      // Only the simple, lossy kind is decoded a row at a time.
      return { ...plain, workingBytes: textAt(bytes, 12) === 'VP8 ' ? 0 : 4, shrinks: 'filtering' };
    case 'png': {
      const pixelBytes = bytes[PNG_DEPTH_AT] === 16 ? 8 : 4;
      return { ...plain, pixelBytes, workingBytes: bytes[PNG_INTERLACE_AT] ? pixelBytes : 0 };
    }
    case 'heic':
      return { ...plain, workingBytes: isAndroid ? 4 : 0 };
    case 'avif':
      // Glide decodes it whole, and to half floats if it has more than eight bits.
      return { pixelBytes: 8, workingBytes: 3, shrinks: isAndroid ? 'never' : 'filtering' };
    default:
      return plain;
  }
}
