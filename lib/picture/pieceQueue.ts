import { openPhoto } from '@/lib/device/photoPixels';

import { rectOf, type Rect } from './geometry';
import { drawnSize, type PhotoSource, type Piece, regionUnder } from './photoSource';
import type { PhotoItem } from './scene';
import { blurredCopy } from './smallCopy';

/** Pieces that are prepared, off this thread, while an earlier one is being drawn. */
const LOOK_AHEAD = 3;

/** The part of a photo that shows in one window. */
export interface Cut {
  item: PhotoItem;
  visible: Rect;
}

async function openItem(item: PhotoItem): Promise<PhotoSource> {
  const drawn = drawnSize(item);
  if (!item.isBlurred) return openPhoto(item.file, drawn);
  return {
    piece: async () => ({ image: await blurredCopy(item.file), covers: rectOf(drawn) }),
    close() {},
  };
}

/** Prepares cuts in order. Each photo is decoded once, shortly before its turn, and let go after. */
export function pieceQueue(cuts: Cut[]) {
  const sources = new Map<PhotoItem, Promise<PhotoSource>>();
  const waiting = [...cuts];
  const started = new Map<Cut, Promise<Piece>>();

  function start(cut: Cut) {
    const source = sources.get(cut.item) ?? openItem(cut.item);
    const piece = source.then((opened) => opened.piece(regionUnder(cut.visible, cut.item)));
    sources.set(cut.item, source);
    started.set(cut, piece);
    // A failure is reported when that piece's turn comes.
    void Promise.allSettled([piece]);
    return piece;
  }

  async function close(item: PhotoItem) {
    const source = sources.get(item);
    sources.delete(item);
    await Promise.allSettled([source?.then((opened) => opened.close())]);
  }

  return {
    /** The caller disposes of the image. */
    async take(cut: Cut) {
      waiting.splice(0, LOOK_AHEAD + 1 - started.size).forEach(start);
      const piece = await (started.get(cut) ?? start(cut));
      started.delete(cut);
      if (cuts.findLast(({ item }) => item === cut.item) === cut) await close(cut.item);
      return piece;
    },
    async close() {
      const unused = [...started.values()];
      await Promise.allSettled(unused.map(async (piece) => (await piece).image.dispose()));
      await Promise.all([...sources.keys()].map(close));
    },
  };
}
