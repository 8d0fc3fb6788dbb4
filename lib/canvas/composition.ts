// A composition is the plain, re-editable description of a picture: layers on a canvas of slides.
// Lengths are pixels of the export, measured from the canvas's top left corner.
import { z } from 'zod';

import { MAX_SLIDES } from '@/constants/instagram';
import { BORDER_PX, PADDING_PX, RADIUS_PX, TITLE_PT } from '@/constants/limits';

export type Edit<Value> = (value: Value) => Value;

const within = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);
const fraction = z.number().min(0).max(1);
const length = z.number().nonnegative();
const color = z.string().regex(/^#[0-9a-f]{6}$/);
const box = z.object({ x: z.number(), y: z.number(), width: length, height: length });
const storedFile = {
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  width: z.int().positive(),
  height: z.int().positive(),
};

/** An upright sRGB picture file. It never changes, and its name is its hash. */
export const mediaSchema = z.object({ ...storedFile, format: z.enum(['jpg', 'png']) });
export type Media = z.infer<typeof mediaSchema>;

/** A picked file at its full, upright size. It leaves the phone only in a backup. */
const originalSchema = z.object(storedFile);
export type Original = z.infer<typeof originalSchema>;

/** `original` is the photo's own shape, where the layout can follow it, and otherwise 4:5. */
export const ratioSchema = z.enum(['1:1', '4:5', '3:4', '9:16', 'original']);
export type Ratio = z.infer<typeof ratioSchema>;

const fitSchema = z.enum(['fill', 'fit']);
export type Fit = z.infer<typeof fitSchema>;

/**
 * A photo is turned clockwise, then mirrored, then scaled to fill or fit its box, then enlarged by
 * `zoom`. `x` and `y` place it within its free play: 0 aligns the left or top edges, 1 the right or
 * bottom ones. No value can therefore open a gap in a filled box.
 */
const cropSchema = z.object({
  x: fraction,
  y: fraction,
  zoom: z.number().min(1),
  /** Left to the layout and the frame, until the person crops the photo. */
  fit: fitSchema.optional(),
  quarterTurns: z.int().min(0).max(3),
  flipped: z.boolean(),
  /** Degrees clockwise. */
  straighten: z.number().min(-45).max(45).optional(),
});
export type Crop = z.infer<typeof cropSchema>;

const amount = z.number().min(-100).max(100);
const slidersSchema = z
  .object({
    exposure: amount,
    contrast: amount,
    highlights: amount,
    shadows: amount,
    whites: amount,
    warmth: amount,
    tint: amount,
    saturation: amount,
    fade: amount,
  })
  .partial();
export type Sliders = z.infer<typeof slidersSchema>;
export type SliderName = keyof Sliders;
export const SLIDER_NAMES = slidersSchema.keyof().options;

const presetName = z.enum(['clear', 'linen', 'honey', 'coast', 'film', 'moss', 'dusk', 'ink']);
export type PresetName = z.infer<typeof presetName>;
export const PRESET_NAMES = presetName.options;

/** A preset adds to the sliders. */
export const adjustmentsSchema = slidersSchema.extend({
  preset: z.object({ name: presetName, strength: amount.nonnegative() }).optional(),
});
export type Adjustments = z.infer<typeof adjustmentsSchema>;

/** `media` is the small copy, which previews and syncs. */
const photoSchema = z.object({
  media: mediaSchema,
  original: originalSchema.optional(),
  crop: cropSchema,
  adjust: adjustmentsSchema.optional(),
});
export type Photo = z.infer<typeof photoSchema>;
export type PhotoFiles = Pick<Photo, 'media' | 'original'>;

const layerBase = z.object({
  id: z.string(),
  /** Degrees clockwise. */
  angle: z.number().optional(),
  opacity: fraction.optional(),
  isLocked: z.boolean().optional(),
});

/** Without a photo it is an empty cell. All but `photo` count only where layers are placed freely. */
const photoLayerSchema = layerBase.extend({
  kind: z.literal('photo'),
  photo: photoSchema.optional(),
  box: box.optional(),
  mask: z.enum(['circle', 'arch']).optional(),
  radius: length.optional(),
  /** Inside the box. `foot` is more of it below, as on an instant print. */
  border: z.object({ width: length, foot: length.optional(), color }).optional(),
  /** How strong it is. */
  shadow: fraction.optional(),
});
export type PhotoLayer = z.infer<typeof photoLayerSchema>;

export const textStyleSchema = z.object({
  font: z.enum(['sans', 'serif', 'mono', 'display', 'hand']),
  bold: z.boolean(),
  sizePt: within(TITLE_PT),
  color,
  /** The colour follows what lies under the text, until the person picks one. */
  isAutoColor: z.boolean().optional(),
  align: z.enum(['left', 'center', 'right']),
});
export type TextStyle = z.infer<typeof textStyleSchema>;

const textLayerSchema = layerBase.extend(textStyleSchema.shape).extend({
  kind: z.literal('text'),
  text: z.string(),
  /** The point that stays put as the text grows: halfway down its block, and `anchor` across it. */
  x: z.number(),
  y: z.number(),
  anchor: fraction,
  /** Lines wrap at this width, or else at the canvas's margins. */
  wrap: z.number().positive().optional(),
  /** What a design wrote here. A text that still says it goes when the design does. */
  suggested: z.string().optional(),
});
export type TextLayer = z.infer<typeof textLayerSchema>;

const shapeLayerSchema = layerBase.extend({
  kind: z.literal('shape'),
  shape: z.enum(['rectangle', 'ellipse', 'line']),
  box,
  color,
  radius: length.optional(),
  /** Breaks it into pieces this wide and this far apart. */
  dash: z.number().min(8).optional(),
  /** It goes when the design that drew it does. */
  isDesigned: z.boolean().optional(),
});
export type ShapeLayer = z.infer<typeof shapeLayerSchema>;

export type Layer = PhotoLayer | TextLayer | ShapeLayer;

export const backgroundSchema = z.object({
  color,
  gradient: z.object({ to: color, direction: z.enum(['down', 'across']) }).optional(),
  photo: photoSchema.optional(),
  /** Blurs that photo, or without one shows a blur of the first photo in the picture. */
  isBlurred: z.boolean().optional(),
});
export type Background = z.infer<typeof backgroundSchema>;

/** A margin of background around whatever the layout places. */
export const frameSchema = z.object({
  paddingPx: within(PADDING_PX),
  /** More of it below, as on an instant print. */
  footPx: within(PADDING_PX),
  radiusPx: within(RADIUS_PX),
  /** For a lone photo that has not been cropped. */
  fit: fitSchema,
});
export type Frame = z.infer<typeof frameSchema>;

/** What lies between the cells of a grid post. */
export const guttersSchema = z.object({
  borderPx: within(BORDER_PX),
  borderColor: color,
  radiusPx: within(RADIUS_PX),
});
export type Gutters = z.infer<typeof guttersSchema>;

/** A layout reads only the fields that it needs, so the others are still there on the way back. */
export const compositionSchema = z.object({
  layout: z.string(),
  ratio: ratioSchema,
  /** Slides across and down. Left to the layout until the person chooses. */
  columns: z.int().min(1).max(MAX_SLIDES).optional(),
  rows: z.int().min(1).max(4).optional(),
  background: backgroundSchema,
  frame: frameSchema.optional(),
  gutters: guttersSchema.optional(),
  /** The design, or the id of the template, that last arranged the layers. */
  design: z.object({ name: z.string(), seed: z.int().nonnegative() }).optional(),
  /** What that design drew, and where in the stack, while another layout is in use. */
  shelf: z
    .object({
      ratio: ratioSchema,
      places: z.array(z.int()),
      layers: z.array(z.discriminatedUnion('kind', [textLayerSchema, shapeLayerSchema])),
    })
    .optional(),
  /** Where the person has put the dividers of a layout, by its name. */
  dividers: z.record(z.string(), z.array(fraction)).optional(),
  /** Back to front. */
  layers: z.array(
    z.discriminatedUnion('kind', [photoLayerSchema, textLayerSchema, shapeLayerSchema]),
  ),
});
export type Composition = z.infer<typeof compositionSchema>;

/** A newer release may have made it. `readComposition` says whether this one can edit it. */
export const storedCompositionSchema = z.object({ layout: z.string(), ratio: z.string() });
export type StoredComposition = z.infer<typeof storedCompositionSchema>;

/** A composition and the slides that it became. A post is a list of these. */
export const partSchema = z.object({
  composition: storedCompositionSchema,
  slides: z.tuple([mediaSchema], mediaSchema),
  /** Set on one slide of a larger canvas that is a post of its own. Its fellows share the `id`. */
  cutFrom: z
    .object({ id: z.string(), composition: storedCompositionSchema, index: z.int() })
    .optional(),
  /** Set on a tile that was cut from a screenshot of the live profile. */
  screenshot: z.object({ badge: z.enum(['carousel', 'reel']).optional() }).optional(),
});
export type Part = z.infer<typeof partSchema>;

export const WHITE = '#ffffff';

export const UNCROPPED: Crop = { x: 0.5, y: 0.5, zoom: 1, quarterTurns: 0, flipped: false };

export const photoOf = (files: PhotoFiles): Photo => ({ ...files, crop: UNCROPPED });

export const blankComposition = (layout: string, ratio: Ratio = '4:5'): Composition => ({
  layout,
  ratio,
  background: { color: WHITE },
  layers: [],
});

/** One photo, whole, in its own shape. */
export const plainComposition = (photo: Photo): Composition => ({
  ...blankComposition('single', 'original'),
  layers: [{ id: 'photo', kind: 'photo', photo }],
});

/** An imported photo is its own slide until it is edited; saving it scales it to 1080 px. */
export const photoPart = (media: Media): Part & { composition: Composition } => ({
  composition: plainComposition(photoOf({ media })),
  slides: [media],
});
