// Scenes of any marks, crowded around the seams of a few small windows.
import fc from 'fast-check';

const SIDE = 48;
const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const fraction = (min, max) => whole(min * 100, max * 100).map((number) => number / 100);
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const color = whole(0, 0xffffff).map((number) => `#${number.toString(16).padStart(6, '0')}`);

export const plainPhoto = (file, rect, fields = {}) => ({
  kind: 'photo',
  file,
  rect,
  clip: rect,
  quarterTurns: 0,
  flipped: false,
  ...fields,
});

function marksFrom(left, files) {
  const place = (number) => ({ x: number(left - 20, left + 2 * SIDE), y: number(-20, SIDE) });
  const box = (number) =>
    fc.record({ ...place(number), width: number(12, 130), height: number(12, 90) });
  const point = fc.record(place(fraction));
  const degrees = fc.oneof(fraction(-30, 30), fraction(-180, 180), fc.constantFrom(0, 45, 90));
  const pose = {
    turn: maybe(fc.record({ degrees, about: point })),
    opacity: maybe(fraction(0.2, 1)),
  };
  const outline = { mask: maybe(fc.constantFrom('ellipse', 'arch')), radius: maybe(whole(0, 30)) };
  const photo = fc
    .record({
      ...pose,
      ...outline,
      file: fc.constantFrom(...files),
      rect: box(whole),
      cropped: whole(0, 8),
      quarterTurns: whole(0, 3),
      flipped: fc.boolean(),
      straighten: maybe(fraction(-45, 45)),
      isBlurred: whole(0, 7).map((number) => number === 0),
    })
    .map(({ file, rect, cropped, ...fields }) => {
      const clip = { ...rect, x: rect.x + cropped, width: rect.width - cropped };
      return plainPhoto(file, rect, { ...fields, clip });
    });
  const shape = fc.record({
    ...pose,
    ...outline,
    kind: fc.constantFrom('fill', 'fill', 'fill', 'corners'),
    rect: box(fraction),
    color,
    gradient: maybe(fc.record({ to: color, direction: fc.constantFrom('down', 'across') })),
    blur: maybe(fraction(0, 16)),
    stroke: maybe(fraction(0, 12)),
  });
  const text = fc
    .record({ ...pose, color, at: point, sizePt: fc.constantFrom(12, 37, 120, 300) })
    .map((fields) => ({ ...WORDS, ...fields }));
  return fc.array(fc.oneof(photo, photo, shape, shape, text), { minLength: 2, maxLength: 5 });
}

export const WORDS = {
  kind: 'text',
  text: 'Lisboa, agosto',
  font: 'serif',
  bold: false,
  sizePt: 30,
  color: '#000000',
  align: 'center',
  maxWidth: 900,
  anchor: { x: 0.5, y: 0.5 },
};

/**
 * Seeded. A spread's first window holds all the others, which lie three across and two down, at the
 * start of a strip or 20 slides along it.
 */
export function sampleSpreads(files, numRuns) {
  const spreads = fc.constantFrom(0, 21_456).chain((left) =>
    marksFrom(left, files).map((marks) => ({
      scene: { width: 21_600, height: 2 * SIDE, background: '#f4efe6', marks },
      windows: [
        { x: left, y: 0, width: 3 * SIDE, height: 2 * SIDE },
        ...[0, SIDE].flatMap((y) =>
          [0, 1, 2].map((column) => ({ x: left + column * SIDE, y, width: SIDE, height: SIDE })),
        ),
      ],
    })),
  );
  return fc.sample(spreads, { seed: 1080, numRuns });
}

/** The most that the RGBA pixels of any window differ from the same place in the first. */
export function seamErrorOf([all, ...windows], [uncut, ...pictures]) {
  let largest = 0;
  windows.forEach(({ x, y, width, height }, index) => {
    for (let at = 0; at < width * height * 4; at++) {
      const row = y - all.y + Math.floor(at / (width * 4));
      const there = (row * all.width + x - all.x) * 4 + (at % (width * 4));
      largest = Math.max(largest, Math.abs(pictures[index][at] - uncut[there]));
    }
  });
  return largest;
}
