import { useColorScheme } from 'react-native';
import { themes } from './theme';

/** Returns `{ colorScheme, colors }` for the system's light or dark setting. */
export function useTheme() {
  return useColorScheme() === 'light' ? themes.light : themes.dark;
}
