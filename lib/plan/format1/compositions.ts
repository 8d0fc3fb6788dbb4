// Format 1 had four shapes of composition. Each becomes layers that draw the same pixels.
import type {
  Composition,
  Fit,
  Layer,
  Media,
  Original,
  Part,
  Ratio,
  TextStyle,
} from '@/lib/canvas/composition';
import { slideSize } from '@/lib/canvas/slideSize';

interface OldPhoto {
  media: Media;
  cropX: number;
  cropY: number;
  cropScale: number;
  fit: Fit;
  quarterTurns: number;
  flipped: boolean;
}

export interface OldFrame {
  paddingPx: number;
  footPx: number;
  radiusPx: number;
  bgColor: string;
  bgBlur: boolean;
}

export interface OldGrid {
  borderPx: number;
  borderColor: string;
  radiusPx: number;
  bgColor: string;
}

export type OldComposition = {
  ratio: Ratio;
  bgColor: string;
  /** Their middles, as fractions of the slide. */
  textLayers?: (TextStyle & { id: string; text: string; x: number; y: number })[];
} & (
  | { layout: 'photo'; photo: OldPhoto }
  | ({ layout: 'frame'; photo: OldPhoto } & OldFrame)
  | {
      layout: 'slice';
      photo: OldPhoto;
      original: Original;
      sliceCount: number;
      wholePhotoSlide: 'none' | 'first' | 'last';
    }
  | ({ layout: '2h' | '2v' | '3' | '4' | '6' | '9'; cells: (OldPhoto | null)[] } & OldGrid)
);

export type OldPart = { composition: OldComposition; slides: Part['slides'] };

/** An untouched photo with the fit that it would get anyway leaves that open. */
function layerOf(old: OldPhoto | null, usualFit?: Fit, id = 'photo', original?: Original): Layer {
  if (!old) return { id, kind: 'photo' };
  const { media, cropX: x, cropY: y, cropScale: zoom, fit, quarterTurns, flipped } = old;
  const isOpen = fit === usualFit && x === 0.5 && y === 0.5 && zoom === 1;
  const crop = { x, y, zoom, quarterTurns, flipped, ...(!isOpen && { fit }) };
  return { id, kind: 'photo', photo: { media, ...(original && { original }), crop } };
}

/** A panorama's whole-photo slide becomes a composition of its own. */
export function upgradeComposition(old: OldComposition): Composition[] {
  const { ratio } = old;
  const { width, height } = slideSize(ratio);
  const texts = (old.textLayers ?? []).map((text): Layer => ({
    ...text,
    kind: 'text',
    x: text.x * width,
    y: text.y * height,
    anchor: 0.5,
  }));
  const canvas = (layout: string, photos: Layer[]): Composition => ({
    layout,
    ratio,
    background: { color: old.bgColor },
    layers: [...photos, ...texts],
  });

  if (old.layout === 'photo') {
    return [canvas('single', [layerOf(old.photo, ratio === 'original' ? 'fill' : undefined)])];
  }
  if (old.layout === 'frame') {
    const { paddingPx, footPx, radiusPx, bgColor: color, bgBlur, photo } = old;
    const frame = { paddingPx, footPx, radiusPx, fit: photo.fit };
    const background = { color, ...(bgBlur && { isBlurred: true }) };
    return [{ ...canvas('single', [layerOf(photo, photo.fit)]), frame, background }];
  }
  if (old.layout === 'slice') {
    const { photo, sliceCount: columns } = old;
    const original = old.original.sha256 === photo.media.sha256 ? undefined : old.original;
    const strip = {
      ...canvas('slice', [layerOf(photo, 'fill', 'photo', original)]),
      columns,
      rows: 1,
    };
    const uncropped = { ...photo, cropX: 0.5, cropY: 0.5, cropScale: 1 };
    const whole = canvas('whole', [layerOf(uncropped, photo.fit)]);
    return { none: [strip], first: [whole, strip], last: [strip, whole] }[old.wholePhotoSlide];
  }
  const { borderPx, borderColor, radiusPx } = old;
  const cells = Array.from({ length: 9 }, (_, at) =>
    layerOf(old.cells[at] ?? null, 'fill', `${at}`),
  );
  return [{ ...canvas(old.layout, cells), gutters: { borderPx, borderColor, radiusPx } }];
}

export function upgradePart({ composition: old, slides }: OldPart): Part[] {
  const left = [...slides];
  return upgradeComposition(old).map((composition) => ({
    composition,
    slides: left.splice(0, composition.columns ?? 1) as Part['slides'],
  }));
}
