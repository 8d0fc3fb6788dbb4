import type { ImageContentFit, ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

export interface StoredImageProps {
  /** Undefined while it is looked up. A new one never shows the picture before it. */
  uri: string | undefined;
  contentFit: ImageContentFit;
  style: StyleProp<ImageStyle>;
  onError?: () => void;
}
