import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { COLOR_SCHEMES, type Colors } from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(COLOR_SCHEMES.light);
  const darkStyles = buildStyles(COLOR_SCHEMES.dark);

  return function useStyles(): Styles {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
