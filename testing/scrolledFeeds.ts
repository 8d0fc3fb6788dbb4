// A seeded profile, and the screenshots that someone takes while scrolling down it.
import { range, sortBy } from 'es-toolkit';
import sharp from 'sharp';

import { readingSizeOf } from '@/lib/screenshots/readShot';

import { BIO_HEIGHT, drawnPhoto, drawShot, SCREENS, seeded } from './profileShots';

/** As the app reads a picture. With `jpeg`, a messenger has shrunk and compressed it first. */
export async function readingPixels(picture, jpeg) {
  const sent = jpeg
    ? picture.resize(jpeg.width).jpeg({ quality: jpeg.quality })
    : picture.png({ compressionLevel: 0 });
  const file = await sent.toBuffer();
  const size = readingSizeOf(await sharp(file).metadata());
  const scaled = sharp(file).resize({ ...size, fit: 'fill' });
  return { ...size, rgba: await scaled.ensureAlpha().raw().toBuffer() };
}

export async function scrolledFeed(seed, photoOf = drawnPhoto) {
  const random = seeded(seed);
  const oneOf = (values) => values[Math.floor(random() * values.length)];
  const name = Object.keys(SCREENS)[seed % 4];
  const isApp = SCREENS[name].head > 0;
  const screen = {
    ...SCREENS[name],
    ...(isApp && { width: oneOf([360, 375, 393, 412, 440]), scale: oneOf([2, 2.625, 3]) }),
    ...(name === 'desktop' && { columns: oneOf([3, 4, 5]) }),
    foot: isApp ? oneOf(['tabs', 'gestures', 'buttons', 'floating']) : undefined,
    isDark: random() < 0.5,
  };
  const jpeg = isApp && random() < 0.4 ? { width: oneOf([480, 590, 720]), quality: 70 } : undefined;

  const pins = oneOf([0, 1, 2, 3]);
  const pictures = range(16 + Math.floor(random() * 9));
  // One picture was posted twice.
  pictures[12] = oneOf([4, 9, 11]);
  const posts = await Promise.all(
    pictures.map(async (picture, index) => ({
      picture,
      photo: await photoOf(seed * 100 + picture),
      badge: index < pins ? 'pin' : oneOf([undefined, undefined, 'carousel', 'reel', 'olderReel']),
    })),
  );

  // Each shot shares a row or more with the last, and the bars hide part of the rows at its ends.
  const row = (screen.width - screen.left - screen.right) / screen.columns / screen.aspect;
  const inView = screen.height - screen.head - 150;
  const end = BIO_HEIGHT + Math.ceil(posts.length / screen.columns) * row - inView;
  const scrolls = [0];
  while (scrolls.at(-1) < end) {
    const step = (inView - row * 1.1) * (0.6 + random() * 0.4);
    scrolls.push(Math.min(end, scrolls.at(-1) + step));
  }
  const picked = sortBy(
    [...scrolls, oneOf(scrolls)].map((scroll) => ({ scroll, turn: random() })),
    ['turn'],
  );
  const shots = await Promise.all(
    picked.map(async ({ scroll }) => {
      const shot = await drawShot(posts, screen, Math.round(scroll));
      return { ...shot, scroll, pixels: await readingPixels(shot.picture, jpeg) };
    }),
  );
  return { posts, shots, screen, jpeg, name };
}
