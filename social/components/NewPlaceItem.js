import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import { spacing } from '../../common/theme/theme';
import { formatTimeAgo } from '../../common/translations/formatters';
import FavouriteButton from '../../places/components/FavouriteButton';
import PlaceCover from '../../places/components/PlaceCover';
import PlaceMetaLine from '../../places/components/PlaceMetaLine';
import { formatTownAndCountry } from '../../places/services/placeFormatters';
import FeedSentence from './FeedSentence';
import UserLink from './UserLink';

export default function NewPlaceItem({ item }) {
  const navigation = useNavigation();
  const { user, place, createdAt } = item;

  return (
    <View style={styles.item}>
      <View style={styles.header}>
        <UserLink user={user}>
          <FeedSentence item={item} />
          <AppText variant="secondary">{formatTimeAgo(createdAt)}</AppText>
        </UserLink>
      </View>
      <View>
        <Card
          isPadded={false}
          onPress={() => navigation.push('PlaceDetail', { placeId: place.id })}
        >
          <PlaceCover place={place} style={styles.cover} />
          <View style={styles.caption}>
            <AppText variant="row">{place.name}</AppText>
            <PlaceMetaLine category={place.category} details={[formatTownAndCountry(place)]} />
          </View>
        </Card>
        <FavouriteButton place={place} variant="overlay" style={styles.favourite} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingBottom: spacing.xs },
  header: { flexDirection: 'row' },
  cover: { aspectRatio: 2.1 },
  caption: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
  favourite: { position: 'absolute', top: 10, right: 10 },
});
