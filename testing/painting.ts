// Pictures for testing the painter, and ways to measure what it made.
import sharp from 'sharp';

import { resample } from '@/lib/photo/lanczos';
import { rowsOf } from '@/lib/photo/lanes';

import { pixelsOf } from './pictures';

/** Rings that get finer outwards, until they are two pixels apart at the edges. */
export function zonePlate(width, height) {
  const data = Buffer.alloc(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const phase = (x - width / 2) ** 2 / width + (y - height / 2) ** 2 / height;
      data[y * width + x] = Math.round(127.5 + 127.5 * Math.cos(Math.PI * phase));
    }
  }
  return sharp(data, { raw: { width, height, channels: 1 } }).toColourspace('srgb');
}

/** The RMS distance from grey, where a zone plate at `scale` is too fine to show. */
export function aliasingOf({ at, width, height }, scale) {
  let sum = 0;
  let count = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const fineness = Math.max(Math.abs((2 * x) / width - 1), Math.abs((2 * y) / height - 1));
      if (fineness < scale * 1.2) continue;
      sum += (at(x, y)[1] - 127.5) ** 2;
      count++;
    }
  }
  return Math.sqrt(sum / count);
}

/** The RGBA pixels, or the plane, that the taps describe, from just the samples that they read. */
export function resampled({ buffer }, across, down, layout = 'rgb') {
  const result = new Uint8Array(across.count * down.count * (layout === 'plane' ? 1 : 4));
  const target = rowsOf(result.buffer, across.count, layout === 'plane' ? layout : 'rgb');
  resample(rowsOf(buffer, across.span, layout), across, down, target);
  return result;
}

/** The pixels of slides laid side by side. */
export async function joined(slides) {
  const files = slides.map((slide) => Buffer.from(slide));
  const strip = sharp(files, { join: { across: files.length } });
  return pixelsOf(await strip.png({ compressionLevel: 0 }).toBuffer());
}

/** The largest and the mean difference, in levels, between two pictures of one size. */
export function differenceOf(a, b) {
  if (a.length !== b.length) throw new Error(`Sizes differ: ${a.length} and ${b.length} bytes.`);
  let largest = 0;
  let sum = 0;
  for (let at = 0; at < a.length; at++) {
    const difference = a[at] > b[at] ? a[at] - b[at] : b[at] - a[at];
    if (difference > largest) largest = difference;
    sum += difference;
  }
  return { largest, mean: sum / a.length };
}

/** Grain over broad shapes, which compresses and resamples about as slowly as a photograph. */
export async function photoLike(width, height, seed = 0) {
  const noise = (across, down, sigma) =>
    sharp({
      create: { width: across, height: down, channels: 3, noise: { type: 'gaussian', sigma } },
    }).png();
  const shapes = await noise(Math.ceil(width / 90) + seed, Math.ceil(height / 90), 50).toBuffer();
  const grain = await noise(512, 512, 7).toBuffer();
  return sharp(shapes)
    .resize(width, height, { fit: 'fill' })
    .composite([{ input: grain, tile: true, blend: 'overlay' }])
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Shaded patches of some colours, as a simple picture of a place. */
export function sceneryOf(colours, width, height) {
  const rgbs = colours.map((colour) => Buffer.from(colour.slice(1), 'hex'));
  const data = Buffer.alloc(width * height * 3);
  for (let at = 0; at < width * height; at++) {
    const [across, down] = [(at % width) / width, Math.floor(at / width) / height];
    const shade = 0.85 + 0.15 * Math.sin(9 * across + 5 * down);
    const rgb = rgbs[Math.floor(down * rgbs.length)];
    for (let channel = 0; channel < 3; channel++) data[at * 3 + channel] = rgb[channel] * shade;
  }
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** RGBA pixels as a camera takes them with so many stops too much of each channel. */
export const mislit = (rgba, stops) =>
  Uint8Array.from(rgba, (level, at) =>
    Math.min(255, Math.round(level * 2 ** ((stops[at % 4] ?? 0) / 2.2))),
  );
