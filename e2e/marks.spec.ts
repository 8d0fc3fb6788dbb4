import sharp from 'sharp';

import { transparentPng } from '../testing/photoFiles';
import { patternPicture } from '../testing/pictures';
import { plainPhoto, sampleSpreads, seamErrorOf } from '../testing/scenes';
import { openPainter, paintedIn } from './support/painter';
import { expect, test } from './support/test';

test('joined windows are the scene drawn whole to within a level, whatever its marks', async ({
  page,
}) => {
  const pictures = [
    sharp(await transparentPng()),
    patternPicture(150, 100),
    patternPicture(61, 47),
  ];
  const [clear, ...photos] = await openPainter(page, pictures);
  for (const spread of sampleSpreads(photos, 30)) {
    const error = seamErrorOf(spread.windows, await paintedIn(page, spread));
    expect(error, JSON.stringify(spread.scene.marks)).toBeLessThanOrEqual(1);
  }

  const box = { x: 0, y: 0, width: 30, height: 40 };
  const marks = [plainPhoto(clear, box, { mask: 'ellipse', straighten: 5 })];
  const windows = [0, 15].map((at) => ({ x: at, y: at, width: 1, height: 1 }));
  const pixels = await paintedIn(page, {
    scene: { ...box, background: '#000000', marks },
    windows,
  });
  expect(pixels.map((pixel) => pixel.toString('hex'))).toEqual(['000000ff', 'ffffffff']);
});
