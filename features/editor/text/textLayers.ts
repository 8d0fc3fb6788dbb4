// The rules of text layers, and the edits on them.
import { clamp } from 'es-toolkit';
import { colord } from 'colord';
import { z } from 'zod';

import { overlapOf, photoBoxes, placePhoto, type Point, sizeOf } from '@/lib/canvas/geometry';
import { type TextLayer, textLayerSchema, type TextStyle, WHITE } from '@/lib/canvas/composition';
import type { Styled } from '@/lib/plan/look';

import { contains } from '../surfaceGesture';

const MAX_TEXT_LENGTH = 2200;
const MAX_TEXT_LAYERS = 20;
const NAME_LENGTH = 18;
const INK = '#2b2b2b';
const DEFAULT_STYLE = { font: 'sans', bold: false, sizePt: 56, align: 'center' } as const;
/** The least room under a photo that new text is put in. */
const CAPTION_ROOM = 100;

/** A draft may hold text that has yet to be typed; a saved post may not. */
export const draftLayersSchema = z.array(textLayerSchema.extend({ text: z.string() }));

const BLANK = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;

export const isBlank = (text: string) => BLANK.test(text);

export function textProblem(text: string) {
  if (isBlank(text)) return 'Text can’t be empty. Type something, or delete it on the Text tab.';
  if (text.length > MAX_TEXT_LENGTH) return `Text has at most ${MAX_TEXT_LENGTH} characters.`;
  return undefined;
}

export function requireText(layers: TextLayer[]) {
  const problem = layers.map(({ text }) => textProblem(text)).find(Boolean);
  if (problem) throw new Error(problem);
}

export function nameOfLayer({ text }: TextLayer) {
  if (isBlank(text)) return 'Empty text';
  const letters = [...text.normalize().trim().replace(/\s+/g, ' ')];
  return letters.slice(0, NAME_LENGTH).join('') + (letters.length > NAME_LENGTH ? '…' : '');
}

/** The middle of the room under a framed photo, where a caption belongs, if there is enough. */
export function captionLine(picture: Styled) {
  if (picture.layout !== 'frame') return undefined;
  const [box] = photoBoxes(picture);
  const photo = placePhoto(picture.photo, box);
  const top = Math.min(box.y + box.height, photo.y + photo.height);
  const { height } = sizeOf(picture);
  return height - top >= CAPTION_ROOM ? (top + height) / 2 : undefined;
}

/** Ink on a pale background, and white on a dark one or a photo. `x` and `y` are fractions. */
function plainColorAt(picture: Styled, { x, y }: Point) {
  const { width, height } = sizeOf(picture);
  const [box] = photoBoxes(picture);
  const isCovered =
    picture.layout === 'frame'
      ? picture.bgBlur ||
        contains(overlapOf(placePhoto(picture.photo, box), box), { x: x * width, y: y * height })
      : picture.cells.some(Boolean);
  return !isCovered && colord(picture.bgColor).isLight() ? INK : WHITE;
}

/** Text that still has the colour that it was given stays readable when the frame changes. */
export const withTextReadable = <Picture extends Styled>(before: Picture, after: Picture) => ({
  ...after,
  textLayers: after.textLayers.map((layer) =>
    layer.color === plainColorAt(before, layer)
      ? { ...layer, color: plainColorAt(after, layer) }
      : layer,
  ),
});

function withLayerAdded<Picture extends Styled>(picture: Picture, layer: TextLayer): Picture {
  if (picture.textLayers.length >= MAX_TEXT_LAYERS) {
    throw new Error(`A picture holds up to ${MAX_TEXT_LAYERS} texts.`);
  }
  return { ...picture, textLayers: [...picture.textLayers, layer] };
}

/** Starts as a caption under the photo, or else over it, in a colour that shows there. */
export function withNewLayer<Picture extends Styled>(
  picture: Picture,
  id: string,
  style?: TextStyle,
) {
  const count = picture.textLayers.length;
  const line = count === 0 ? captionLine(picture) : undefined;
  const y = line === undefined ? 0.4 + (count % 5) * 0.1 : line / sizeOf(picture).height;
  const color = plainColorAt(picture, { x: 0.5, y });
  return withLayerAdded(picture, { ...DEFAULT_STYLE, color, ...style, id, text: '', x: 0.5, y });
}

export function withCopy<Picture extends Styled>(picture: Picture, layer: TextLayer, id: string) {
  const step = (1.5 * layer.sizePt) / sizeOf(picture).height;
  const y = clamp(layer.y + (layer.y > 0.75 ? -step : step), 0, 1);
  return withLayerAdded(picture, { ...layer, id, y });
}

export const withLayer = <Picture extends Styled>(picture: Picture, layer: TextLayer): Picture => ({
  ...picture,
  textLayers: picture.textLayers.map((other) => (other.id === layer.id ? layer : other)),
});

export const withoutLayer = <Picture extends Styled>(picture: Picture, id: string): Picture => ({
  ...picture,
  textLayers: picture.textLayers.filter((layer) => layer.id !== id),
});

/** Later layers are drawn over earlier ones. */
export function withLayerAt<Picture extends Styled>(
  picture: Picture,
  layer: TextLayer,
  index: number,
) {
  const { textLayers } = withoutLayer(picture, layer.id);
  textLayers.splice(index, 0, layer);
  return { ...picture, textLayers };
}
