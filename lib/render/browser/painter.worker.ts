import { expose } from 'comlink';

import { loadSkia } from '@/lib/device/skia.web';
import { keepDecoded } from '@/lib/photo/browser/decodedPhotos';

import { paintSpread } from '../paintSpread';
import { paintTile } from '../paintTile';
import { measureBlock } from '../text';
import { forgetTiles, pickPixels } from '../tilePatch';
import { servePreview } from './servePreview';

const painterWorker = {
  loadSkia,
  paintSpread,
  paintTile,
  pickPixels,
  forgetTiles,
  measureBlock,
  servePreview,
  keepDecoded,
};

export type PainterWorker = typeof painterWorker;

expose(painterWorker);
