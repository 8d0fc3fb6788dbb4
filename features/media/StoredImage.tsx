import { Image } from 'expo-image';

import type { StoredImageProps } from './storedImageProps';

export function StoredImage({ uri, contentFit, style, onError }: StoredImageProps) {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      contentFit={contentFit}
      cachePolicy="memory"
      onError={onError}
      style={style}
    />
  );
}
