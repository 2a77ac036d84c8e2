import { Text } from 'react-native';
import { typography } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

/** `variant` is a key of `typography` and `color` a colour token. */
export default function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  align = 'left',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
