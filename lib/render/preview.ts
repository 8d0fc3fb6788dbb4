// The preview: the export's scene, drawn small from copies that are kept between frames.
import type { SkCanvas, SkImage, SkParagraph } from '@shopify/react-native-skia';

import { Skia } from '@/lib/device/skia';

import { rectOf, type Rect, type Size } from '@/lib/canvas/geometry';
import { paintColor, paintPhoto } from './paint';
import { drawnSize } from '@/lib/photo/photoSource';
import type { PhotoMark, Scene, TextMark } from '@/lib/canvas/scene';
import { frameCache } from './frameCache';
import { blurredCopy, smallCopy } from './smallCopy';
import { layOutText, paintText } from './text';

/** Copies are made larger than needed, so that a pinch seldom asks for a new one. */
const ROOM_TO_ZOOM = 1.4;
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

/** Shows one frame. `isComplete` is false while a photo or a font is still loading. */
export type Present = (pixels: Size, draw: (canvas: SkCanvas) => void, isComplete: boolean) => void;

export function createPreview(present: Present): Preview {
  let shot: Shot | undefined;
  let isScheduled = false;
  const images = frameCache<SkImage>(schedule);
  const paragraphs = frameCache<SkParagraph>(schedule);

  function schedule() {
    if (isScheduled) return;
    isScheduled = true;
    requestAnimationFrame(() => {
      isScheduled = false;
      if (shot) drawFrame(shot);
    });
  }

  function photoStep(mark: PhotoMark, zoom: number) {
    const { file, isBlurred } = mark;
    const covers = rectOf(drawnSize(mark));
    const scale = Math.min(1, (covers.width * zoom) / file.width);
    const image = isBlurred
      ? images.get(`${file.sha256} blurred`, () => blurredCopy(file))
      : images.get(
          file.sha256,
          () => smallCopy(file, scale * ROOM_TO_ZOOM),
          (held) => held.width() >= file.width * scale,
        );
    return (canvas: SkCanvas) =>
      image
        ? paintPhoto(canvas, mark, { image, covers }, true)
        : paintColor(canvas, { kind: 'fill', rect: mark.clip, color: ABSENT_PHOTO });
  }

  function textStep(mark: TextMark) {
    const paragraph = paragraphs.get(JSON.stringify({ ...mark, at: null }), () => layOutText(mark));
    return (canvas: SkCanvas) => paragraph && paintText(canvas, mark, paragraph);
  }

  function drawFrame({ scene, window, pixels }: Shot) {
    const zoom = pixels.width / window.width;
    const steps = scene.marks.map((mark) => {
      if (mark.kind === 'photo') return photoStep(mark, zoom);
      if (mark.kind === 'text') return textStep(mark);
      return (canvas: SkCanvas) => paintColor(canvas, mark);
    });
    // Keeping the last frame while text is laid out stops it blinking as it is typed or resized.
    if (paragraphs.isLoading()) return;
    present(
      pixels,
      (canvas) => {
        canvas.drawColor(Skia.Color(scene.background));
        canvas.save();
        canvas.scale(zoom, pixels.height / window.height);
        canvas.translate(-window.x, -window.y);
        for (const step of steps) step(canvas);
        canvas.restore();
      },
      !images.isLoading(),
    );
    images.dropUnused();
    paragraphs.dropUnused();
  }

  return {
    show(next) {
      shot = next;
      schedule();
    },
    retry() {
      images.forgetFailures();
      paragraphs.forgetFailures();
      schedule();
    },
    close() {
      shot = undefined;
      images.dropAll();
      paragraphs.dropAll();
    },
  };
}
