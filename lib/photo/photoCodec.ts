// The system's decoders read, turn and shrink a photo off the main thread. Skia then settles its
// colours and encodes it, which leaves no metadata behind.
import { FilterMode, ImageFormat, MipmapMode, type SkImage } from '@shopify/react-native-skia';

import { IMPORT_LONG_EDGE } from '@/constants/limits';
import { rectOf, type Size } from '@/lib/canvas/geometry';
import { withImage } from '@/lib/device/skiaObjects';
import { paintImage } from '@/lib/device/skiaSurface';
import { encodeOffThread } from '@/lib/device/skiaThread';
import { takeBytes } from '@/lib/device/systemImage';
import { withTemporaryFile } from '@/lib/device/temporaryFile';

import {
  type EncodedPhoto,
  importSizeOf,
  PHOTO_QUALITY,
  type PhotoCodec,
  PhotoMemoryError,
  type Previews,
  SAMPLE_SIZE,
  sizeWithin,
  THUMBNAIL_QUALITY,
  thumbnailLayoutOf,
} from './codec';
import { inDecoder } from './decoderRoom';
import { addressOf } from './pictureEncoder';
import { imageOf, rgbaOf } from './rgba';
import { decodeMedia, decodeSrgb } from './srgb';
import { loadUpright } from './uprightImage';

/** As picked, and as it is mended or kept. */
const FILE_COPIES = 2;

function asUndecodable(error: unknown) {
  if (error instanceof PhotoMemoryError) throw error;
  return null;
}

/** A file that Skia can read, or null if the system can't decode this one. */
async function decodeUpright(uri: string, file: EncodedPhoto, longEdge: number) {
  const upright = await loadUpright(uri, file, longEdge, FILE_COPIES).catch(asUndecodable);
  if (!upright) return null;
  const isOpaque = file.type === 'jpg' || file.type === 'heic';
  const bytes = await takeBytes(upright.image, isOpaque ? 'JPEG' : 'PNG');
  return { bytes, source: upright.source };
}

const readUpright = (file: EncodedPhoto, longEdge: number) =>
  withTemporaryFile(`photo.${file.type}`, file.bytes, (uri) =>
    inDecoder(decodeUpright, uri, file, longEdge),
  );

const sizeOf = (image: SkImage) => ({ width: image.width(), height: image.height() });

/** Draws the image at a size, and keeps a region of that. */
const scaled = (image: SkImage, drawn: Size, region = rectOf(drawn)) =>
  paintImage(region, (canvas) => {
    canvas.translate(-region.x, -region.y);
    canvas.scale(drawn.width / image.width(), drawn.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });

function thumbnailOf(image: SkImage) {
  const { drawn, region } = thumbnailLayoutOf(sizeOf(image));
  return scaled(image, drawn, region);
}

const previewsOf = (image: SkImage): Promise<Previews> =>
  withImage(thumbnailOf(image), async (thumbnail) => ({
    thumbnail: await encodeOffThread(thumbnail, ImageFormat.JPEG, THUMBNAIL_QUALITY),
    sample: await withImage(scaled(thumbnail, SAMPLE_SIZE), rgbaOf),
  }));

export const photoCodec: PhotoCodec = {
  // One photo may take the whole memory budget.
  lanes: 1,
  async convert(file) {
    const upright = await readUpright(file, IMPORT_LONG_EDGE);
    if (!upright) return null;
    const shrinking = withImage(decodeSrgb(upright.bytes), (decoded) =>
      scaled(decoded, importSizeOf(sizeOf(decoded))),
    );
    return withImage(shrinking, async (photo) => ({
      ...sizeOf(photo),
      source: upright.source,
      jpeg: await encodeOffThread(photo, ImageFormat.JPEG, PHOTO_QUALITY),
      ...(await previewsOf(photo)),
    }));
  },
  preview: (bytes) => withImage(decodeMedia(bytes), previewsOf),
  losslessThumbnail: async (picture) =>
    withImage(withImage(Promise.resolve(imageOf(picture)), thumbnailOf), (thumbnail) =>
      addressOf(thumbnail, 'png'),
    ),
  async pixels(file, longEdges) {
    const upright = await readUpright(file, Math.max(...longEdges));
    if (!upright) return null;
    return withImage(decodeSrgb(upright.bytes), async (decoded) => {
      const sizes = longEdges.map((longEdge) => sizeWithin(sizeOf(decoded), longEdge));
      const all = [];
      for (const size of sizes) {
        all.push({ ...size, rgba: await withImage(scaled(decoded, size), rgbaOf) });
      }
      return all;
    });
  },
  encode: async (pixels) =>
    withImage(Promise.resolve(imageOf(pixels)), (image) =>
      encodeOffThread(image, ImageFormat.JPEG, PHOTO_QUALITY),
    ),
};
