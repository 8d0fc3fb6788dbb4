import { expose } from 'comlink';

import { paintSheet } from '@/lib/picture/paintSheet';
import { measureBlock } from '@/lib/picture/text';

import { loadSkia } from '../skia.web';
import { servePreview } from './servePreview';

const painterWorker = { loadSkia, paintSheet, measureBlock, servePreview };

export type PainterWorker = typeof painterWorker;

expose(painterWorker);
