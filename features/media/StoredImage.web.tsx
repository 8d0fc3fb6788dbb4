import { StyleSheet, View } from 'react-native';

import type { StoredImageProps } from './storedImageProps';

/** In a browser expo-image renders three times for each new source, which a recycled tile feels. */
export function StoredImage({ uri, contentFit, style, onError }: StoredImageProps) {
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <img
          key={uri}
          src={uri}
          alt=""
          draggable={false}
          onError={onError}
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: contentFit }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
