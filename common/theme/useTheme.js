import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { themes } from './theme';

function subscribeToAppearance(onChange) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getTheme() {
  return Appearance.getColorScheme() === 'light' ? themes.light : themes.dark;
}

/** Returns `{ colorScheme, colors }` for the system's light or dark setting. */
export function useTheme() {
  return useSyncExternalStore(subscribeToAppearance, getTheme);
}
