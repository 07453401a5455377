import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';

export * from './metrics';
export { toneColours, type Palette, type Tone } from './palette';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}

/** Builds a style sheet once per scheme, and returns the hook that picks between them. */
export function themedStyles<Styles>(build: (palette: Palette) => Styles): () => Styles {
  const [light, dark] = [build(lightPalette), build(darkPalette)];
  return function useStyles() {
    return usePalette() === darkPalette ? dark : light;
  };
}
