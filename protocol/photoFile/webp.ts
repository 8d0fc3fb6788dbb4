import { type Anatomy, joined, numberAt, numberBytes, partOf, textAt, textBytes } from './anatomy';
import { bareExif } from './exif';

const KEPT = ['VP8 ', 'VP8L', 'ALPH', 'ICCP', 'ANIM', 'ANMF'];
const [HAS_EXIF, HAS_XMP] = [8, 4];

const chunkOf = (name: string, body: Uint8Array) =>
  joined([
    textBytes(name),
    numberBytes(body.length, 4, true),
    body,
    new Uint8Array(body.length % 2),
  ]);

export function dissectWebp(file: Uint8Array): Anatomy {
  const riff = partOf(file, 8, numberAt(file, 4, 4, true));
  const chunks: { name: string; body: Uint8Array }[] = [];
  for (let at = 4; at + 8 <= riff.length;) {
    const body = partOf(riff, at + 8, numberAt(riff, at + 4, 4, true));
    chunks.push({ name: textAt(riff, at), body });
    at += 8 + body.length + (body.length % 2);
  }
  const bodyOf = (wanted: string) => chunks.find(({ name }) => name === wanted)?.body;
  const exif = bodyOf('EXIF');

  return {
    unheededExif: exif,
    icc: bodyOf('ICCP'),
    bare({ withExif } = { withExif: true }) {
      const kept = chunks.flatMap(({ name, body }) => {
        if (body === exif && withExif) return [chunkOf(name, bareExif(body))];
        if (name !== 'VP8X') return KEPT.includes(name) ? [chunkOf(name, body)] : [];
        const flags = numberAt(body, 0, 1) & ~(withExif ? HAS_XMP : HAS_XMP | HAS_EXIF);
        return [chunkOf(name, joined([Uint8Array.of(flags), body.subarray(1)]))];
      });
      return chunkOf('RIFF', joined([textBytes('WEBP'), ...kept]));
    },
  };
}
