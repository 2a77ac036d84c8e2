import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../common/components/EmptyState';

/** Stands in for the map in a build that has no Mapbox access token. */
export default function MapPlaceholder({ padding = { top: 0, bottom: 0 } }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.placeholder, { paddingTop: padding.top, paddingBottom: padding.bottom }]}>
      <EmptyState isCompact icon="map-outline" tone="neutral" title={t('places.mapUnavailable')} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center' },
});
