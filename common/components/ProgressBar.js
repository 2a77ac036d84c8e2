import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/theme';

/** `progress` is from 0 to 1. */
export default function ProgressBar({ progress, label }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.skeleton },
  fill: { height: 6, minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
