import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { TextStyle } from '@/lib/canvas/composition';
import { FACES } from '@/lib/render/faces';

/** The name that sets a view's text in one of the painter's faces, once that has loaded. */
export function useFace(font: TextStyle['font'], isBold = false) {
  const weight = isBold ? 'bold' : 'regular';
  const name = `picture-${font}-${weight}`;
  const [loaded, setLoaded] = useState<string>();
  useEffect(() => {
    // Without it the label is still readable, in the app's own font.
    void loadAsync(name, FACES[font][weight]).then(
      () => setLoaded(name),
      () => undefined,
    );
  }, [name, font, weight]);
  return loaded === name ? name : undefined;
}
