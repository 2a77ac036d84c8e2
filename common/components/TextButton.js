import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** An accent-coloured text action. Its 44 pt target takes the layout height of one line of text. */
export default function TextButton({
  label,
  variant = 'label',
  color = 'accent',
  style,
  ...touchableProps
}) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
  },
});
