// The preview: the export's scene, drawn small from copies that are kept between frames.
import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';
import { omit, pick } from 'es-toolkit';

import { overlapOf, rectOf, type Rect, type Size } from '@/lib/canvas/geometry';
import type { Mark, Pass, TextMark } from '@/lib/canvas/scene';
import { Skia } from '@/lib/device/skia';
import { drawnSize } from '@/lib/photo/photoSource';

import { adjustedCopies } from './adjustedCopies';
import { EVERYWHERE, type Frame } from './frame';
import { frameCache } from './frameCache';
import { shapeOf, skShape } from './outline';
import { inkBoxOf, paintColor, paintPhoto, paintWords } from './paint';
import { boxOf, hasArea, showsIn } from './reach';
import { layOutText } from './text';

const ABSENT_PHOTO = 'rgba(128, 128, 128, 0.35)';

export interface Shot {
  /** Back to front. */
  passes: Pass[];
  /** The colour around them. */
  ground: string;
  window: Rect;
  /** How far to each side of the window a scroll may go before the next shot. */
  slack?: number;
  /** The size on screen, in the screen's own pixels. */
  pixels: Size;
}

export interface Preview {
  show(shot: Shot): void;
  /** Tries again for photos and fonts that could not be loaded. */
  retry(): void;
  redraw(): void;
  close(): void;
}

export type Drawing = (canvas: SkCanvas) => void;

/** Shows one frame. `isComplete` is false while a font, or a photo in view, is still loading. */
export type Present = (frame: Frame<Drawing>, pixels: Size, isComplete: boolean) => void;

/** Moving, turning and fading a text leave its lines as they are. */
const layoutKeyOf = (mark: TextMark) =>
  JSON.stringify(omit(mark, ['at', 'anchor', 'turn', 'opacity', 'layerId']));

export function createPreview(present: Present): Preview {
  let shot: Shot | undefined;
  let isScheduled = false;
  const copies = adjustedCopies(schedule);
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

  function drawFrame({ passes, ground, window, slack = 0, pixels }: Shot) {
    const zoom = pixels.width / window.width;
    const marks = passes.flatMap((pass) => pass.marks);
    const shown = passes.flatMap((pass) => {
      const { at, clip, follows } = pass;
      const near = {
        ...window,
        x: window.x - at.x - slack,
        y: window.y - at.y,
        width: window.width + 2 * slack,
      };
      const area = follows ? EVERYWHERE : overlapOf(near, clip?.rect ?? near);
      return hasArea(area) ? { ...pass, area } : [];
    });
    const photosIn = (some: Mark[]) => some.filter((mark) => mark.kind === 'photo');
    const inView = shown.flatMap((pass) =>
      photosIn(pass.marks).filter((mark) => showsIn(pass.area, mark, mark.clip)),
    );
    const isComplete = copies.prepare(photosIn(marks), inView, zoom);
    const texts = marks
      .filter((mark) => mark.kind === 'text')
      .map((mark) => ({ key: layoutKeyOf(mark), load: () => layOutText(mark) }));
    // Keeping the last frame while text is laid out stops it blinking as it is typed or resized.
    if (!paragraphs.load(texts)) return;
    paragraphs.keepOnly(texts);
    const drawings = shown.map(({ marks: own, at, clip, follows, area }) => ({
      at,
      follows,
      clip: clip && { shape: skShape(shapeOf(clip.rect, clip)), turn: clip.turn },
      drawing: (canvas: SkCanvas) => own.forEach((mark) => paintMark(canvas, mark, area, zoom)),
    }));
    const zooms = { x: zoom, y: pixels.height / window.height };
    present(
      { ground: Skia.Color(ground), window, zoom: zooms, passes: drawings },
      pixels,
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
    redraw: schedule,
    close() {
      shot = undefined;
      copies.dropAll();
      paragraphs.keepOnly([]);
    },
  };
}
