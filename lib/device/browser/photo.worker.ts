import {
  type ImportedPhoto,
  importSizeOf,
  PHOTO_QUALITY,
  type Previews,
  SAMPLE_SIZE,
  type Size,
  THUMBNAIL_QUALITY,
  thumbnailSizeOf,
  tileCropOf,
} from '../codec';
import type { Bytes } from '../fileStore';
import { decodeBitmap } from './decodeBitmap';
import { answerRequests } from './workerCalls';

export interface CodecRequest {
  job: 'convert' | 'preview';
  bytes: Bytes;
}

type Picture = ImageBitmap | OffscreenCanvas;

function drawOnWhite(
  picture: Picture,
  { width, height }: Size,
  crop = { x: 0, y: 0, width: picture.width, height: picture.height },
) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The picture couldn’t be drawn.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height);
  return context;
}

async function jpegOf(canvas: OffscreenCanvas, quality: number) {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}

async function previewsOf(picture: Picture): Promise<Previews> {
  const crop = tileCropOf(picture);
  const { canvas } = drawOnWhite(picture, thumbnailSizeOf(crop), crop);
  const { width, height } = SAMPLE_SIZE;
  const { data } = drawOnWhite(canvas, SAMPLE_SIZE).getImageData(0, 0, width, height);
  return { thumbnail: await jpegOf(canvas, THUMBNAIL_QUALITY), sample: new Uint8Array(data) };
}

async function convert(bitmap: ImageBitmap): Promise<ImportedPhoto> {
  const source = { width: bitmap.width, height: bitmap.height };
  const size = importSizeOf(source);
  const { canvas } = drawOnWhite(bitmap, size);
  const jpeg = await jpegOf(canvas, PHOTO_QUALITY);
  return { ...size, source, jpeg, ...(await previewsOf(canvas)) };
}

answerRequests(async ({ job, bytes }: CodecRequest) => {
  const bitmap = await decodeBitmap(new Blob([bytes]));
  return (job === 'convert' ? convert : previewsOf)(bitmap).finally(() => bitmap.close());
});
