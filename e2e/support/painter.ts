import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { seedStorage } from './storage';

const SCRIPTS = '/_expo/static/js/web';

/** Stores the pictures and starts the built painter's worker, as `window.painter`, with no app. */
export async function openPainter(page, pictures) {
  const encoded = await Promise.all(
    pictures.map((picture) => picture.png().toBuffer({ resolveWithObject: true })),
  );
  const media = encoded.map(({ data, info: { width, height } }) => ({
    sha256: createHash('sha256').update(data).digest('hex'),
    format: 'png',
    width,
    height,
  }));
  const files = encoded.map(({ data }, index) => [`media/${media[index].sha256}.png`, data]);
  await seedStorage(page, [], files);
  const script = readdirSync(`dist/web${SCRIPTS}`).find((name) => /^painter.*\.js$/.test(name));
  await page.evaluate(readFileSync('node_modules/comlink/dist/umd/comlink.js', 'utf8'));
  await page.evaluate(async (address) => {
    window.painter = window.Comlink.wrap(new Worker(address));
    await window.painter.loadSkia();
  }, `${SCRIPTS}/${script}`);
  return media;
}

/** The bytes of each window of a spread. */
export async function paintedIn(page, spread, output = 'rgba') {
  const pictures = await page.evaluate(
    async (order) => {
      const taken = [];
      const listener = { carryOn: () => true, take: (bytes) => taken.push(bytes.toBase64()) };
      await window.painter.paintSpread(...order, window.Comlink.proxy(listener));
      return taken;
    },
    [spread, output],
  );
  return pictures.map((picture) => Buffer.from(picture, 'base64'));
}
