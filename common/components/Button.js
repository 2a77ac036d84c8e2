import { ActivityIndicator } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'danger' };

/** `variant` is `primary`, `secondary` or `danger`; `size` is `regular` or `compact`. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading,
  disabled,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], styles[size], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={19} color={labelColor} />}
      <AppText
        variant={size === 'compact' ? 'bodyStrong' : 'row'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  regular: { minHeight: sizes.button },
  compact: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  label: { flexShrink: 1 },
}));
