// Draws the app's icon and splash mark: a grid with one tile lifted out of its place.
import path from 'node:path';

import sharp from 'sharp';

import { root } from './run.mjs';

const tile = (column, row, fill) =>
  `<rect x="${column * 200 - 290}" y="${row * 260 - 250}" width="180" height="240" rx="28" fill="${fill}"/>`;

const mark = [
  tile(0, 0, '#3E3C3C'),
  tile(1, 0, '#D8D4CB'),
  `<g transform="translate(22 -44) rotate(9 200 -130)">${tile(2, 0, '#FF9191')}</g>`,
  ...[0, 1, 2].map((column) => tile(column, 1, '#6198FF')),
  `<path clip-path="url(#row)" fill="#2466E8" d="M-290 210 -130 90 -10 180 110 70 290 200V250H-290Z"/>`,
  `<clipPath id="row">${[0, 1, 2].map((column) => tile(column, 1, '#000')).join('')}</clipPath>`,
].join('');

const save = (name, scale, background) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"><rect width="1024" height="1024" fill="${background}"/><g transform="translate(512 526) scale(${scale})">${mark}</g></svg>`,
    ),
  )
    .png()
    .toFile(path.join(root, 'assets', 'images', name));

await save('icon.png', 1.15, '#FFFCF5');
// Small enough to stay inside Android's round mask.
await save('mark.png', 0.72, 'none');
