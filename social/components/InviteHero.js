import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import LandscapeIllustration from '../../common/illustrations/LandscapeIllustration';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';

export default function InviteHero({ avatar, title, children }) {
  const styles = useStyles();

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.illustration}>
        <LandscapeIllustration variant="dusk" />
      </View>
      <View style={styles.body}>
        {avatar && <View style={styles.avatar}>{avatar}</View>}
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden' },
  illustration: { aspectRatio: 2.4 },
  body: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xl },
  avatar: {
    marginTop: -64,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  title: { alignSelf: 'stretch' },
}));
