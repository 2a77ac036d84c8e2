import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../common/components/AppText';
import GradientOverlay from '../../common/illustrations/GradientOverlay';
import LandscapeIllustration from '../../common/illustrations/LandscapeIllustration';
import Logo from '../../common/illustrations/Logo';
import { spacing } from '../../common/theme/theme';
import { useTheme } from '../../common/theme/useTheme';

export default function SignInHero() {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { height } = useWindowDimensions();

  return (
    <View>
      <View style={{ height: Math.min(300, height * 0.33) }}>
        <LandscapeIllustration variant={colorScheme === 'dark' ? 'dusk' : 'dawn'} />
        <GradientOverlay
          color={colors.background}
          topOpacity={0}
          bottomOpacity={1}
          style={styles.fade}
        />
      </View>
      <View style={styles.texts}>
        <View style={styles.brand}>
          <Logo size={34} />
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
        </View>
        <AppText>{t('auth.tagline')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { bottom: -1, height: '22%' },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
