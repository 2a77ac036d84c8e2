import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Screen from '../../common/components/Screen';
import SectionHeader from '../../common/components/SectionHeader';
import { spacing } from '../../common/theme/theme';
import VoicePhrases from '../components/VoicePhrases';
import WidgetGallery from '../components/WidgetGallery';
import WidgetInstructions from '../components/WidgetInstructions';

export default function WidgetsAndShortcutsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('widgets.title')}>
      <WidgetGallery />
      <AppText variant="secondary">{t('widgets.note')}</AppText>
      <SectionHeader title={t('widgets.instructions.title')} />
      <WidgetInstructions />
      <View style={styles.heading}>
        <SectionHeader
          title={t(Platform.OS === 'android' ? 'shortcuts.androidTitle' : 'shortcuts.iosTitle')}
        />
        <AppText variant="secondary">{t('shortcuts.hint')}</AppText>
      </View>
      <VoicePhrases />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
