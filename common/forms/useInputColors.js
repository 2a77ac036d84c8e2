import { Platform } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Returns the colour props of a TextInput. */
export function useInputColors() {
  const { colors } = useTheme();

  return {
    placeholderTextColor: colors.textSecondary,
    // Android draws `selectionColor` behind the text as it is, while iOS makes it translucent.
    selectionColor: Platform.OS === 'android' ? colors.textSelection : colors.accent,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
  };
}
