import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Tag from '../../common/components/Tag';
import Touchable from '../../common/components/Touchable';
import { spacing } from '../../common/theme/theme';
import { useDistanceLabel } from '../hooks/useDistanceLabel';
import { formatArea, formatPlacePrice, formatPriceUnit } from '../services/placeFormatters';
import FavouriteButton from './FavouriteButton';
import PlaceCover from './PlaceCover';
import PlaceMetaLine from './PlaceMetaLine';

/**
 * A list row for the summary of a published place. It opens Place Detail, after calling `onOpen`.
 * The distance shows only with a `userPosition`.
 */
function PlaceRow({ place, userPosition, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distanceLabel = useDistanceLabel(userPosition, place);
  const areaLabel = formatArea(place, userPosition);

  function handlePress() {
    onOpen?.(place);
    navigation.push('PlaceDetail', { placeId: place.id });
  }

  return (
    <View>
      <Touchable onPress={handlePress} style={styles.row}>
        <PlaceCover place={place} size={96} />
        <View style={styles.texts}>
          <AppText variant="row" style={styles.name}>
            {place.name}
          </AppText>
          <PlaceMetaLine category={place.category} details={[areaLabel, distanceLabel]} />
          {place.impactTags.length > 0 && (
            <Tag label={t(`impactTags.${place.impactTags[0]}.label`)} />
          )}
          {place.priceFrom > 0 && (
            <AppText variant="secondary">
              {t('places.priceFrom')}{' '}
              <AppText variant="label">{`${formatPlacePrice(place)} ${formatPriceUnit(place)}`}</AppText>
            </AppText>
          )}
        </View>
      </Touchable>
      <FavouriteButton place={place} style={styles.favourite} />
    </View>
  );
}

export default memo(PlaceRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  name: { marginRight: spacing.xxl },
  favourite: { position: 'absolute', top: -9, right: -10 },
});
