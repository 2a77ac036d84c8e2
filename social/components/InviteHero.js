import { View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import LandscapeIllustration from '../../common/illustrations/LandscapeIllustration';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import { radii, spacing } from '../../common/theme/theme';

export default function InviteHero({ avatar, title, children }) {
  const styles = useStyles();

  return (
    <Card isPadded={false}>
      <View style={styles.illustration}>
        <LandscapeIllustration variant="dusk" />
      </View>
      <View style={styles.body}>
        {avatar && <View style={styles.avatar}>{avatar}</View>}
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { aspectRatio: 2.4 },
  body: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xl },
  avatar: {
    alignSelf: 'center',
    marginTop: -64,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
