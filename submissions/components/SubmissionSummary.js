import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';

/** The top of a draft or submission card: `cover` beside the name, details and status `tag`. */
export default function SubmissionSummary({ cover, name, details, tag }) {
  const styles = useStyles();

  return (
    <View style={styles.summary}>
      <View style={styles.cover}>{cover}</View>
      <View style={styles.texts}>
        <AppText variant="row">{name}</AppText>
        <AppText variant="secondary">{details}</AppText>
        {tag}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: 'row', gap: spacing.md },
  cover: {
    width: 68,
    height: 68,
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.skeleton,
  },
  texts: { flex: 1, gap: 3 },
}));
