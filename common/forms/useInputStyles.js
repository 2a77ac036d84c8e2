import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes } from '../theme/theme';

/** The box that text inputs and selects share. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
