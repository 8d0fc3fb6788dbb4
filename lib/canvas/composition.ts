// A composition is the plain, re-editable description of a picture.
import { z } from 'zod';

import { BORDER_PX, PADDING_PX, RADIUS_PX, SLICE_COUNT, TEXT_PT } from '@/constants/limits';

const within = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);
const fraction = z.number().min(0).max(1);
const color = z.string().regex(/^#[0-9a-f]{6}$/);
const storedFile = {
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  width: z.int().positive(),
  height: z.int().positive(),
};

/** An upright sRGB picture file. It never changes, and its name is its hash. */
export const mediaSchema = z.object({ ...storedFile, format: z.enum(['jpg', 'png']) });
export type Media = z.infer<typeof mediaSchema>;

/** A picked file, byte for byte, with its upright size. It never leaves the phone. */
const originalSchema = z.object(storedFile);
export type Original = z.infer<typeof originalSchema>;

export const ratioSchema = z.enum(['1:1', '4:5', '3:4']);
export type Ratio = z.infer<typeof ratioSchema>;

/**
 * A photo in a box. It is turned clockwise, then mirrored, then scaled to fill or fit the box, then
 * enlarged by `cropScale`. `cropX` and `cropY` place it within its free play: 0 aligns the left or
 * top edges, 1 the right or bottom ones. No value can therefore open a gap in a filled box.
 */
const placedPhotoSchema = z.object({
  media: mediaSchema,
  cropX: fraction,
  cropY: fraction,
  cropScale: z.number().min(1),
  fit: z.enum(['fill', 'fit']),
  quarterTurns: z.int().min(0).max(3),
  flipped: z.boolean(),
});
export type PlacedPhoto = z.infer<typeof placedPhotoSchema>;

export const textStyleSchema = z.object({
  font: z.enum(['sans', 'serif', 'mono', 'display', 'hand']),
  bold: z.boolean(),
  sizePt: within(TEXT_PT),
  color,
  align: z.enum(['left', 'center', 'right']),
});
export type TextStyle = z.infer<typeof textStyleSchema>;

/** `x` and `y` are the centre of the text's block, as fractions of the picture. */
export const textLayerSchema = textStyleSchema.extend({
  id: z.string(),
  text: z.string().min(1),
  x: fraction,
  y: fraction,
});
export type TextLayer = z.infer<typeof textLayerSchema>;

const photoSchema = z.object({
  layout: z.literal('photo'),
  ratio: z.enum([...ratioSchema.options, 'original']),
  photo: placedPhotoSchema,
  bgColor: color,
});
export type PhotoComposition = z.infer<typeof photoSchema>;

/** `photo` is the small copy that previews and syncs; the slices are cut from `original`. */
const sliceSchema = z.object({
  layout: z.literal('slice'),
  ratio: ratioSchema,
  photo: placedPhotoSchema,
  original: originalSchema,
  sliceCount: within(SLICE_COUNT),
  wholePhotoSlide: z.enum(['none', 'first', 'last']),
  bgColor: color,
});
export type SliceComposition = z.infer<typeof sliceSchema>;

export const gridLayoutSchema = z.enum(['2h', '2v', '3', '4', '6', '9']);
export type GridLayout = z.infer<typeof gridLayoutSchema>;

export const gridStyleSchema = z.object({
  borderPx: within(BORDER_PX),
  borderColor: color,
  radiusPx: within(RADIUS_PX),
  bgColor: color,
});

/** Cells beyond the layout's count are kept, so that changing layout and back loses no photo. */
export const gridSchema = gridStyleSchema.extend({
  layout: gridLayoutSchema,
  ratio: ratioSchema,
  cells: z.array(placedPhotoSchema.nullable()).max(9),
  textLayers: z.array(textLayerSchema),
});
export type GridComposition = z.infer<typeof gridSchema>;

export const frameStyleSchema = z.object({
  paddingPx: within(PADDING_PX),
  /** Extra padding under the photo, as on an instant print. */
  footPx: within(PADDING_PX),
  radiusPx: within(RADIUS_PX),
  bgColor: color,
  bgBlur: z.boolean(),
});

export const frameSchema = frameStyleSchema.extend({
  layout: z.literal('frame'),
  ratio: ratioSchema,
  photo: placedPhotoSchema,
  textLayers: z.array(textLayerSchema),
});
export type FrameComposition = z.infer<typeof frameSchema>;

export const compositionSchema = z.discriminatedUnion('layout', [
  photoSchema,
  sliceSchema,
  gridSchema,
  frameSchema,
]);
export type Composition = z.infer<typeof compositionSchema>;

/** A composition and the slides it became: several for a panorama, otherwise one. */
export const partSchema = z.object({
  composition: compositionSchema,
  slides: z.tuple([mediaSchema], mediaSchema),
  /** Set on a tile that was cut from a screenshot of the live profile. */
  screenshot: z.object({ badge: z.enum(['carousel', 'reel']).optional() }).optional(),
});
export type Part = z.infer<typeof partSchema>;

export const WHITE = '#ffffff';

export const centred = (media: Media, fit: PlacedPhoto['fit'] = 'fill'): PlacedPhoto => ({
  media,
  cropX: 0.5,
  cropY: 0.5,
  cropScale: 1,
  fit,
  quarterTurns: 0,
  flipped: false,
});

/** An imported photo is its own slide until it is cropped; saving it scales it to 1080 px. */
export const photoPart = (media: Media): Part => ({
  composition: { layout: 'photo', ratio: 'original', photo: centred(media), bgColor: WHITE },
  slides: [media],
});

export const photosOf = (composition: Composition): PlacedPhoto[] =>
  'cells' in composition ? composition.cells.filter((cell) => cell !== null) : [composition.photo];
