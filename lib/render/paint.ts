// The one painter: how each mark of a scene is drawn, for the preview and the export alike.
import type { SkCanvas, SkPaint, SkParagraph } from '@shopify/react-native-skia';

import type { ColorMark, Mark, PhotoMark, TextMark } from '@/lib/canvas/scene';
import {
  BlendMode,
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@/lib/device/skia';
import { type Keep, withDisposal } from '@/lib/device/skiaObjects';
import { drawnSize, type Patch } from '@/lib/photo/photoSource';

import { clipTo, insideBand, isCurved, shapeOf, skRect, skShape } from './outline';
import { grownBy, isTurned, isUpright, middleOf } from './reach';
import { blockOf, paintText } from './text';

/** Below this scale a cubic filter skips pixels, and above it mipmaps blur needlessly. */
const MIPMAPS_BELOW = 0.7;
/** A linear filter uses every pixel down to here. */
const PREVIEW_MIPMAPS_BELOW = 0.5;
const CATMULL_ROM = [0, 0.5] as const;
/** How far a turned photo's last pixels are repeated, so that its outline alone shapes its edge. */
const BLEED = 4;
/** Stacked accents and swashes leave their line by less than this many times the text's size. */
const INK_OVERHANG = 2;

/** Turns the canvas as the mark says, and lends a paint that has its opacity. */
function inPose(canvas: SkCanvas, mark: Mark, draw: (paint: SkPaint, keep: Keep) => void) {
  const { turn, opacity = 1 } = mark;
  const saved = canvas.save();
  if (turn && isTurned(mark)) canvas.rotate(turn.degrees, turn.about.x, turn.about.y);
  withDisposal((keep) => {
    const paint = keep(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setAlphaf(opacity);
    draw(paint, keep);
  });
  canvas.restoreToCount(saved);
}

function tint(paint: SkPaint, keep: Keep, { rect, color, gradient, opacity = 1 }: ColorMark) {
  if (!gradient) {
    paint.setColor(Skia.Color(color).map((level, at) => (at === 3 ? level * opacity : level)));
    return;
  }
  const { x, y, width, height } = rect;
  const end = gradient.direction === 'down' ? { x, y: y + height } : { x: x + width, y };
  const colors = [Skia.Color(color), Skia.Color(gradient.to)];
  paint.setShader(
    keep(Skia.Shader.MakeLinearGradient({ x, y }, end, colors, null, TileMode.Clamp)),
  );
}

/** A colour covers what is inside `outer` and outside `hole`. */
function areaOf(mark: ColorMark) {
  const outline = shapeOf(mark.rect, mark);
  if (mark.kind === 'corners') return { outer: shapeOf(mark.rect), hole: outline };
  return { outer: outline, hole: mark.stroke ? insideBand(outline, mark.stroke) : null };
}

export function paintColor(canvas: SkCanvas, mark: ColorMark) {
  if (mark.kind === 'corners' ? !isCurved(mark) : mark.stroke === 0) return;
  const { outer, hole } = areaOf(mark);
  inPose(canvas, mark, (paint, keep) => {
    tint(paint, keep, mark);
    if (mark.blur) {
      paint.setAntiAlias(true);
      paint.setMaskFilter(keep(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, mark.blur, true)));
      if (hole) canvas.drawDRRect(skShape(outer), skShape(hole), paint);
      else canvas.drawRRect(skShape(outer), paint);
    } else {
      clipTo(canvas, outer, ClipOp.Intersect, isTurned(mark));
      if (hole) clipTo(canvas, hole, ClipOp.Difference, isTurned(mark));
      canvas.drawPaint(paint);
    }
  });
}

function filterFor(mark: PhotoMark, { image, covers }: Patch, previewZoom?: number) {
  const scale = covers.width / image.width();
  if (mark.isBlurred) return 'linear';
  if (previewZoom) return scale * previewZoom < PREVIEW_MIPMAPS_BELOW ? 'mipmaps' : 'linear';
  if (isUpright(mark) && scale === 1 && covers.height === image.height()) return 'linear';
  // An original comes in pieces, whose mipmaps wouldn't agree, and at under twice its drawn size.
  return scale < MIPMAPS_BELOW && 'format' in mark.file ? 'mipmaps' : 'cubic';
}

/** A preview gives its zoom. Its images are about the right size, so a quicker filter will do. */
export function paintPhoto(canvas: SkCanvas, mark: PhotoMark, patch: Patch, previewZoom?: number) {
  const { image, covers, needed = covers } = patch;
  const drawn = drawnSize(mark);
  const [scaleX, scaleY] = [covers.width / image.width(), covers.height / image.height()];
  const [middle, pivot] = [middleOf(mark.rect), middleOf(mark.clip)];
  const filter = filterFor(mark, patch, previewZoom);
  const mipmaps = filter === 'mipmaps' ? MipmapMode.Linear : MipmapMode.None;

  inPose(canvas, mark, (paint, keep) => {
    // A patch is opaque, but a filter's weights don't quite add up to one.
    const isSolid = !previewZoom && !mark.isBlurred && (mark.opacity ?? 1) === 1;
    if (isSolid) paint.setBlendMode(BlendMode.Src);
    clipTo(canvas, shapeOf(mark.clip, mark), ClipOp.Intersect, isTurned(mark));
    if (mark.straighten) {
      canvas.rotate(mark.straighten, pivot.x, pivot.y);
      clipTo(canvas, shapeOf(mark.rect), ClipOp.Intersect, true);
    }
    canvas.translate(middle.x, middle.y);
    if (mark.flipped) canvas.scale(-1, 1);
    canvas.rotate(mark.quarterTurns * 90, 0, 0);
    canvas.translate(covers.x - drawn.width / 2, covers.y - drawn.height / 2);
    if (isUpright(mark)) {
      canvas.scale(scaleX, scaleY);
      if (filter === 'cubic') canvas.drawImageCubic(image, 0, 0, ...CATMULL_ROM, paint);
      else canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmaps, paint);
      return;
    }
    const { Clamp } = TileMode;
    const scaling = keep(Skia.Matrix([scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1]));
    const shader =
      filter === 'cubic'
        ? image.makeShaderCubic(Clamp, Clamp, ...CATMULL_ROM, scaling)
        : image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, mipmaps, scaling);
    paint.setShader(keep(shader));
    const area = { ...needed, x: needed.x - covers.x, y: needed.y - covers.y };
    canvas.drawRect(skRect(grownBy(area, BLEED)), paint);
  });
}

/** All that a text draws on, before it is turned. */
export const inkBoxOf = (mark: TextMark, paragraph: SkParagraph) =>
  grownBy(blockOf(mark, paragraph), mark.sizePt * INK_OVERHANG);

export function paintWords(canvas: SkCanvas, mark: TextMark, paragraph: SkParagraph) {
  inPose(canvas, mark, (paint) => {
    // Fading it as one keeps emoji in step, and overlapping letters even.
    if ((mark.opacity ?? 1) < 1) canvas.saveLayer(paint, skRect(inkBoxOf(mark, paragraph)));
    paintText(canvas, mark, paragraph);
  });
}
