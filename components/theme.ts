import { useColorScheme } from 'react-native';

import { type Palette, palettes } from '@/constants/theme';

const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const usePalette = () => palettes[useScheme()];

/** Builds a file's styles once for each palette, and returns the hook that picks between them. */
export function themed<Styles>(build: (colors: Palette) => Styles) {
  const styles = { light: build(palettes.light), dark: build(palettes.dark) };
  return function useStyles() {
    return styles[useScheme()];
  };
}
