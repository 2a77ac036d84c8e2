import { useNavigation } from '@react-navigation/native';
import PlaceReviewRow from '../../social/components/PlaceReviewRow';

/** A PlaceReviewRow that opens the place's moderation screen. */
export default function ModeratedPlaceRow({ place, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <PlaceReviewRow
      place={place}
      onPress={() => navigation.push('ModeratePlace', { placeId: place.id })}
      {...rowProps}
    />
  );
}
