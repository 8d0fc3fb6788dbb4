// A decoded picture in native memory, as expo-image and the manipulator pass between them. Like
// theirs it is upright and without camera data, and keeps its colour space unconverted.
import { randomUUID } from 'node:crypto';

import { sumBy } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

export const unreleasedImages = new Set();

/** How many bytes of bitmaps the phone has room for. */
export const bitmapMemory = { limit: Infinity };

/** Whether so many more pixels fit beside the images that are held. */
export const hasRoomFor = (pixels) =>
  4 * (pixels + sumBy([...unreleasedImages], ({ width, height }) => width * height)) <=
  bitmapMemory.limit;

export const OUT_OF_MEMORY = 'java.lang.OutOfMemoryError(Failed to allocate)';

export class NativeImage {
  constructor({ data, info }) {
    Object.assign(this, { data, width: info.width, height: info.height });
    unreleasedImages.add(this);
  }

  /** Takes a file's address or another image, and steps that each change a sharp pipeline. */
  static async from(source, steps = []) {
    if (source.data === null) throw new Error('Cannot use a shared object that was released');
    let result = { data: source.data ?? Buffer.from(await new File(source.uri ?? source).bytes()) };
    for (const step of steps.length > 0 ? steps : [(picture) => picture]) {
      const picture = await step(sharp(result.data, { autoOrient: true }).keepIccProfile());
      result = await picture.png({ compressionLevel: 0 }).toBuffer({ resolveWithObject: true });
    }
    return new NativeImage(result);
  }

  async saveAsync({ format = 'jpeg', compress = 1 } = {}) {
    const options = format === 'png' ? {} : { quality: compress * 100, chromaSubsampling: '4:4:4' };
    const file = new File(Paths.cache, `manipulated-${randomUUID()}.${format}`);
    file.write(await sharp(this.data).keepIccProfile().toFormat(format, options).toBuffer());
    return { uri: file.uri, width: this.width, height: this.height };
  }

  release() {
    this.data = null;
    unreleasedImages.delete(this);
  }
}
