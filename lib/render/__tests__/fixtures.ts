import { readMedia, saveMedia } from '@/lib/media/mediaFiles';
import { importWithOriginal, pickedFromBytes } from '@/lib/photo/importPhoto';
import { canvasOf, cropped } from '@/testing/compositions';
import { pixelsOf } from '@/testing/pictures';

import { renderPart } from '../render';

export async function stored(picture, format = 'png') {
  const { data, info } = await picture.toFormat(format).toBuffer({ resolveWithObject: true });
  return saveMedia(new Uint8Array(data), { format, width: info.width, height: info.height });
}

export const slidesOf = async (composition) =>
  Promise.all((await renderPart(composition)).slides.map(readMedia));

export const exported = async (composition) => pixelsOf((await slidesOf(composition))[0]);

/** The smallest rectangle around the pixels that `isInside` accepts. */
export function boundsOf({ data, width }, isInside) {
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  let count = 0;
  for (let at = 0; at < data.length; at += 3) {
    if (!isInside(data[at], data[at + 1], data[at + 2])) continue;
    const [x, y] = [(at / 3) % width, Math.floor(at / 3 / width)];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    bottom = y;
    count++;
  }
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1, count };
}

export async function sliceOf(file, { photo, ratio = '1:1', ...fields } = {}) {
  const bytes = new Uint8Array(await (file.png?.({ compressionLevel: 1 }).toBuffer() ?? file));
  const { media, original } = await importWithOriginal(pickedFromBytes('panorama', bytes));
  return canvasOf('slice', [cropped(media, photo, original)], { ratio, ...fields });
}
