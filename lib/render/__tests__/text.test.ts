import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { differenceOf } from '@/testing/painting';
import { flatPicture, pixelsOf } from '@/testing/pictures';

import { FACES } from '../faces';
import { withReadableText } from '../readableText';
import { renderScene } from '../render';
import { measureBlock } from '../text';
import { cropped, frameOf, textAt } from '@/testing/compositions';
import { textMark } from '@/lib/canvas/sceneOf';
import { boundsOf, exported, stored } from './fixtures';

const FILES = {
  sans: (bold) => `pretendard/dist/public/static/Pretendard-${bold ? 'Bold' : 'Regular'}.otf`,
  serif: (bold) => notoFile('noto-serif', 'NotoSerif', bold),
  mono: (bold) => notoFile('noto-sans-mono', 'NotoSansMono', bold),
};

function notoFile(folder, name, bold) {
  const weight = bold ? '700Bold' : '400Regular';
  return `@expo-google-fonts/${folder}/${weight}/${name}_${weight}.ttf`;
}

const STRIP = { width: 1080, height: 400 };
const layerOf = (text, fields) => textAt(text, { y: 200, ...fields });
const isInk = (red) => red < 128;

const drawn = async (text, fields) =>
  pixelsOf(
    await renderScene(
      { ...STRIP, background: '#ffffff', marks: [textMark(layerOf(text, fields), STRIP)] },
      'png',
    ),
  );

/** The same words straight from a font file, without the painter. */
function reference(file, text, { isThickened = false } = {}) {
  const bytes = readFileSync(`node_modules/${file}`);
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes)), 120);
  font.setEmbolden(isThickened);
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  font.ref.setHinting(CanvasKit.FontHinting.None);
  const surface = Skia.Surface.Make(1080, 300);
  surface.getCanvas().clear(Skia.Color('white'));
  surface.getCanvas().drawText(text, 50, 200, Skia.Paint(), font);
  return pixelsOf(surface.makeImageSnapshot().encodeToBytes());
}

/** The share of ink that two pictures don't have in common, once laid over each other. */
function mismatchOf(a, b) {
  const [first, second] = [a, b].map((pixels) => boundsOf(pixels, isInk));
  let differing = 0;
  for (let y = 0; y < first.height + 9; y++) {
    for (let x = 0; x < first.width + 9; x++) {
      const [here, there] = [a.at(first.x + x, first.y + y), b.at(second.x + x, second.y + y)];
      differing += Math.abs(here[0] - there[0]) / 255;
    }
  }
  return differing / first.count;
}

test.each(['serif', 'sans', 'mono'])('check 6: bold text, in %s', async (font) => {
  const text = 'mini gala';
  const white = await stored(flatPicture('white', 880, 880));
  const [bold, regular] = await Promise.all(
    [true, false].map((bold) =>
      exported(
        frameOf(cropped(white), {}, { texts: [layerOf(text, { font, bold, sizePt: 120 })] }),
      ),
    ),
  );
  const [boldFile, regularFile] = [true, false].map(FILES[font]);
  const faked = await reference(regularFile, text, { isThickened: true });

  expect(boundsOf(bold, isInk).count).toBeGreaterThan(boundsOf(regular, isInk).count * 1.25);
  expect(mismatchOf(bold, await reference(boldFile, text))).toBeLessThan(0.12);
  expect(mismatchOf(regular, await reference(regularFile, text))).toBeLessThan(0.12);
  expect(mismatchOf(bold, faked)).toBeGreaterThan(0.2);
});

test('lines wrap inside the margins, and the measured block holds the ink in any alignment', async () => {
  const text = 'A long evening on the river, with the last of the light\nLisboa';
  const lastLineStarts = [];
  for (const align of ['left', 'center', 'right']) {
    const block = await measureBlock(textMark(layerOf(text, { align }), STRIP));
    const pixels = await drawn(text, { align });
    const ink = boundsOf(pixels, isInk);
    expect(block.height).toBe(3 * 75);
    expect(block.width).toBeLessThanOrEqual(1080 - 2 * 54);
    expect(Math.abs(ink.x - block.x) + Math.abs(ink.width - block.width)).toBeLessThan(12);
    const lastLine = { ...pixels, data: pixels.data.subarray(250 * 1080 * 3) };
    lastLineStarts.push(boundsOf(lastLine, isInk).x);
  }
  expect(lastLineStarts[1] - lastLineStarts[0]).toBeGreaterThan(300);
  expect(lastLineStarts[2] - lastLineStarts[1]).toBeGreaterThan(300);
});

test('accents, Cyrillic and Korean have their own letters in every family, however typed', async () => {
  for (const font of ['sans', 'serif', 'mono']) {
    for (const pair of ['éà', 'жя', '안녕']) {
      const [a, b] = await Promise.all([...pair].map((letter) => drawn(letter, { font })));
      expect(differenceOf(a.data, b.data).largest).toBe(255);
    }
  }
  const [composed, decomposed] = [
    await drawn('é 한\na'),
    await drawn('é 한\r\na'.normalize('NFD')),
  ];
  expect(differenceOf(composed.data, decomposed.data).largest).toBe(0);
});

test('blank lines at the ends, odd line breaks and control characters change nothing', async () => {
  const [clean, pasted] = [await drawn('a\nb\nc'), await drawn(' \na\uFFFC\u2028b\u0007\vc\n')];
  expect(differenceOf(clean.data, pasted.data).largest).toBe(0);
});

test.each(['display', 'hand'])('%s has a bold file of its own', async (font) => {
  const [bold, regular] = await Promise.all(
    [true, false].map(async (bold) => boundsOf(await drawn('mini gala', { font, bold }), isInk)),
  );
  expect(bold.count).toBeGreaterThan(regular.count * 1.2);
  expect(FACES[font].bold).toMatch(/700Bold/);
});

test('a line keeps its own direction under a right-to-left one', async () => {
  const [underArabic, underLatin] = await Promise.all(
    ['س', 'a'].map(async (name) =>
      (await drawn(`${name}\n18 posts`)).data.subarray(205 * 1080 * 3),
    ),
  );
  expect(differenceOf(underArabic, underLatin).largest).toBe(0);
});

test('new text is dark on a white photo and white on a dark one, whatever the frame’s colour', async () => {
  const inkOver = async (shade, color) => {
    const photo = cropped(await stored(flatPicture(shade, 200, 200)));
    const texts = [textAt('June', { color: '#808080', isAutoColor: true })];
    const { layers } = await withReadableText(frameOf(photo, {}, { texts, background: { color } }));
    return layers[1].color;
  };
  expect(await inkOver('#fff', '#141414')).toBe('#2b2b2b');
  expect(await inkOver('#123', '#ffffff')).toBe('#ffffff');
});
