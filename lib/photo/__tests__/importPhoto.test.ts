import { Directory, Paths } from 'expo-file-system';
import sharp from 'sharp';

import { files } from '@/lib/device/files';
import { listStoredFiles } from '@/lib/storage/cleanUp';
import { readMedia } from '@/lib/media/mediaFiles';
import { unreleasedImages } from '@/testing/nativeImage';
import { manageColorLikeAPhone } from '@/testing/phoneColor';
import {
  badFiles,
  cameraJpeg,
  cornerError,
  cutOff,
  goodFiles,
  quarteredPicture,
  transparentPng,
} from '@/testing/photoFiles';
import { flatPicture, pixelsOf } from '@/testing/pictures';

import { UnreadablePhotoError } from '../header';
import { importPhoto, importWithOriginal, pickedFromBytes } from '../importPhoto';
import { readOriginal } from '@/lib/media/originals';
import { thumbnailUri } from '../thumbnails';
import { paletteOf, toneOf } from '../tone';

const picked = (buffer, name = 'photo.jpg') => pickedFromBytes(name, new Uint8Array(buffer));
const imported = async (picture) => importPhoto(picked(await picture.png().toBuffer()));

beforeAll(manageColorLikeAPhone);

test('every orientation, colour space, format and name arrives upright, in sRGB and bare', async () => {
  for (const { name, buffer } of await goodFiles()) {
    const media = await importPhoto(picked(buffer, name));
    const stored = Buffer.from(await readMedia(media));
    const { width, height, format, exif, xmp } = await sharp(stored).metadata();
    expect({ name, width, height, format, exif, xmp }).toEqual({
      name,
      width: 120,
      height: 80,
      format: 'jpeg',
    });
    expect([name, await cornerError(stored)]).toEqual([name, expect.closeTo(0, -1)]);
  }
});

test('a large photo shrinks to 2160 px, and its original is kept at full size without its location', async () => {
  const file = await cameraJpeg(6, 600, 2700);
  const { media, original } = await importWithOriginal(picked(file));
  expect(media).toMatchObject({ width: 480, height: 2160 });
  expect(await cornerError(await readMedia(media))).toBeLessThan(5);
  expect(original).toMatchObject({ width: 600, height: 2700 });
  const kept = Buffer.from(await readOriginal(original));
  expect([file.includes('Pinhole'), kept.includes('Pinhole')]).toEqual([true, false]);
  expect((await sharp(kept).metadata()).autoOrient).toEqual({ width: 600, height: 2700 });

  expect(unreleasedImages.size).toBe(0);
  expect(new Directory(Paths.cache).list().map(({ name }) => name)).toEqual(['thumbnails']);
});

test('a transparent photo lands on white', async () => {
  const media = await importPhoto(picked(await transparentPng()));
  expect((await pixelsOf(await readMedia(media))).at(30, 40)).toEqual([255, 255, 255]);
});

test('a bad file is named with its reason, and stores nothing', async () => {
  const before = await listStoredFiles();
  const scrambled = (await quarteredPicture().png().toBuffer()).fill(9, 80, 140);
  const cut = ['png', 'webp', 'gif', 'avif'].map(async (type) => picked(await cutOff(type), type));
  const photos = [
    ...(await badFiles()).map(({ name, buffer }) => picked(buffer, name)),
    picked(Buffer.from('FUJIFILMCCD-RAW 0201'), 'DSCF1.RAF'),
    ...(await Promise.all(cut)),
    picked(scrambled, 'scrambled.png'),
    picked(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'a.svg'),
    { name: 'scan.tif', open: async () => ({ size: 200_000_001, bytes: () => fail('Read') }) },
    { name: 'gone.jpg', open: () => Promise.reject(new Error('ENOENT')) },
  ];
  const errors = await Promise.all(
    photos.map((photo) => importPhoto(photo).catch((error) => error)),
  );

  for (const error of errors) expect(error).toBeInstanceOf(UnreadablePhotoError);
  expect(errors.map(({ message }) => message)).toEqual([
    '“empty.jpg” is empty.',
    '“half.jpg” is cut off.',
    expect.stringContaining('“notes.jpg” isn’t a photo'),
    '“huge.png” has 260 megapixels. The limit is 250 megapixels.',
    expect.stringMatching(/“DSCF1.RAF” is a camera’s raw file.*Export it as a JPEG/),
    '“png” is cut off.',
    '“webp” is cut off.',
    '“gif” is cut off.',
    '“avif” is cut off.',
    expect.stringContaining('“scrambled.png” is damaged'),
    expect.stringContaining('“a.svg” isn’t a photo'),
    '“scan.tif” is 201 MB. The limit is 200 MB.',
    expect.stringContaining('“gone.jpg” couldn’t be read'),
  ]);
  expect(await listStoredFiles()).toEqual(before);
});

test('a JPEG cut off after its embedded preview is still found out', async () => {
  const [preview, cut] = [await flatPicture('red', 8, 8).jpeg().toBuffer(), await cutOff('jpeg')];
  const segment = Buffer.of(0xff, 0xed, (preview.length + 2) >> 8, preview.length + 2);
  const file = Buffer.concat([cut.subarray(0, 2), segment, preview, cut.subarray(2)]);
  await expect(importPhoto(picked(file))).rejects.toThrow('is cut off');
});

test('a thumbnail is the middle 3:4, and is made again once the system clears it', async () => {
  const middle = flatPicture('#3366cc', 600, 800).extend({
    left: 300,
    right: 300,
    background: 'red',
  });
  const media = await imported(middle);
  for (let round = 0; round < 2; round++) {
    expect(await thumbnailUri(media)).toContain(media.sha256);
    const thumbnail = await files.read('thumbnails', `${media.sha256}.jpg`);
    const { width, height, at } = await pixelsOf(thumbnail);
    expect([width, height]).toEqual([432, 576]);
    for (const x of [16, 415]) expect(at(x, 300)[2]).toBeCloseTo(0xcc, -1);
    await files.remove('thumbnails', await files.list('thumbnails'));
  }

  const missing = { ...media, sha256: '0'.repeat(64) };
  expect([await thumbnailUri(missing), await toneOf(missing)]).toEqual([null, null]);
});

test('a tone is the colour that catches the eye, with the lightness of the whole tile', async () => {
  const levels = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
  const near = (color) => levels(color).map((level) => expect.closeTo(level, -1));
  const grey = { bottom: 100, background: '#777777' };
  const sunset = await imported(flatPicture('#e07020', 120, 60).extend(grey));

  expect(levels((await toneOf(sunset)).color)).toEqual(near('#e07020'));
  expect((await paletteOf(sunset)).slice(0, 2).map(levels)).toEqual(
    ['#e07020', '#777777'].map(near),
  );
  for (const [color, lightness] of [
    ['#000', 0],
    ['#777', 0.5],
    ['#fff', 1],
  ]) {
    const tone = await toneOf(await imported(flatPicture(color, 30, 40)));
    expect(tone.lightness).toBeCloseTo(lightness, 1);
  }
});
