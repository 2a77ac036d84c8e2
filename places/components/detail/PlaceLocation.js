import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import SectionHeader from '../../../common/components/SectionHeader';
import { spacing } from '../../../common/theme/theme';
import { formatFullAddress } from '../../services/placeFormatters';
import PlaceMiniMap from '../PlaceMiniMap';

export default function PlaceLocation({ place }) {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeader title={t('places.whereItIs')} />
      <PlaceMiniMap place={place} />
      <AppText color="textSecondary" selectable>
        {formatFullAddress(place)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
