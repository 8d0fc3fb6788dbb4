// The system's decoders read, turn and shrink a photo off the main thread. Skia then settles its
// colours and encodes it, which leaves no metadata behind.
import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { SaveFormat } from 'expo-image-manipulator';

import { IMPORT_LONG_EDGE } from '@/constants/limits';
import { rectOf, type Size } from '@/lib/canvas/geometry';

import {
  type EncodedPhoto,
  importSizeOf,
  PHOTO_QUALITY,
  type PhotoCodec,
  type Previews,
  SAMPLE_SIZE,
  THUMBNAIL_QUALITY,
  thumbnailLayoutOf,
} from './codec';
import type { Bytes } from '@/lib/device/fileStore';
import { type Keep, present, withDisposal } from '@/lib/device/skiaObjects';
import { decodeSrgb } from './srgb';
import { loadUpright, takeBytes } from './systemImage';
import { withTemporaryFile } from '@/lib/device/temporaryFile';

/** A file that Skia can read, or null if the system can't decode this one. */
async function decodeUpright(uri: string, file: EncodedPhoto) {
  const upright = await loadUpright(uri, file, IMPORT_LONG_EDGE).catch(() => null);
  if (!upright) return null;
  const isOpaque = file.type === 'jpg' || file.type === 'heic';
  const bytes = await takeBytes(upright.image, isOpaque ? SaveFormat.JPEG : SaveFormat.PNG);
  return { bytes, source: upright.source };
}

const sizeOf = (image: SkImage) => ({ width: image.width(), height: image.height() });

/** Draws the image at a size, and keeps a region of that. */
function drawOnWhite(keep: Keep, image: SkImage, drawn: Size, region = rectOf(drawn)) {
  const surface = keep(Skia.Surface.Make(region.width, region.height));
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.translate(-region.x, -region.y);
  canvas.scale(drawn.width / image.width(), drawn.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  return keep(surface.makeImageSnapshot());
}

const jpegOf = (image: SkImage, quality: number) =>
  present(image.encodeToBytes(ImageFormat.JPEG, quality)) as Bytes;

function previewsOf(keep: Keep, image: SkImage): Previews {
  const { drawn, region } = thumbnailLayoutOf(sizeOf(image));
  const thumbnail = drawOnWhite(keep, image, drawn, region);
  const sample = drawOnWhite(keep, thumbnail, SAMPLE_SIZE).readPixels(0, 0, {
    ...SAMPLE_SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return { thumbnail: jpegOf(thumbnail, THUMBNAIL_QUALITY), sample: present(sample) as Bytes };
}

export const photoCodec: PhotoCodec = {
  // The system decodes the next photo while Skia encodes this one.
  lanes: 2,
  async convert(file) {
    const upright = await withTemporaryFile(`photo.${file.type}`, file.bytes, (uri) =>
      decodeUpright(uri, file),
    );
    if (!upright) return null;
    return withDisposal((keep) => {
      const decoded = keep(decodeSrgb(upright.bytes));
      const size = importSizeOf(sizeOf(decoded));
      const photo = drawOnWhite(keep, decoded, size);
      return {
        ...size,
        source: upright.source,
        jpeg: jpegOf(photo, PHOTO_QUALITY),
        ...previewsOf(keep, photo),
      };
    });
  },
  async preview(bytes) {
    // Skia blocks the thread, so taps get a turn between pictures.
    await new Promise((resolve) => setTimeout(resolve));
    return withDisposal((keep) => {
      const data = keep(Skia.Data.fromBytes(bytes));
      return previewsOf(keep, keep(Skia.Image.MakeImageFromEncoded(data)));
    });
  },
};
