import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import StaleDataNotice from '../../../common/components/StaleDataNotice';
import { useRefreshControl } from '../../../common/hooks/useRefreshControl';
import { createThemedStyles } from '../../../common/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../common/theme/theme';
import ImpactTagList from '../ImpactTagList';
import PlacePhotoPager from '../PlacePhotoPager';
import PlaceActions from './PlaceActions';
import PlaceBookingBar from './PlaceBookingBar';
import PlaceDescription from './PlaceDescription';
import PlaceHeading from './PlaceHeading';
import PlaceLocation from './PlaceLocation';
import PlaceStatusBanner from './PlaceStatusBanner';
import PlaceTopBar from './PlaceTopBar';
import PlaceVisits from './PlaceVisits';

/** `place` is the document of `placeQuery`, or its summary until the document has loaded. */
export default function PlaceDetail({ place, placeQuery }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(placeQuery.refetch);
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const photoHeight = Math.min(320, useWindowDimensions().height * 0.38);
  // Summaries have no status field, and exist only for published places.
  const isPublished = (place.status ?? 'published') === 'published';

  function handleScroll({ nativeEvent }) {
    const topBarHeight = insets.top + sizes.button;
    setIsPhotoHidden(nativeEvent.contentOffset.y > photoHeight - radii.sheet - topBarHeight);
  }

  return (
    <View style={styles.screen}>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={32} refreshControl={refreshControl}>
        <PlacePhotoPager place={place} height={photoHeight} counterInset={radii.sheet} />
        <View style={[styles.body, { paddingBottom: insets.bottom + spacing.lg }]}>
          <PlaceHeading place={place} />
          {!isPublished && <PlaceStatusBanner place={place} />}
          <ImpactTagList impactTags={place.impactTags} />
          <PlaceActions place={place} isPublished={isPublished} />
          <StaleDataNotice query={placeQuery} />
          <PlaceDescription placeQuery={placeQuery} />
          <PlaceLocation place={place} />
          {place.status === 'published' && <PlaceVisits place={place} />}
        </View>
      </ScrollView>
      <PlaceTopBar place={place} isPublished={isPublished} isSolid={isPhotoHidden} />
      {isPublished && <PlaceBookingBar place={place} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingTop: 20,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
