import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Touchable from '../../common/components/Touchable';
import { spacing } from '../../common/theme/theme';
import { formatCountry, formatTimeAgo, joinDetails } from '../../common/translations/formatters';
import PlaceCover from '../../places/components/PlaceCover';
import FeedSentence from './FeedSentence';
import UserLink from './UserLink';

export default function NewFavouriteItem({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, place, createdAt } = item;
  const details = [
    t(`categories.${place.category}`),
    formatCountry(place.countryCode),
    formatTimeAgo(createdAt),
  ];

  return (
    <View style={styles.row}>
      <UserLink user={user} />
      <Touchable
        onPress={() => navigation.push('PlaceDetail', { placeId: place.id })}
        style={[styles.row, styles.place]}
      >
        <View style={styles.texts}>
          <FeedSentence item={item} />
          <AppText variant="secondary">{joinDetails(details)}</AppText>
        </View>
        <PlaceCover place={place} size={56} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1, gap: spacing.md },
  texts: { flex: 1 },
});
