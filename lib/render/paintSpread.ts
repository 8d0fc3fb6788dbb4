// The export: each window of a spread at full quality, one surface at a time.
import type { SkImage } from '@shopify/react-native-skia';

import type { Media } from '@/lib/canvas/composition';
import type { Rect } from '@/lib/canvas/geometry';
import type { Scene, Spread, TextMark } from '@/lib/canvas/scene';
import type { Bytes } from '@/lib/device/fileStore';
import { Skia } from '@/lib/device/skia';
import { drawOn } from '@/lib/device/skiaThread';
import { LOOK_AHEAD } from '@/lib/photo/photoPixels';
import { encodeImage } from '@/lib/photo/pictureEncoder';
import { rgbaOf } from '@/lib/photo/rgba';

import { inkBoxOf, paintColor, paintPhoto, paintWords } from './paint';
import { type Cut, patchQueue } from './patchQueue';
import { type Page, paintPage, placeMark } from './placeMark';
import { boxOf, regionShown } from './reach';
import { layOutText } from './text';
import { undrawableIn } from './typefaces';

/** Slides that may still be on their way to a file while the next is drawn. */
const MOST_UNSAVED = LOOK_AHEAD + 2;

export type Output = Media['format'] | 'rgba';

export interface SpreadListener {
  /** Called between steps with the share that is done. Answering false stops the work. */
  carryOn(fraction: number): boolean | Promise<boolean>;
  /** Called in the windows' order, one at a time. */
  take(bytes: Bytes, window: Rect): Promise<void>;
}

const cutsIn = ({ marks }: Scene, window: Rect): Cut[] =>
  marks
    .filter((mark) => mark.kind === 'photo')
    .flatMap((mark) => {
      const region = regionShown(mark, window);
      return region ? { mark, region } : [];
    });

async function placeText(page: Page, mark: TextMark) {
  const paragraph = await layOutText(mark);
  try {
    const [undrawable] = undrawableIn(paragraph);
    if (undrawable) {
      throw new Error(
        `A browser has no font for “${undrawable}”. Take it out, or use the phone app.`,
      );
    }
    const box = inkBoxOf(mark, paragraph);
    await placeMark(page, mark, box, (canvas) => paintWords(canvas, mark, paragraph));
  } finally {
    paragraph.dispose();
  }
}

/** Uses up the image. */
async function bytesFrom(image: SkImage, output: Output) {
  try {
    return output === 'rgba' ? rgbaOf(image) : await encodeImage(image, output);
  } finally {
    image.dispose();
  }
}

export async function paintSpread({ scene, windows }: Spread, output: Output, to: SpreadListener) {
  const slides = windows.map((window) => ({ window, cuts: cutsIn(scene, window) }));
  const queue = patchQueue(slides.flatMap(({ cuts }) => cuts));
  const saves: Promise<void>[] = [];
  let isWanted = true;

  async function report(share: number) {
    isWanted = await to.carryOn((saves.length + share) / windows.length);
  }

  async function paintWindow(page: Page, cuts: Cut[]) {
    await report(0);
    await drawOn(page.canvas, (canvas) => canvas.clear(Skia.Color(scene.background)));
    for (const mark of scene.marks) {
      if (!isWanted) return;
      if (mark.kind === 'photo') {
        const cut = cuts.find((each) => each.mark === mark);
        if (!cut) continue;
        const patch = await queue.take(cut);
        const placing = placeMark(page, mark, boxOf(mark), (on) => paintPhoto(on, mark, patch));
        await placing.finally(() => patch.image.dispose());
        await report((cuts.indexOf(cut) + 1) / (cuts.length + 1));
      } else if (mark.kind === 'text') {
        await placeText(page, mark);
      } else {
        await placeMark(page, mark, boxOf(mark), (on) => paintColor(on, mark));
      }
    }
  }

  /** Encoding and storing go on behind the next window. */
  function save(encoding: Promise<Bytes>, window: Rect) {
    const before = saves.at(-1);
    const saving = Promise.allSettled([encoding, before]).then(async () => {
      await before;
      if (isWanted) await to.take(await encoding, window);
    });
    // A failure is reported when this one is waited for.
    void Promise.allSettled([saving]);
    saves.push(saving);
  }

  try {
    for (const { window, cuts } of slides) {
      await saves.at(-MOST_UNSAVED);
      const image = await paintPage(scene, window, (page) => paintWindow(page, cuts));
      if (!isWanted) return image.dispose();
      save(bytesFrom(image, output), window);
    }
    await saves.at(-1);
  } finally {
    await Promise.allSettled([queue.close(), ...saves]);
  }
}
