import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import Touchable from '../../common/components/Touchable';
import { spacing } from '../../common/theme/theme';
import PlaceCover from '../../places/components/PlaceCover';
import PlaceMetaLine from '../../places/components/PlaceMetaLine';
import { formatTownAndCountry } from '../../places/services/placeFormatters';

/** A place of any status: its cover, name and area, then `children` as tags. */
export default function PlaceReviewRow({ place, onPress, children }) {
  const content = (
    <>
      <PlaceCover place={place} size={64} />
      <View style={styles.texts}>
        <View style={styles.row}>
          <AppText variant="row" style={styles.name}>
            {place.name}
          </AppText>
          {onPress && (
            <Icon name="chevron-forward" size={18} color="textSecondary" style={styles.chevron} />
          )}
        </View>
        <PlaceMetaLine category={place.category} details={[formatTownAndCountry(place)]} />
        <View style={styles.tags}>{children}</View>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
  name: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
  chevron: { marginTop: 2 },
});
