// On phones, Skia's ordinary surfaces ignore colour profiles, which leaves Display P3 photos dull.
// Only a P3 surface is colour-managed, so a tagged picture goes there first and on to sRGB by matrix.
import { AlphaType, ColorType, Skia, type SkImage, type SkPaint } from '@shopify/react-native-skia';

import { hasOwnColorSpace } from './colorProfile';
import type { Bytes } from '@/lib/device/fileStore';
import { type Keep, present, withDisposal } from '@/lib/device/skiaObjects';

// prettier-ignore
const LINEAR_P3_TO_SRGB = [
  1.2249402, -0.2249402, 0, 0, 0,
  -0.042057, 1.042057, 0, 0, 0,
  -0.0196376, -0.078636, 1.0982736, 0, 0,
  0, 0, 0, 1, 0,
];

function p3ToSrgbPaint(keep: Keep): SkPaint {
  const { ColorFilter } = Skia;
  const toLinear = keep(ColorFilter.MakeSRGBToLinearGamma());
  const matrix = keep(ColorFilter.MakeMatrix(LINEAR_P3_TO_SRGB));
  const toGamma = keep(ColorFilter.MakeLinearToSRGBGamma());
  const paint = keep(Skia.Paint());
  const inLinearSrgb = keep(ColorFilter.MakeCompose(matrix, toLinear));
  paint.setColorFilter(keep(ColorFilter.MakeCompose(toGamma, inLinearSrgb)));
  return paint;
}

function toSrgb(tagged: SkImage, keep: Keep) {
  const [width, height] = [tagged.width(), tagged.height()];
  const p3 = keep(Skia.Surface.MakeOffscreen(width, height, { colorSpace: 'display-p3' }));
  p3.getCanvas().clear(Skia.Color('transparent'));
  p3.getCanvas().drawImage(tagged, 0, 0);
  p3.flush();

  // Reading the pixels back drops the surface's tag and keeps its numbers.
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const pixels = present(keep(p3.makeImageSnapshot()).readPixels(0, 0, info)) as Uint8Array;
  const untagged = keep(Skia.Image.MakeImage(info, keep(Skia.Data.fromBytes(pixels)), width * 4));

  const srgb = keep(Skia.Surface.Make(width, height));
  srgb.getCanvas().drawImage(untagged, 0, 0, p3ToSrgbPaint(keep));
  return srgb.makeImageSnapshot();
}

/**
 * Decodes a JPEG or PNG of at most 8192 px a side into sRGB numbers. One that is sRGB already keeps
 * its exact pixels. The caller disposes of the image.
 */
export const decodeSrgb = (bytes: Bytes): SkImage =>
  withDisposal((keep) => {
    const image = present(Skia.Image.MakeImageFromEncoded(keep(Skia.Data.fromBytes(bytes))));
    return hasOwnColorSpace(bytes) ? toSrgb(keep(image), keep) : image;
  });
