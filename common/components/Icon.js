import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../theme/useTheme';

/** A decorative Ionicon. `color` is a colour token or a colour value from the theme. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
