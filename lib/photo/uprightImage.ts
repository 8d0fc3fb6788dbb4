import { attemptAsync } from 'es-toolkit';
import { Platform } from 'react-native';

import { longEdgeOf, shrunkBy, type Size } from '@/lib/canvas/geometry';
import { decodeAt, decodeWhole, resizedImage, turnedImage } from '@/lib/device/systemImage';
import { withTemporaryFile } from '@/lib/device/temporaryFile';

import { type EncodedPhoto, PhotoMemoryError } from './codec';
import { makeRoom } from './decoderRoom';
import { MEMORY_BUDGET, planDecoding, stepsDown } from './decodingPlan';
import { takeOutTurn, turnedSize } from './orientation';

const TOO_LARGE =
  'is too large for a phone’s memory. Export it smaller, or as a baseline JPEG, and add that.';
const NO_ROOM =
  'couldn’t be opened, most likely for lack of memory. Close other apps and try again.';
const GLIMPSE_EDGE = 64;

/** Decoders seldom say why they fail. A file is sound if it can be decoded very small. */
async function lackedMemory(failure: unknown, uri: string, peakBytes: number) {
  if (peakBytes > MEMORY_BUDGET / 2 || String(failure).includes('OutOfMemory')) return true;
  const [, glimpse] = await attemptAsync(() => decodeAt(uri, GLIMPSE_EDGE));
  glimpse?.release();
  return glimpse !== null;
}

/** The header's size, turned the way the decoder turned the photo. */
function uprightSizeOf({ width, height }: Size, decoded: Size): Size {
  // A raw file's header describes only its embedded preview.
  if (longEdgeOf(decoded) >= Math.max(width, height)) {
    return { width: decoded.width, height: decoded.height };
  }
  const isTurned = (width - height) * (decoded.width - decoded.height) < 0;
  return isTurned ? { width: height, height: width } : { width, height };
}

async function loadShrunk(uri: string, header: Size, decodedEdge: number, keptEdge: number) {
  const decoded = await (decodedEdge < longEdgeOf(header)
    ? decodeAt(uri, decodedEdge)
    : decodeWhole(uri));
  const source = uprightSizeOf(header, decoded);
  // A decoder may round up.
  if (longEdgeOf(decoded) <= keptEdge + 1) return { image: decoded, source };
  const { width, height } = shrunkBy(source, keptEdge / longEdgeOf(source));
  const steps = stepsDown(longEdgeOf(decoded), keptEdge).map((times) => ({
    width: width * times,
    height: height * times,
  }));
  return { image: await resizedImage(decoded, steps), source };
}

/**
 * A photo upright, with the size that it had. Its long edge is `wanted` at most, or else what the
 * memory allows: less, or under twice that. Call this `inDecoder`, and release the image after use.
 */
export async function loadUpright(
  uri: string,
  photo: EncodedPhoto,
  wanted: number,
  fileCopies: number,
) {
  const untagged = takeOutTurn(photo.bytes);
  const plan = planDecoding({
    photo,
    wanted,
    os: Platform.OS,
    fileCopies: fileCopies + (untagged ? 1 : 0),
    needsTurning: Boolean(untagged),
  });
  if (!plan) throw new PhotoMemoryError(TOO_LARGE);
  const { decoded, kept, peakBytes, keptBytes } = plan;
  // A photo may turn out larger than its header said.
  const keptEdge = kept < longEdgeOf(photo) ? kept : Math.max(kept, wanted);
  makeRoom(peakBytes);

  const load = (from: string) =>
    loadShrunk(from, photo, decoded, keptEdge).catch(async (cause: unknown) => {
      throw (await lackedMemory(cause, from, peakBytes))
        ? new PhotoMemoryError(NO_ROOM, { cause })
        : cause;
    });
  if (!untagged) return { ...(await load(uri)), keptBytes };
  const { bytes, turn } = untagged;
  const { image, source } = await withTemporaryFile(`photo.${photo.type}`, bytes, load);
  const turning = turnedImage(image, turn).catch((cause: unknown) => {
    throw new PhotoMemoryError(NO_ROOM, { cause });
  });
  return { image: await turning, source: turnedSize(source, turn), keptBytes };
}
