import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/theme';
import Touchable from './Touchable';

/** A bordered surface. With `onPress` the whole card is a button. */
export default function Card({ onPress, isPadded = true, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: 14, gap: 10 },
}));
