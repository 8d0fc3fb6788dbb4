import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Media } from '@/lib/canvas/composition';
import { paletteOf } from '@/lib/photo/tone';

/** The heights of the bands, the main colour first. */
const BANDS = [4, 2, 1];

/** A tile as its three main colours. A flat picture has fewer. */
export function MainColours({ media }: { media: Media }) {
  const [found, setFound] = useState<{ media: Media; colors: string[] }>();
  useEffect(() => {
    let isCurrent = true;
    void paletteOf(media).then((colors) => isCurrent && setFound({ media, colors }));
    return () => void (isCurrent = false);
  }, [media]);
  const colors = found?.media === media ? found.colors.slice(0, BANDS.length) : [];
  return (
    <View testID="main-colour" style={[StyleSheet.absoluteFill, { backgroundColor: colors[0] }]}>
      {colors.map((backgroundColor, index) => (
        <View key={index} testID="colour-band" style={{ flex: BANDS[index], backgroundColor }} />
      ))}
    </View>
  );
}
