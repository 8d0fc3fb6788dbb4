import { expose } from 'comlink';

import { paintSpread } from '../paintSpread';
import { measureBlock } from '../text';

import { loadSkia } from '@/lib/device/skia.web';
import { servePreview } from './servePreview';

const painterWorker = { loadSkia, paintSpread, measureBlock, servePreview };

export type PainterWorker = typeof painterWorker;

expose(painterWorker);
