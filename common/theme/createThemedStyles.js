import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme';

/** Returns a hook that gives the style sheet of `getStyles(colors)`, built once per colour scheme. */
export function createThemedStyles(getStyles) {
  const stylesByColorScheme = new Map();

  function getStyleSheet({ colorScheme, colors }) {
    if (!stylesByColorScheme.has(colorScheme)) {
      stylesByColorScheme.set(colorScheme, StyleSheet.create(getStyles(colors)));
    }
    return stylesByColorScheme.get(colorScheme);
  }

  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
