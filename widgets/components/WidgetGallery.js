import { useNavigation } from '@react-navigation/native';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../common/dependencies';
import { useOpenExplore } from '../../common/hooks/useOpenExplore';
import LandscapeIllustration from '../../common/illustrations/LandscapeIllustration';
import { radii, spacing } from '../../common/theme/theme';
import { usePlaceIndex } from '../../places/hooks/usePlaceIndex';
import { useLocateUser, useUserLocation } from '../../places/hooks/useUserLocation';
import { buildWidgetSnapshot } from '../services/widgetSnapshot';
import WidgetLocationBanner from './WidgetLocationBanner';
import WidgetPreview from './WidgetPreview';

/** Both widgets with live data, and the location request that the nearest place needs. */
export default function WidgetGallery() {
  const openExplore = useOpenExplore();
  const navigation = useNavigation();
  const { location } = useDependencies();
  const [{ measurementSystem }] = useLocales();
  const summaries = usePlaceIndex((index) => index.summaries);
  const userLocation = useUserLocation();
  const { mutate: locateUser, isPending: isLocating, isError: hasLocateFailed } = useLocateUser();
  const { position } = userLocation;
  const permission = hasLocateFailed ? 'granted' : userLocation.permission;

  const { NearestPlace: nearestContent, NewestPlace: newestContent } = useMemo(
    () => buildWidgetSnapshot({ summaries, position, measurementSystem }),
    [measurementSystem, position, summaries],
  );

  function handleEnableLocation() {
    if (permission === 'denied') location.openSettings();
    else locateUser();
  }

  function handleWidgetPress({ state, placeId }) {
    if (state === 'place') navigation.push('PlaceDetail', { placeId });
    else if (state === 'noLocation') handleEnableLocation();
    else openExplore();
  }

  return (
    <>
      {!position && permission !== undefined && (
        <WidgetLocationBanner
          permission={permission}
          isLocating={isLocating}
          onEnable={handleEnableLocation}
        />
      )}
      <View style={styles.wallpaper}>
        <LandscapeIllustration variant="dusk" />
        <WidgetPreview content={nearestContent} onPress={() => handleWidgetPress(nearestContent)} />
        <WidgetPreview
          isWide
          content={newestContent}
          onPress={() => handleWidgetPress(newestContent)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
});
