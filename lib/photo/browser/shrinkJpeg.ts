// Imports a large JPEG by its planes, without ever making its pixels at full size.
import { rectOf } from '@/lib/canvas/geometry';
import type { Bytes } from '@/lib/device/fileStore';
import { dissect } from '@/protocol/photoFile';

import { importSizeOf, thumbnailLayoutOf } from '../codec';
import { conversionFor } from '../color/conversion';
import { type Conversion, convertToSrgb } from '../color/convertToSrgb';
import { readProfile } from '../color/iccProfile';
import { rowsOf } from '../lanes';
import { type Turn, turnedSize } from '../orientation';
import { finish } from './decodeBitmap';
import { canvasOf } from './opaqueCanvas';
import { keptMemory, pixelsOfPlanes, type Planes, SHARING, shrinkPlanes } from './planes';

type Frame = VideoFrame & { rotation?: number; flip?: boolean };

const memory = { decoded: keptMemory(), imported: keptMemory(), thumbnail: keptMemory() };

/** Undefined for a profile that is left to the browser. */
function plainConversionFor(jpeg: Bytes) {
  const { icc } = dissect(jpeg);
  const profile = icc && readProfile(icc);
  if (!profile) return null;
  const isPlain = profile.space && !profile.hasLookUpTable && !profile.codes;
  return isPlain ? conversionFor(jpeg) : undefined;
}

/** It uses up the bytes. */
async function decodeFrame(data: Bytes): Promise<Frame> {
  const options = { type: 'image/jpeg', colorSpaceConversion: 'none' } as const;
  const decoder = new ImageDecoder({ ...options, data, transfer: [data.buffer] });
  return (await decoder.decode().finally(() => decoder.close())).image;
}

async function readFrame(frame: Frame) {
  const { format, visibleRect, rotation, flip = false } = frame;
  const sharing = SHARING[format ?? ''];
  if (!sharing || !visibleRect || rotation === undefined) return undefined;
  const { width, height } = visibleRect;
  if (width % sharing.width || height % sharing.height) return undefined;
  const samples = memory.decoded(frame.allocationSize());
  const layouts = await frame.copyTo(samples);
  const rows = layouts.map(({ offset, stride }) => rowsOf(samples, stride, 'plane', offset));
  const turn = { degrees: rotation, isMirrored: flip };
  return { planes: { width, height, sharing, rows }, turn };
}

async function uprightCanvasOf(planes: Planes, turn: Turn, conversion: Conversion | null) {
  const pixels = await pixelsOfPlanes(planes);
  if (conversion) convertToSrgb(pixels.data, conversion);
  const stored = canvasOf(pixels);
  const isUpright = turn.degrees === 0 && !turn.isMirrored;
  return isUpright ? stored : finish(stored.transferToImageBitmap(), turn, null);
}

/** The thumbnail is of the upright picture's middle, which is the middle as it is stored too. */
function thumbnailOf(imported: Planes, turn: Turn) {
  const { drawn, region } = thumbnailLayoutOf(turnedSize(imported, turn));
  const { width: x, height: y } = turnedSize({ width: region.x, height: region.y }, turn);
  const stored = { x, y, ...turnedSize(region, turn) };
  return shrinkPlanes(imported, turnedSize(drawn, turn), stored, memory.thumbnail);
}

async function shrink(jpeg: Bytes) {
  const conversion = plainConversionFor(jpeg);
  if (conversion === undefined) return undefined;
  const frame = await decodeFrame(jpeg);
  const decoded = await readFrame(frame).finally(() => frame.close());
  if (!decoded) return undefined;
  const { planes, turn } = decoded;
  const size = importSizeOf(planes);
  const imported = shrinkPlanes(planes, size, rectOf(size), memory.imported);
  return {
    source: turnedSize(planes, turn),
    picture: await uprightCanvasOf(imported, turn, conversion),
    thumbnail: await uprightCanvasOf(thumbnailOf(imported, turn), turn, conversion),
  };
}

/**
 * A JPEG at its imported size and as a thumbnail, upright and sRGB. It uses up the bytes. Undefined if
 * this browser can't do it this way. If the fault is the file's, decoding it as pixels says so.
 */
export const shrinkJpeg = (jpeg: Bytes) => shrink(jpeg).catch(() => undefined);
