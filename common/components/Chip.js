import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pill. `role` is `button`, or `radio`, `checkbox` or `tab` together with `isSelected`. */
export default function Chip({
  label,
  icon,
  color = 'text',
  iconColor = color,
  role,
  isSelected,
  isFloating,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const stateProps =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': role && isSelected };

  return (
    <Touchable role={role} style={[styles.target, style]} {...stateProps} {...touchableProps}>
      <View style={[styles.pill, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={isSelected ? 'onAccent' : iconColor} />}
        <AppText variant="label" color={isSelected ? 'onAccent' : color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: `0 1px 4px ${colors.shadow}` },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
