// The frame editor holds one frame or several, which share their settings.
import { z } from 'zod';

import { isSame } from '@/features/editor/draft';
import { refitted } from '@/features/editor/photoEdits';
import { draftLayersSchema } from '@/features/editor/text/textLayers';
import {
  centred,
  type FrameComposition,
  frameSchema,
  type Media,
  type Part,
  photosOf,
  type PlacedPhoto,
  type Ratio,
  type TextLayer,
  WHITE,
} from '@/lib/canvas/composition';

export const batchSchema = z.object({
  frames: z.array(frameSchema.extend({ textLayers: draftLayersSchema })),
  isCarousel: z.boolean(),
  /** Until there is a frame to hold it. */
  ratio: frameSchema.shape.ratio,
});
export type Batch = z.infer<typeof batchSchema>;

/** Runs on every frame of a gesture. */
const settingsOf = ({ photo: _photo, textLayers: _text, ...settings }: FrameComposition) =>
  settings;

/** The whole photo, on white: nothing is cropped until the person asks. */
const plainFrame = (media: Media, ratio: Ratio): FrameComposition => ({
  layout: 'frame',
  ratio,
  paddingPx: 72,
  footPx: 0,
  radiusPx: 0,
  bgColor: WHITE,
  bgBlur: false,
  photo: centred(media, 'fit'),
  textLayers: [],
});

export const withFit = (frame: FrameComposition, fit: PlacedPhoto['fit']) =>
  frame.photo.fit === fit ? frame : { ...frame, photo: refitted(fit)(frame.photo) };

export const withPhoto = (frame: FrameComposition, media: Media) => ({
  ...frame,
  photo: centred(media, frame.photo.fit),
});

/** Frames open as they were; every other photo of the post gets a frame like the first one. */
export function batchFrom(parts: Part[], fixedRatio?: Ratio): Batch {
  const compositions = parts.map((part) => part.composition);
  const model = compositions.find((composition) => composition.layout === 'frame');
  const ratio = fixedRatio ?? model?.ratio ?? '4:5';
  const frames = compositions.flatMap((composition) => {
    if (composition.layout === 'frame') return { ...composition, ratio };
    const textLayers = 'cells' in composition ? composition.textLayers : [];
    return photosOf(composition).map(({ media, quarterTurns, flipped }) => {
      const frame = withPhoto(model ?? plainFrame(media, ratio), media);
      return { ...frame, ratio, textLayers, photo: { ...frame.photo, quarterTurns, flipped } };
    });
  });
  return { frames, isCarousel: frames.length > 1, ratio };
}

const has = (layers: TextLayer[], { id }: TextLayer) => layers.some((layer) => layer.id === id);

/** New photos are framed like the one in view, with its text. */
export function withPhotos(batch: Batch, photos: Media[], model?: FrameComposition): Batch {
  const added = photos.map((media) => withPhoto(model ?? plainFrame(media, batch.ratio), media));
  return { ...batch, frames: [...batch.frames, ...added] };
}

/** Settings and new text go to every frame, and edits of a text to each frame that has it. */
export function withFrame(batch: Batch, index: number, edited: FrameComposition): Batch {
  const before = batch.frames[index];
  if (!before) return batch;
  const settings = isSame(settingsOf(before), settingsOf(edited)) ? {} : settingsOf(edited);

  const follow = (frame: FrameComposition) => {
    const next = { ...frame, ...settings };
    if (edited.textLayers !== before.textLayers) {
      next.textLayers = [
        ...frame.textLayers.filter((layer) => !has(before.textLayers, layer)),
        ...edited.textLayers.filter(
          (layer) => has(frame.textLayers, layer) || !has(before.textLayers, layer),
        ),
      ];
    }
    return edited.photo.fit === before.photo.fit ? next : withFit(next, edited.photo.fit);
  };
  return {
    ...batch,
    frames: batch.frames.map((frame, at) => (at === index ? edited : follow(frame))),
  };
}

export const isOnEvery = ({ frames }: Batch, layer: TextLayer) =>
  frames.every(({ textLayers }) => has(textLayers, layer));

/** Puts a text of the frame at `index` on all of the others, or takes it off them. */
export const withTextShared = (
  batch: Batch,
  index: number,
  layer: TextLayer,
  isShared: boolean,
): Batch => ({
  ...batch,
  frames: batch.frames.map((frame, at) => {
    const others = frame.textLayers.filter(({ id }) => id !== layer.id);
    return at === index ? frame : { ...frame, textLayers: isShared ? [...others, layer] : others };
  }),
});
