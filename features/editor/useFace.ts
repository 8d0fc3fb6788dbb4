import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

import { useResolved } from '@/components/useResolved';

async function load(face: number) {
  const name = `picture-${String(face).replace(/\W/g, '')}`;
  await loadAsync(name, face);
  return name;
}

/** Sets a view's text in the painter's faces, once they load. A phone takes one, and adds its own. */
export function useFace(...faces: number[]) {
  const used = Platform.OS === 'web' ? faces : faces.slice(0, 1);
  const names = useResolved(used.join(), () => Promise.all(used.map(load)), []);
  return names.join() || undefined;
}
