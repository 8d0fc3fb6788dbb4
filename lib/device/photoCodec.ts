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
import { rectOf, type Size } from '@/lib/picture/geometry';

import {
  importSizeOf,
  PHOTO_QUALITY,
  type PhotoCodec,
  type PhotoFile,
  type Previews,
  SAMPLE_SIZE,
  THUMBNAIL_QUALITY,
  thumbnailLayoutOf,
} from './codec';
import type { Bytes } from './fileStore';
import { type Keep, present, withDisposal } from './skiaObjects';
import { decodeSrgb } from './srgb';
import { loadUpright, takeBytes } from './systemImage';
import { withTemporaryFile } from './temporaryFile';

const longEdgeOf = ({ width, height }: Size) => Math.max(width, height);

async function decodeUpright(uri: string, file: PhotoFile) {
  const isLargeStill = longEdgeOf(file) > IMPORT_LONG_EDGE && !file.animated && file.type !== 'gif';
  const upright = await loadUpright(uri, isLargeStill ? IMPORT_LONG_EDGE : undefined).catch(
    () => null,
  );
  const isOpaque = file.type === 'jpg' || file.type === 'heic';
  return upright && takeBytes(upright, isOpaque ? SaveFormat.JPEG : SaveFormat.PNG);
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

/** The header's size, turned the way the decoder turned the photo. */
function sourceSizeOf(stored: Size, decoded: Size): Size {
  // A raw file's header describes only its embedded preview.
  if (longEdgeOf(decoded) >= longEdgeOf(stored)) return decoded;
  const { width, height } = stored;
  const isTurned = (width - height) * (decoded.width - decoded.height) < 0;
  return isTurned ? { width: height, height: width } : { width, height };
}

export const photoCodec: PhotoCodec = {
  // The system decodes the next photo while Skia encodes this one.
  lanes: 2,
  async convert(file) {
    const bytes = await withTemporaryFile(`photo.${file.type}`, file.bytes, (uri) =>
      decodeUpright(uri, file),
    );
    if (!bytes) return null;
    return withDisposal((keep) => {
      const decoded = keep(decodeSrgb(bytes));
      const size = importSizeOf(sizeOf(decoded));
      const photo = drawOnWhite(keep, decoded, size);
      return {
        ...size,
        source: sourceSizeOf(file, sizeOf(decoded)),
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
