import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { SLIDE_JPEG_QUALITY } from '@/constants/export';
import type { Media } from '@/lib/canvas/composition';

import { encodeOffThread } from '@/lib/device/skiaThread';

/** The image must outlive the call. */
export const encodeImage = (image: SkImage, format: Media['format']) =>
  encodeOffThread(image, format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, SLIDE_JPEG_QUALITY);
