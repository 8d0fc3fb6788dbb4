// A photo's pixels at the size of a tile. They are kept for a while, so the next colours come quickly.
import { range, sumBy } from 'es-toolkit';
import pLimit from 'p-limit';

import {
  inWholePixels,
  overlapOf,
  type Rect,
  rectOf,
  shrunkBy,
  type Size,
} from '@/lib/canvas/geometry';
import type { PhotoFile, PhotoMark } from '@/lib/canvas/scene';
import { files } from '@/lib/device/files';
import { FilterMode, MipmapMode, Skia } from '@/lib/device/skia';
import { withDisposal, withImage } from '@/lib/device/skiaObjects';
import { paintImage } from '@/lib/device/skiaSurface';
import {
  type Pixels,
  previewNameOf,
  SAMPLE_SIZE,
  SKETCH_SIZE,
  thumbnailLayoutOf,
} from '@/lib/photo/codec';
import { drawnSize, type Patch } from '@/lib/photo/photoSource';
import { imageOf, pixelsOf } from '@/lib/photo/rgba';

import { grownBy } from './reach';
import { blurredCopy, copyAt } from './smallCopy';

const MOST_BYTES = 48e6;
/** A crop that is off by no more than this share of its width is the thumbnail's own. */
const SAME_CROP = 0.005;
const FILTER_REACH = 2;

/** The one that was used longest ago comes first. */
const kept = new Map<string, { loading: Promise<Pixels>; bytes: number }>();
const inTurn = pLimit(2);

export const forgetTiles = () => kept.clear();

async function remembered(key: string, load: () => Promise<Pixels>) {
  const entry = kept.get(key) ?? { loading: inTurn(load), bytes: 0 };
  kept.delete(key);
  kept.set(key, entry);
  const pixels = await entry.loading.catch((error: unknown) => {
    kept.delete(key);
    throw error;
  });
  entry.bytes = pixels.rgba.length;
  for (const oldest of kept.keys()) {
    if (sumBy([...kept.values()], ({ bytes }) => bytes) <= MOST_BYTES) break;
    kept.delete(oldest);
  }
  return pixels;
}

async function readThumbnail(file: PhotoFile) {
  const jpeg = await files.read('thumbnails', previewNameOf(file, 'thumbnail'));
  if (!jpeg) throw new Error('This photo has no thumbnail.');
  return withDisposal((keep) =>
    pixelsOf(keep(Skia.Image.MakeImageFromEncoded(keep(Skia.Data.fromBytes(jpeg))))),
  );
}

async function shrinkToSketch(thumbnail: Pixels) {
  const size = shrunkBy(thumbnail, SKETCH_SIZE.width / thumbnail.width);
  const image = imageOf(thumbnail);
  const sketch = paintImage(size, (canvas) => {
    canvas.scale(size.width / thumbnail.width, size.height / thumbnail.height);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  });
  return withImage(sketch, pixelsOf).finally(() => image.dispose());
}

/** Single RGBA pixels from all over a thumbnail. Averages would hide which of them are burnt out. */
export async function pickPixels(file: PhotoFile) {
  const { rgba, width, height } = await remembered(file.sha256, () => readThumbnail(file));
  const along = (length: number, count: number) =>
    range(count).map((index) => Math.floor(((index + 0.5) * length) / count));
  const starts = along(height, SAMPLE_SIZE.height).flatMap((y) =>
    along(width, SAMPLE_SIZE.width).map((x) => (y * width + x) * 4),
  );
  return Uint8Array.from(starts.flatMap((at) => [...rgba.subarray(at, at + 4)]));
}

export const scaled = ({ x, y, width, height }: Rect, from: Size, to: Size): Rect => {
  const [across, down] = [to.width / from.width, to.height / from.height];
  return { x: x * across, y: y * down, width: width * across, height: height * down };
};

function isThumbnailOf(mark: PhotoMark, region: Rect) {
  const layout = thumbnailLayoutOf(mark.file);
  const own = scaled(layout.region, layout.drawn, drawnSize(mark));
  return (['x', 'y', 'width', 'height'] as const).every(
    (side) => Math.abs(own[side] - region[side]) <= SAME_CROP * region.width,
  );
}

function cropped({ rgba, width }: Pixels, crop: Rect) {
  const rows = new Uint8Array(crop.width * crop.height * 4);
  for (let row = 0; row < crop.height; row++) {
    const from = ((crop.y + row) * width + crop.x) * 4;
    rows.set(rgba.subarray(from, from + crop.width * 4), row * crop.width * 4);
  }
  return imageOf({ ...crop, rgba: rows });
}

/** Null if the thumbnail is of another region, or there is none. The caller disposes of the image. */
export async function thumbnailPatch(mark: PhotoMark, region: Rect): Promise<Patch | null> {
  if (mark.isBlurred || !isThumbnailOf(mark, region)) return null;
  const load = () => readThumbnail(mark.file).then(shrinkToSketch);
  const small = await remembered(`${mark.file.sha256} sketch`, load).catch(() => null);
  return small && { image: imageOf(small), covers: region };
}

/** Gives at least `region` of the photo as it was taken, if it can at the mark's own size. The caller disposes of the image. */
export async function tilePatch(mark: PhotoMark, region: Rect): Promise<Patch> {
  const { file, isBlurred } = mark;
  const thumbnail = await thumbnailPatch(mark, region);
  if (thumbnail) return thumbnail;
  const drawn = drawnSize(mark);
  const size = drawn.width < file.width ? drawn : file;
  const key = `${file.sha256} ${isBlurred ? 'blurred' : `${size.width}x${size.height}`}`;
  const copy = await remembered(key, () =>
    withImage(isBlurred ? blurredCopy(file) : copyAt(file, size), pixelsOf),
  );
  const needed = grownBy(inWholePixels(scaled(region, drawn, copy)), FILTER_REACH);
  const crop = overlapOf(needed, rectOf(copy));
  return { image: cropped(copy, crop), covers: scaled(crop, copy, drawn) };
}
