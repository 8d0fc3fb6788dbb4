// The preview: the export's scene, drawn small from copies that are kept between frames.
import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';
import { omit, pick } from 'es-toolkit';

import { rectOf, type Rect, type Size } from '@/lib/canvas/geometry';
import type { Mark, Scene, TextMark } from '@/lib/canvas/scene';
import { Skia } from '@/lib/device/skia';
import { drawnSize } from '@/lib/photo/photoSource';

import { frameCache } from './frameCache';
import { inkBoxOf, paintColor, paintPhoto, paintWords } from './paint';
import { previewCopies } from './previewCopies';
import { boxOf, showsIn } from './reach';
import { layOutText } from './text';

const ABSENT_PHOTO = 'rgba(128, 128, 128, 0.35)';

export interface Shot {
  scene: Scene;
  window: Rect;
  /** The size on screen, in the screen's own pixels. */
  pixels: Size;
}

export interface Preview {
  show(shot: Shot): void;
  /** Tries again for photos and fonts that could not be loaded. */
  retry(): void;
  close(): void;
}

/** Shows one frame. `isComplete` is false while a font, or a photo in view, is still loading. */
export type Present = (pixels: Size, draw: (canvas: SkCanvas) => void, isComplete: boolean) => void;

/** Moving, turning and fading a text leave its lines as they are. */
const layoutKeyOf = (mark: TextMark) => JSON.stringify(omit(mark, ['at', 'turn', 'opacity']));

export function createPreview(present: Present): Preview {
  let shot: Shot | undefined;
  let isScheduled = false;
  const copies = previewCopies(schedule);
  const paragraphs = frameCache<SkParagraph>(schedule);

  function schedule() {
    if (isScheduled) return;
    isScheduled = true;
    requestAnimationFrame(() => {
      isScheduled = false;
      if (shot) drawFrame(shot);
    });
  }

  function paintMark(canvas: SkCanvas, mark: Mark, window: Rect, zoom: number) {
    if (mark.kind === 'text') {
      const paragraph = paragraphs.get(layoutKeyOf(mark));
      if (paragraph && showsIn(window, mark, inkBoxOf(mark, paragraph))) {
        paintWords(canvas, mark, paragraph);
      }
      return;
    }
    if (!showsIn(window, mark, boxOf(mark))) return;
    if (mark.kind !== 'photo') return paintColor(canvas, mark);
    const image = copies.get(mark);
    if (image) return paintPhoto(canvas, mark, { image, covers: rectOf(drawnSize(mark)) }, zoom);
    const look = pick(mark, ['turn', 'opacity', 'mask', 'radius']);
    paintColor(canvas, { ...look, kind: 'fill', rect: mark.clip, color: ABSENT_PHOTO });
  }

  function drawFrame({ scene, window, pixels }: Shot) {
    const zoom = pixels.width / window.width;
    const photos = scene.marks.filter((mark) => mark.kind === 'photo');
    const inView = photos.filter((mark) => showsIn(window, mark, mark.clip));
    const isComplete = copies.prepare(photos, inView, zoom);
    const texts = scene.marks
      .filter((mark) => mark.kind === 'text')
      .map((mark) => ({ key: layoutKeyOf(mark), load: () => layOutText(mark) }));
    // Keeping the last frame while text is laid out stops it blinking as it is typed or resized.
    if (!paragraphs.load(texts)) return;
    paragraphs.keepOnly(texts);
    present(
      pixels,
      (canvas) => {
        canvas.drawColor(Skia.Color(scene.background));
        canvas.save();
        canvas.scale(zoom, pixels.height / window.height);
        canvas.translate(-window.x, -window.y);
        for (const mark of scene.marks) paintMark(canvas, mark, window, zoom);
        canvas.restore();
      },
      isComplete,
    );
  }

  return {
    show(next) {
      shot = next;
      schedule();
    },
    retry() {
      copies.forgetFailures();
      paragraphs.forgetFailures();
      schedule();
    },
    close() {
      shot = undefined;
      copies.dropAll();
      paragraphs.keepOnly([]);
    },
  };
}
