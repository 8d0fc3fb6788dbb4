import { range } from 'es-toolkit';

import { type Rect, rectOf, type Size } from '@/lib/canvas/geometry';
import type { Mark, PhotoFile, Scene, TextMark } from '@/lib/canvas/scene';
import { sha256Of } from '@/lib/device/crypto';
import type { Bytes } from '@/lib/device/fileStore';
import { importPhoto, importWithOriginal, pickedFromBytes } from '@/lib/photo/importPhoto';
import { painter } from '@/lib/render/painter';
import { renderScene } from '@/lib/render/render';
import { releaseMedia } from '@/lib/storage/cleanUp';

import { withDisplayP3, withOrientation } from './cameraTags';

type Rgb = readonly number[];

/** What two rounds of JPEG may do to a flat colour. */
const JPEG_LEVELS = 5;

const onWhite = ({ width, height }: Size, marks: Mark[]): Scene => ({
  width,
  height,
  background: '#ffffff',
  marks,
});
const fill = (rect: Rect, rgb: Rgb): Mark => ({ kind: 'fill', rect, color: `rgb(${rgb.join()})` });
const isNear = (found: Rgb, wanted: Rgb) =>
  wanted.every((level, channel) => Math.abs(level - (found[channel] ?? NaN)) <= JPEG_LEVELS);

function sceneOfPhoto(file: PhotoFile) {
  const rect = { x: 0, y: 0, width: file.width, height: file.height };
  return onWhite(file, [
    { kind: 'photo', file, rect, clip: rect, quarterTurns: 0, flipped: false },
  ]);
}

/** In reading order. */
const quarterOf = ({ width, height }: Size, index: number): Rect => ({
  x: ((index % 2) * width) / 2,
  y: ((index >> 1) * height) / 2,
  width: width / 2,
  height: height / 2,
});

/** The size that a file imports at, and the colour in the middle of each quarter. */
async function importedQuarters(jpeg: Bytes) {
  const media = await importPhoto(pickedFromBytes('check.jpg', jpeg));
  const pixels = await renderScene(sceneOfPhoto(media), 'rgba').finally(() => releaseMedia(media));
  const colors = range(4).map((index) => {
    const { x, y, width, height } = quarterOf(media, index);
    const at = 4 * (Math.floor(y + height / 2) * media.width + Math.floor(x + width / 2));
    return [...pixels.subarray(at, at + 3)];
  });
  return { width: media.width, colors };
}

const SMALL = { width: 192, height: 128 };
const QUARTERS = Object.entries({
  R: [200, 40, 40],
  G: [40, 200, 40],
  B: [40, 40, 200],
  Y: [200, 200, 40],
});
/** Where those quarters belong under EXIF orientations 1 to 8. The last four lie on their side. */
const UPRIGHT = ['RGBY', 'GRYB', 'YBGR', 'BYRG', 'RBGY', 'BRYG', 'YGBR', 'GYRB'];

export async function checkOrientation() {
  const marks = QUARTERS.map(([, rgb], index) => fill(quarterOf(SMALL, index), rgb));
  const jpeg = await renderScene(onWhite(SMALL, marks), 'jpg');
  for (const [index, order] of UPRIGHT.entries()) {
    const { width, colors } = await importedQuarters(withOrientation(jpeg, index + 1));
    const letters = colors.map(
      (color) => QUARTERS.find(([, rgb]) => isNear(color, rgb))?.[0] ?? '?',
    );
    const found = `${letters.join('')}, ${width} px wide`;
    const wanted = `${order}, ${index < 4 ? SMALL.width : SMALL.height} px wide`;
    if (found !== wanted) throw new Error(`Orientation ${index + 1} gave ${found}, not ${wanted}.`);
  }
  return 'All eight import upright.';
}

const ORANGE = { inP3: [200, 100, 50], inSrgb: [215, 93, 31] };

export async function checkDisplayP3() {
  const jpeg = await renderScene(onWhite(SMALL, [fill(rectOf(SMALL), ORANGE.inP3)]), 'jpg');
  const { colors } = await importedQuarters(withDisplayP3(jpeg));
  const found = `${ORANGE.inP3} became ${colors[0]}, where ${ORANGE.inSrgb} is exact.`;
  if (!colors.every((color) => isNear(color, ORANGE.inSrgb))) throw new Error(found);
  return found;
}

const PANORAMA = { width: 3240, height: 1350 };
const SLIDES = range(3).map((index) => ({ x: index * 1080, y: 0, width: 1080, height: 1350 }));

async function slideHashes(scene: Scene) {
  const hashes: string[] = [];
  await painter.paintSpread({ scene, windows: SLIDES }, 'rgba', {
    carryOn: () => true,
    take: async (pixels) => void hashes.push(await sha256Of(pixels)),
  });
  return hashes;
}

export async function checkSeams() {
  // Hard edges both ways, which a shift or a filter of any size would change.
  const colorAt = (place: number) => [37, 101, 173].map((step) => (place * step) % 251);
  const plaid = onWhite(PANORAMA, [
    ...range(0, PANORAMA.width, 47).map((x) =>
      fill({ ...PANORAMA, x, y: 0, width: 47 }, colorAt(x)),
    ),
    ...range(0, PANORAMA.height, 97).map((y) =>
      fill({ ...PANORAMA, x: 0, y, height: 1 }, colorAt(y)),
    ),
  ]);
  const wanted = await slideHashes(plaid);
  if (new Set(wanted).size < SLIDES.length) throw new Error('The painter drew blank slides.');

  const imported = await importWithOriginal(
    pickedFromBytes('check.png', await renderScene(plaid, 'png')),
  );
  const found = await slideHashes(sceneOfPhoto(imported.original)).finally(() =>
    releaseMedia(imported),
  );
  const wrong = wanted.findIndex((hash, index) => hash !== found[index]);
  if (wrong >= 0) throw new Error(`Slide ${wrong + 1} differs from its part of the panorama.`);
  return 'Three 1080×1350 slides equal their panorama in every pixel.';
}

const LINE = { width: 800, height: 80 };

async function inkOf(font: TextMark['font'], bold: boolean) {
  const corner = { x: 0, y: 0 };
  const mark: TextMark = {
    kind: 'text',
    text: 'minimal gallery wall',
    font,
    bold,
    sizePt: 60,
    color: '#000000',
    align: 'left',
    maxWidth: LINE.width,
    at: corner,
    anchor: corner,
  };
  const pixels = await renderScene(onWhite(LINE, [mark]), 'rgba');
  const ink = { area: 0, width: 0 };
  for (let at = 0; at < pixels.length / 4; at++) {
    if ((pixels[at * 4] ?? 255) > 127) continue;
    ink.area++;
    ink.width = Math.max(ink.width, at % LINE.width);
  }
  return ink;
}

export async function checkBold() {
  const gains = [];
  for (const font of ['sans', 'serif', 'mono'] as const) {
    const [regular, bold] = [await inkOf(font, false), await inkOf(font, true)];
    const gain = bold.area / regular.area - 1;
    if (!(gain > 0.15)) throw new Error(`Bold ${font} is no heavier than regular.`);
    // A faked bold keeps the regular's spacing, as a true one does only in Mono.
    if (font !== 'mono' && bold.width < regular.width * 1.02) {
      throw new Error(`Bold ${font} is a thickened regular.`);
    }
    gains.push(`${font} ${Math.round(gain * 100)}%`);
  }
  return `It adds ink: ${gains.join(', ')}.`;
}
