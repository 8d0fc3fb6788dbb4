import { rectOf, type Rect } from '@/lib/canvas/geometry';
import type { PhotoMark } from '@/lib/canvas/scene';
import { LOOK_AHEAD, openPhoto } from '@/lib/photo/photoPixels';
import { drawnSize, type PhotoSource, type Patch } from '@/lib/photo/photoSource';

import { adjustedPatch } from './adjustedPatch';
import { blurredCopy } from './smallCopy';

/** The part of a photo that shows in one window. */
export interface Cut {
  mark: PhotoMark;
  /** Of the unturned photo, at its drawn size. */
  region: Rect;
}

async function openMark(mark: PhotoMark): Promise<PhotoSource> {
  const drawn = drawnSize(mark);
  if (!mark.isBlurred) return openPhoto(mark.file, drawn);
  return {
    patch: async () => ({ image: await blurredCopy(mark.file), covers: rectOf(drawn) }),
    close() {},
  };
}

/** Prepares cuts in order. Each photo is decoded once, shortly before its turn, and let go after. */
export function patchQueue(cuts: Cut[]) {
  const sources = new Map<PhotoMark, Promise<PhotoSource>>();
  const waiting = [...cuts];
  const started = new Map<Cut, Promise<Patch>>();

  function start(cut: Cut) {
    const source = sources.get(cut.mark) ?? openMark(cut.mark);
    const patch = source.then(async (opened) =>
      adjustedPatch(await opened.patch(cut.region), cut.mark),
    );
    sources.set(cut.mark, source);
    started.set(cut, patch);
    // A failure is reported when that patch's turn comes.
    void Promise.allSettled([patch]);
    return patch;
  }

  async function close(mark: PhotoMark) {
    const source = sources.get(mark);
    sources.delete(mark);
    await Promise.allSettled([source?.then((opened) => opened.close())]);
  }

  return {
    /** The caller disposes of the image. */
    async take(cut: Cut): Promise<Patch> {
      waiting.splice(0, LOOK_AHEAD + 1 - started.size).forEach(start);
      const patch = await (started.get(cut) ?? start(cut));
      started.delete(cut);
      if (cuts.findLast(({ mark }) => mark === cut.mark) === cut) await close(cut.mark);
      return { ...patch, needed: cut.region };
    },
    async close() {
      const unused = [...started.values()];
      await Promise.allSettled(unused.map(async (patch) => (await patch).image.dispose()));
      await Promise.all([...sources.keys()].map(close));
    },
  };
}
