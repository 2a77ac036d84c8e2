import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import { spacing } from '../../common/theme/theme';
import PlaceCover from '../../places/components/PlaceCover';

/** A place's thumbnail and name, with a line of `details` and then `children`. */
export default function BookingHeading({ place, details, coverSize = 56, children }) {
  return (
    <View style={styles.row}>
      <PlaceCover place={place} size={coverSize} />
      <View style={styles.texts}>
        <AppText variant="row">{place.name}</AppText>
        <AppText variant="secondary">{details}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 3 },
});
