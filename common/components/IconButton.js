import { ActivityIndicator } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is `plain`, `floating` (over a map) or `overlay` (over a photo). */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'overlay' ? 'onPhoto' : 'text',
  iconSize = 22,
  isLoading,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  overlay: { backgroundColor: colors.photoOverlay },
}));
