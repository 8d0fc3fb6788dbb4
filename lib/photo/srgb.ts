// On phones, Skia's surfaces in main memory have no colour space, so a profile is ignored and a
// Display P3 photo comes out dull. But a recording that is used as a shader is first drawn on an
// sRGB surface of Skia's own, which converts from any profile without the GPU.
import type { ImageInfo, SkCanvas, SkImage } from '@shopify/react-native-skia';
import { isEqual, range } from 'es-toolkit';

import type { Size } from '@/lib/canvas/geometry';
import type { Bytes } from '@/lib/device/fileStore';
import { AlphaType, BlendMode, FilterMode, Skia, TileMode } from '@/lib/device/skia';
import { type Keep, present, withDisposal } from '@/lib/device/skiaObjects';
import { buildImage } from '@/lib/device/skiaSurface';
import { drawOn, offThread } from '@/lib/device/skiaThread';

import { conversionFor } from './color/conversion';
import { type Conversion, convertToSrgb } from './color/convertToSrgb';
import { DAMAGED_PHOTO, UNOPENED_PHOTO } from './photoSource';
import { rgbaLayout } from './rgba';

/** Skia would scale down a recording of more than 2048 × 2048 pixels. */
const BAND_PIXELS = 4e6;
/** Skia draws nothing, and says nothing, when decoding fails. This colour is then still there. */
const UNDRAWN = { color: '#ff00ff33', premultiplied: [0x33, 0, 0x33, 0x33] };

function replacingPaint(keep: Keep) {
  const paint = keep(Skia.Paint());
  paint.setBlendMode(BlendMode.Src);
  return paint;
}

function copyBand(canvas: SkCanvas, image: SkImage, top: number, { width, height }: Size) {
  withDisposal((keep) => {
    const band = Skia.XYWHRect(0, 0, width, height);
    const from = Skia.XYWHRect(0, top, width, height);
    canvas.drawImageRect(image, from, band, replacingPaint(keep));
  });
}

function convertBand(canvas: SkCanvas, image: SkImage, top: number, size: Size) {
  withDisposal((keep) => {
    const band = Skia.XYWHRect(0, 0, size.width, size.height);
    const recorder = keep(Skia.PictureRecorder());
    const inSrgb = recorder.beginRecording(band);
    inSrgb.clear(Skia.Color(UNDRAWN.color));
    copyBand(inSrgb, image, top, size);
    const recording = keep(recorder.finishRecordingAsPicture());
    const paint = replacingPaint(keep);
    paint.setShader(keep(recording.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest)));
    canvas.drawRect(band, paint);
  });
}

function isUndrawn(canvas: SkCanvas, y: number) {
  const pixel = canvas.readPixels(0, y, rgbaLayout({ width: 1, height: 1 }));
  return !pixel || isEqual([...pixel], UNDRAWN.premultiplied);
}

function convertedPixels(canvas: SkCanvas, layout: ImageInfo, conversion: Conversion) {
  'worklet';
  const rgba = canvas.readPixels(0, 0, layout) as Bytes | null;
  if (rgba) convertToSrgb(rgba, conversion);
  return rgba;
}

/** Skia would clip an HDR picture's highlights, so its numbers take our own, slower conversion. */
async function toneMap(canvas: SkCanvas, size: Size, conversion: Conversion) {
  const layout = { ...rgbaLayout(size), alphaType: AlphaType.Unpremul };
  const rgba = present(await offThread(convertedPixels, canvas, layout, conversion));
  await drawOn(canvas, (on) =>
    withDisposal((keep) => {
      const data = keep(Skia.Data.fromBytes(rgba));
      copyBand(on, keep(Skia.Image.MakeImage(layout, data, size.width * 4)), 0, size);
    }),
  );
}

async function decodeOnWhite(bytes: Bytes, conversion: Conversion | null) {
  const image = withDisposal((keep) =>
    Skia.Image.MakeImageFromEncoded(keep(Skia.Data.fromBytes(bytes))),
  );
  if (!image) throw new Error(DAMAGED_PHOTO);
  const [width, height] = [image.width(), image.height()];
  const rows = Math.floor(BAND_PIXELS / width);
  const drawBand = conversion && !conversion.hdr ? convertBand : copyBand;

  return buildImage({ width, height }, async (canvas) => {
    const tops = range(0, height, rows);
    await drawOn(canvas, (on) => {
      on.clear(Skia.Color(UNDRAWN.color));
      for (const top of tops) {
        drawBand(on, image, top, { width, height: Math.min(rows, height - top) });
        on.translate(0, rows);
      }
    });
    if (tops.some((top) => isUndrawn(canvas, top))) throw new Error(UNOPENED_PHOTO);
    if (conversion?.hdr) await toneMap(canvas, { width, height }, conversion);
    await drawOn(canvas, (on) => on.drawColor(Skia.Color('white'), BlendMode.DstOver));
  }).finally(() => image.dispose());
}

/**
 * Decodes a JPEG or PNG into sRGB numbers, on white. One that is sRGB and opaque already keeps its
 * exact pixels. The caller disposes of the image.
 */
export const decodeSrgb = (bytes: Bytes) => decodeOnWhite(bytes, conversionFor(bytes));

/** As decodeSrgb, for stored media, which are known to be sRGB. */
export const decodeMedia = (bytes: Bytes) => decodeOnWhite(bytes, null);
