// A JPEG holds brightness and colour as planes, the colour mostly at half size, and so does the
// imported copy. Shrinking the planes themselves is half the work of shrinking pixels.
import type { Size } from '@/lib/canvas/geometry';
import type { Bytes } from '@/lib/device/fileStore';
import { dissect } from '@/protocol/photoFile';
import { joined } from '@/protocol/photoFile/anatomy';

import { importSizeOf } from '../codec';
import { conversionFor } from '../color/conversion';
import { convertToSrgb } from '../color/convertToSrgb';
import { readProfile } from '../color/iccProfile';
import { resample } from '../lanczos';
import { type Rows, rowsOf } from '../lanes';
import { turnedSize } from '../orientation';
import { finish } from './decodeBitmap';
import { canvasOf } from './opaqueCanvas';
import { runsOf } from './resampleBitmap';

/** How many pixels, across and down, share a sample of colour. */
const SHARING: Record<string, Size> = {
  I420: { width: 2, height: 2 },
  I422: { width: 2, height: 1 },
  I444: { width: 1, height: 1 },
};
const JPEG_COLORS = {
  matrix: 'smpte170m',
  fullRange: true,
  primaries: 'bt709',
  transfer: 'iec61966-2-1',
} as const;

type Frame = VideoFrame & { rotation?: number; flip?: boolean };

/** Any other profile is left to the browser. */
function hasPlainColors(jpeg: Bytes) {
  const { icc } = dissect(jpeg);
  const profile = icc && readProfile(icc);
  return !profile || (profile.space && !profile.hasLookUpTable && !profile.codes);
}

async function decodeFrame(data: Bytes): Promise<Frame> {
  const decoder = new ImageDecoder({ data, type: 'image/jpeg', colorSpaceConversion: 'none' });
  return (await decoder.decode().finally(() => decoder.close())).image;
}

/** `drawn` may end in half a sample. */
function shrinkPlane(source: Rows, whole: Size, drawn: Size) {
  const [width, height] = [Math.ceil(drawn.width), Math.ceil(drawn.height)];
  const plane = new Uint8Array(width * height);
  const columns = runsOf(whole.width, drawn.width, 0, width);
  for (const down of runsOf(whole.height, drawn.height, 0, height)) {
    for (const across of columns) {
      const start = source.start + down.from * source.stride + across.from;
      const target = rowsOf(plane.buffer, width, 'plane', down.start * width + across.start);
      resample({ ...source, start }, across, down, target);
    }
  }
  return plane;
}

const over = (size: Size, by: Size) => ({
  width: size.width / by.width,
  height: size.height / by.height,
});

// Kept between photos, which a worker takes one at a time: fresh memory is slow to fill.
let samples = new ArrayBuffer(0);

async function shrinkFrame(frame: Frame, jpeg: Bytes) {
  const { format, visibleRect, rotation, flip = false } = frame;
  const sharing = SHARING[format ?? ''];
  if (!sharing || !visibleRect || rotation === undefined) return undefined;
  const colorSize = over(visibleRect, sharing);
  if (colorSize.width % 1 || colorSize.height % 1) return undefined;

  if (samples.byteLength < frame.allocationSize())
    samples = new ArrayBuffer(frame.allocationSize());
  const layouts = await frame.copyTo(samples);
  const size = importSizeOf({ width: visibleRect.width, height: visibleRect.height });
  const planes = layouts.map(({ offset, stride }, index) => {
    const plane = rowsOf(samples, stride, 'plane', offset);
    return index === 0
      ? shrinkPlane(plane, visibleRect, size)
      : shrinkPlane(plane, colorSize, { width: size.width / 2, height: size.height / 2 });
  });
  const small = new VideoFrame(joined(planes), {
    format: 'I420',
    codedWidth: size.width,
    codedHeight: size.height,
    colorSpace: JPEG_COLORS,
    timestamp: 0,
  });
  // Drawing the frame would leave a copy of it behind until the next collection.
  const pixels = new ImageData(size.width, size.height);
  await small.copyTo(pixels.data, { format: 'RGBA' }).finally(() => small.close());
  const conversion = conversionFor(jpeg);
  if (conversion) convertToSrgb(pixels.data, conversion);
  const stored = canvasOf(pixels);
  const turn = { degrees: rotation, isMirrored: flip };
  const canvas = rotation || flip ? finish(stored.transferToImageBitmap(), turn, null) : stored;
  return { source: turnedSize(visibleRect, turn), canvas };
}

/** A JPEG at its imported size, upright and sRGB. Undefined if this browser can't do it this way. */
export async function shrinkPlanes(jpeg: Bytes) {
  try {
    if (!hasPlainColors(jpeg)) return undefined;
    const frame = await decodeFrame(jpeg);
    return await shrinkFrame(frame, jpeg).finally(() => frame.close());
  } catch {
    // If the fault is the file's, decoding it as pixels says so.
    return undefined;
  }
}
