import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../common/components/Banner';
import { useDependencies } from '../../common/dependencies';
import { spacing } from '../../common/theme/theme';
import { useUserLocation } from '../../places/hooks/useUserLocation';

/** Offers to enable location. Once the system will not prompt again, it opens Settings. */
export default function LocationBanner({ onLocate }) {
  const { t } = useTranslation();
  const { location } = useDependencies();
  const { permission } = useUserLocation();

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      icon="navigate"
      title={t('explore.locationTitle')}
      message={t('explore.locationOff')}
      actionLabel={t('explore.enable')}
      onAction={permission === 'denied' ? () => location.openSettings() : onLocate}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
