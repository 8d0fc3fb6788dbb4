import { type Anatomy, joined, numberAt, partOf, textAt } from './anatomy';

const [EXTENSION, FRAME, END] = [0x21, 0x2c, 0x3b];
const FRAME_CONTROL = 0xf9;
/** Looping, and a colour profile. */
const KEPT_APPLICATIONS = ['NETSCAPE', 'ICCRGBG1'];

export function dissectGif(file: Uint8Array): Anatomy {
  const byteAt = (at: number) => numberAt(file, at, 1);
  const paletteLength = (flags: number) => (flags & 0x80 ? 6 << (flags & 7) : 0);
  let at = 13 + paletteLength(byteAt(10));
  const kept = [partOf(file, 0, at)];

  while (byteAt(at) !== END) {
    const start = at++;
    const isFrame = file[start] === FRAME;
    // Decoders pass over stray bytes between blocks.
    if (!isFrame && file[start] !== EXTENSION) continue;
    at += isFrame ? 10 + paletteLength(byteAt(start + 9)) : 1;
    while (byteAt(at) > 0) at += 1 + byteAt(at);
    const block = file.subarray(start, ++at);
    if (isFrame || block[1] === FRAME_CONTROL || KEPT_APPLICATIONS.includes(textAt(block, 3, 8))) {
      kept.push(block);
    }
  }
  return { bare: () => joined([...kept, Uint8Array.of(END)]) };
}
