import { Appearance } from 'react-native';
import { create } from 'zustand';

import { type Palette, palettes } from '@/constants/theme';

const currentScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** In a browser, React Native's own hook misses a change that comes while its screen is covered. */
export const useScheme = create<keyof typeof palettes>(currentScheme);
Appearance.addChangeListener(() => useScheme.setState(currentScheme(), true));

export const usePalette = () => palettes[useScheme()];

/** Builds a file's styles once for each palette, and returns the hook that picks between them. */
export function themed<Styles>(build: (colors: Palette) => Styles) {
  const styles = { light: build(palettes.light), dark: build(palettes.dark) };
  return function useStyles() {
    return styles[useScheme()];
  };
}
