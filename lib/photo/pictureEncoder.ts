import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { SLIDE_JPEG_QUALITY } from '@/constants/export';
import type { Media } from '@/lib/canvas/composition';

import type { Bytes } from '@/lib/device/fileStore';

export async function encodeImage(image: SkImage, format: Media['format']) {
  const type = format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG;
  const bytes = image.encodeToBytes(type, SLIDE_JPEG_QUALITY);
  if (!bytes) throw new Error('There isn’t enough memory to save this picture.');
  return bytes as Bytes;
}
