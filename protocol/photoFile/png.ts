import { type Anatomy, joined, numberAt, numberBytes, partOf, textAt, textBytes } from './anatomy';
import { bareExif } from './exif';

const SIGNATURE_LENGTH = 8;
/** A capital first letter marks a chunk that decoders need. The others are colour and animation. */
const KEPT = /^[A-Z]|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|mDCV|cLLI|sBIT|acTL|fcTL|fdAT/;

function crcOf(bytes: Uint8Array) {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc >>> 0;
}

function exifChunk(exif: Uint8Array) {
  const named = joined([textBytes('eXIf'), exif]);
  return [numberBytes(exif.length, 4), named, numberBytes(crcOf(named), 4)];
}

export function dissectPng(file: Uint8Array): Anatomy {
  const chunks: { name: string; whole: Uint8Array }[] = [];
  for (let at = SIGNATURE_LENGTH; chunks.at(-1)?.name !== 'IEND';) {
    const whole = partOf(file, at, 12 + numberAt(file, at, 4));
    const name = textAt(whole, 4);
    if (KEPT.test(name) || name === 'eXIf') chunks.push({ name, whole });
    at += whole.length;
  }
  const bodyOf = (wanted: string) =>
    chunks.find(({ name }) => name === wanted)?.whole.subarray(8, -4);
  const [exif, codes] = [bodyOf('eXIf'), bodyOf('cICP')];
  const profile = bodyOf('iCCP');

  return {
    unheededExif: exif,
    // After its name and the method of compression.
    deflatedIcc: profile?.subarray(profile.indexOf(0) + 2),
    colorCodes: codes && { primaries: numberAt(codes, 0, 1), transfer: numberAt(codes, 1, 1) },
    bare({ withExif } = { withExif: true }) {
      const newExif = exif && withExif ? exifChunk(bareExif(exif)) : [];
      const kept = chunks.flatMap(({ name, whole }) => (name === 'eXIf' ? newExif : [whole]));
      return joined([file.subarray(0, SIGNATURE_LENGTH), ...kept]);
    },
  };
}
