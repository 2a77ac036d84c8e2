import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../common/dependencies';
import { useTheme } from '../../common/theme/useTheme';
import MapPlaceholder from '../../places/components/MapPlaceholder';
import { useUserLocation } from '../../places/hooks/useUserLocation';

/** A pin opens its place. Places that share one coordinate go to `onStackPress(placeIds)`. */
export default function ExploreMap({ onStackPress, ...mapProps }) {
  const navigation = useNavigation();
  const { colorScheme } = useTheme();
  const { isAvailable, MapView } = useDependencies().map;
  const { position } = useUserLocation();
  const [selectedPlaceId, setSelectedPlaceId] = useState(null);

  function handlePlacesPress(placeIds) {
    if (placeIds.length > 1) {
      onStackPress(placeIds);
      return;
    }
    setSelectedPlaceId(placeIds[0]);
    navigation.navigate('PlaceDetail', { placeId: placeIds[0] });
  }

  if (!isAvailable) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <MapPlaceholder padding={mapProps.padding} />
      </View>
    );
  }
  return (
    <MapView
      colorScheme={colorScheme}
      userPosition={position}
      selectedPlaceId={selectedPlaceId}
      onPlacesPress={handlePlacesPress}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}
