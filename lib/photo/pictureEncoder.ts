import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { SLIDE_JPEG_QUALITY } from '@/constants/export';
import type { Media } from '@/lib/canvas/composition';
import { encodeOffThread, offThread } from '@/lib/device/skiaThread';

/** The image must outlive the call. */
export const encodeImage = (image: SkImage, format: Media['format']) =>
  encodeOffThread(image, format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, SLIDE_JPEG_QUALITY);

function base64Of(image: SkImage, format: ImageFormat, quality: number) {
  'worklet';
  return image.encodeToBase64(format, quality);
}

/** For a small image that is only shown. The address holds the file, so nothing needs deleting. */
export const jpegAddressOf = async (image: SkImage) =>
  `data:image/jpeg;base64,${await offThread(base64Of, image, ImageFormat.JPEG, SLIDE_JPEG_QUALITY)}`;
