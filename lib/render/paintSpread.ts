// The export: each window of a spread at full quality, one surface at a time.
import type { SkCanvas } from '@shopify/react-native-skia';

import type { Bytes } from '@/lib/device/fileStore';
import { encodeImage } from '@/lib/photo/pictureEncoder';
import { Skia } from '@/lib/device/skia';
import { undrawableIn } from './typefaces';
import type { Media } from '@/lib/canvas/composition';

import { overlapOf, type Rect } from '@/lib/canvas/geometry';
import { paintColor, paintImage, paintPhoto } from './paint';
import { type Cut, patchQueue } from './patchQueue';
import { rgbaOf } from '@/lib/photo/rgba';
import type { Scene, Spread } from '@/lib/canvas/scene';
import { layOutText, paintText } from './text';

/** Slides that may still be on their way to a file while the next is drawn. */
const MOST_UNSAVED = 3;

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
    .map((mark) => ({ mark, visible: overlapOf(mark.clip, window) }))
    .filter(({ visible }) => visible.width > 0 && visible.height > 0);

export async function paintSpread({ scene, windows }: Spread, output: Output, to: SpreadListener) {
  const pages = windows.map((window) => ({ window, cuts: cutsIn(scene, window) }));
  const queue = patchQueue(pages.flatMap(({ cuts }) => cuts));
  const saves: Promise<void>[] = [];
  let isWanted = true;

  async function paintWindow(canvas: SkCanvas, window: Rect, cuts: Cut[]) {
    canvas.clear(Skia.Color(scene.background));
    canvas.translate(-window.x, -window.y);
    for (const mark of scene.marks) {
      if (mark.kind === 'photo') {
        const cut = cuts.find((each) => each.mark === mark);
        if (cut) {
          const patch = await queue.take(cut);
          paintPhoto(canvas, mark, patch, mark.isBlurred);
          patch.image.dispose();
        }
        const share = cut ? (cuts.indexOf(cut) + 1) / (cuts.length + 1) : 0;
        isWanted = await to.carryOn((saves.length + share) / windows.length);
        if (!isWanted) return;
      } else if (mark.kind === 'text') {
        const paragraph = await layOutText(mark);
        const [undrawable] = undrawableIn(paragraph);
        paintText(canvas, mark, paragraph);
        paragraph.dispose();
        if (undrawable) {
          throw new Error(
            `A browser has no font for “${undrawable}”. Take it out, or use the phone app.`,
          );
        }
      } else {
        paintColor(canvas, mark);
      }
    }
  }

  /** Encoding and storing go on behind the next window. */
  function save(encoding: Bytes | Promise<Bytes>, window: Rect) {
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
    for (const { window, cuts } of pages) {
      await saves.at(-MOST_UNSAVED);
      const image = await paintImage(window, (canvas) => paintWindow(canvas, window, cuts));
      try {
        if (!isWanted) return;
        save(output === 'rgba' ? rgbaOf(image) : encodeImage(image, output), window);
      } finally {
        image.dispose();
      }
    }
    await saves.at(-1);
  } finally {
    await Promise.allSettled([queue.close(), ...saves]);
  }
}
