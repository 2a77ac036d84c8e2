import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Icon from '../../../common/components/Icon';
import { spacing } from '../../../common/theme/theme';
import { formatNumber } from '../../../common/translations/formatters';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useFavouriteCount } from '../../hooks/useFavouriteCount';
import { useUserLocation } from '../../hooks/useUserLocation';
import { formatTownAndCountry } from '../../services/placeFormatters';
import PlaceMetaLine from '../PlaceMetaLine';

export default function PlaceHeading({ place }) {
  const { position } = useUserLocation();
  const distanceLabel = useDistanceLabel(position, place);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" selectable>
        {place.name}
      </AppText>
      <View style={styles.details}>
        <PlaceMetaLine
          category={place.category}
          details={[formatTownAndCountry(place), distanceLabel]}
        />
        {place.status === 'published' && <FavouriteCount place={place} />}
      </View>
    </View>
  );
}

function FavouriteCount({ place }) {
  const { t } = useTranslation();
  const count = useFavouriteCount(place);

  return (
    <View accessible role="img" aria-label={t('favourites.count', { count })} style={styles.count}>
      <Icon name="heart" size={14} color="favourite" />
      <AppText variant="secondary">{formatNumber(count)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
