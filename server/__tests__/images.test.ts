import sharp from 'sharp';

import { patternPicture } from '@/testing/pictures';

import { PHOTO_FORMATS, readImage } from '../desktop/images';

const check = (bytes) => readImage(bytes, PHOTO_FORMATS);
const encoded = (format, options) => patternPicture(200, 150).toFormat(format, options).toBuffer();

/** sharp can't write HEIC. It shares AVIF's container, and only the container is read. */
const heic = async () =>
  Buffer.from((await encoded('avif')).toString('latin1').replaceAll('avif', 'heic'), 'latin1');

async function animation() {
  const frames = [await encoded('png'), await patternPicture(200, 150).flip().png().toBuffer()];
  return sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
}

describe.each([
  ['JPEG', () => encoded('jpeg')],
  ['progressive JPEG', () => encoded('jpeg', { progressive: true })],
  ['PNG', () => encoded('png')],
  ['WebP', () => encoded('webp')],
  ['GIF', () => encoded('gif')],
  ['animated GIF', animation],
  ['AVIF', () => encoded('avif')],
  ['HEIC', heic],
])('%s', (_, draw) => {
  test('passes whole, and is refused when cut off', async () => {
    const bytes = await draw();
    await check(bytes);
    for (const share of [0.01, 0.5, 0.9]) {
      await expect(check(bytes.subarray(0, bytes.length * share))).rejects.toMatchObject({
        code: 'not_an_image',
      });
    }
  });
});

test('the HEIC above is one that sharp can’t decode', async () => {
  expect(await sharp(await heic()).metadata()).toMatchObject({ compression: 'hevc' });
});

test('other files are refused with the reason', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  await expect(check(Buffer.alloc(0))).rejects.toThrow('The file is empty.');
  for (const bytes of [Buffer.from('notes'), svg, await encoded('tiff')]) {
    await expect(check(bytes)).rejects.toThrow('not a readable JPEG, PNG, HEIC');
  }
});

test('a picture of too many pixels is refused from its header', async () => {
  const bytes = await encoded('jpeg');
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(20_000, frame + 5);
  bytes.writeUInt16BE(20_000, frame + 7);
  await expect(check(bytes)).rejects.toThrow('limit of 250 megapixels');
});
