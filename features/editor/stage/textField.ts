// Where the field lies that a text is typed in, so that its caret is among the painted letters.
import { clamp } from 'es-toolkit';

import { TOUCH_TARGET } from '@/constants/theme';
import type { TextLayer } from '@/lib/canvas/composition';
import { centreOf, rectAround, type Size, turnedAbout } from '@/lib/canvas/geometry';
import { ANCHORS, boundsOf, type Pose, poseOfText } from '@/lib/canvas/pose';
import { TEXT_MARGIN, textMark } from '@/lib/canvas/sceneOf';
import { BLANK_LINES, isBlank, LINE_HEIGHT } from '@/lib/canvas/text';

/** The field is set at one size and scaled, since a phone's browser zooms in on small type. */
export const FIELD_SIZE = 32;
const FIELD_LINE = FIELD_SIZE * LINE_HEIGHT;
/** In letters: room for the next one, which the painter has not measured yet, and for the placeholder. */
const SPARE = 2;
const LEAST = 7;

const breaksIn = (text: string, part: RegExp) =>
  (part.exec(text)?.[0] ?? '').split('\n').length - 1;

/** `scale` is points for each pixel of the export. */
export function fieldStyleOf(
  layer: TextLayer,
  { box, angle = 0 }: Pose,
  canvas: Size,
  scale: number,
) {
  const { text, sizePt, align } = layer;
  const line = sizePt * LINE_HEIGHT;
  const above = isBlank(text) ? 0 : breaksIn(text, BLANK_LINES.before) * line;
  const below = breaksIn(text, BLANK_LINES.after) * line;
  const { maxWidth } = textMark(layer, canvas);
  const width = Math.min(maxWidth, Math.max(box.width + SPARE * sizePt, LEAST * sizePt));
  const height = Math.max(box.height, line) + above + below;

  const middle = centreOf(box);
  const offset = {
    x: middle.x + (0.5 - ANCHORS[align]) * (width - box.width),
    y: middle.y + (below - above) / 2,
  };
  const { x, y } = turnedAbout(middle, offset, angle);
  const shrink = FIELD_SIZE / sizePt;
  const padding = Math.max(TOUCH_TARGET - FIELD_LINE, (TOUCH_TARGET / scale - height) * shrink) / 2;
  const size = { width: width * shrink, height: height * shrink + 2 * padding };
  const { x: left, y: top } = rectAround({ x: x * scale, y: y * scale }, size);
  return {
    left,
    top,
    ...size,
    paddingTop: padding,
    textAlign: align,
    transform: [{ rotate: `${angle}deg` }, { scale: scale / shrink }],
  };
}

/** Centred text grows both ways. This is how far it must go along to stay between the margins. */
export function pushInto(canvas: Size, layer: TextLayer, block: Size) {
  const { width } = boundsOf(poseOfText(layer, block));
  const least = Math.min(TEXT_MARGIN + width / 2, canvas.width / 2);
  return layer.anchor === 0.5 ? clamp(layer.x, least, canvas.width - least) - layer.x : 0;
}
