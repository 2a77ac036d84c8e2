import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';

export default function PhotoCounter({ index, photoCount, style }) {
  const styles = useStyles();

  if (photoCount < 2) return null;
  return (
    <View style={[styles.counter, style]}>
      <AppText variant="tag" color="onPhoto">{`${index + 1} / ${photoCount}`}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
}));
