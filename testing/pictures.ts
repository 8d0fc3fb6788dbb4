// Fixtures are drawn, never downloaded.
import sharp from 'sharp';

export const flatPicture = (background, width = 900, height = 1200) =>
  sharp({ create: { width, height, channels: 3, background } });

/** Every pixel differs from its neighbours, so a shift by one shows. */
export function patternPicture(width, height) {
  const data = Buffer.alloc(width * height * 3);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data[at++] = (x * 7 + y) % 256;
      data[at++] = (x + y * 5) % 256;
      data[at++] = (x * 255) / width;
    }
  }
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** A picture as a file for the browser's picker, in the format that its name gives. */
export async function asFile(name, picture) {
  const format = name.endsWith('.png') ? 'png' : 'jpeg';
  return { name, mimeType: `image/${format}`, buffer: await picture.toFormat(format).toBuffer() };
}

export async function pixelsOf(bytes) {
  const { data, info } = await sharp(Buffer.from(bytes))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const at = (x, y) => [...data.subarray((y * width + x) * 3, (y * width + x) * 3 + 3)];
  return { data, width, height, at };
}
