import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { SLIDE_JPEG_QUALITY } from '@/constants/export';
import type { Media } from '@/lib/canvas/composition';
import { encodeOffThread, offThread } from '@/lib/device/skiaThread';

import { THUMBNAIL_QUALITY } from './codec';

const FORMATS = { png: ImageFormat.PNG, jpg: ImageFormat.JPEG };

/** The image must outlive the call. */
export const encodeImage = (image: SkImage, format: Media['format']) =>
  encodeOffThread(image, FORMATS[format], SLIDE_JPEG_QUALITY);

function base64Of(image: SkImage, format: ImageFormat, quality: number) {
  'worklet';
  return image.encodeToBase64(format, quality);
}

/** For a small image that is only shown. The address holds the file, so nothing needs deleting. */
export async function addressOf(image: SkImage, format: Media['format']) {
  const base64 = await offThread(base64Of, image, FORMATS[format], THUMBNAIL_QUALITY);
  return `data:image/${format === 'png' ? 'png' : 'jpeg'};base64,${base64}`;
}
