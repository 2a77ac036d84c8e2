import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { getCameraForBounds, getViewport } from '../../../adapters/map/viewport';

const MAP_SIZE = { width: 390, height: 400 };
const NO_PADDING = { top: 0, bottom: 0 };

/**
 * Has testID `map`, and a pin with testID `pin-<place id>` for each place. To pan it, call
 * fireEvent(map, 'pan', { center, zoom }). To tap it, call fireEvent.press(map, { lat, lng }).
 */
function FakeMapView({ ref, initialCamera, places = [], onCameraIdle, onPlacesPress, ...props }) {
  const cameraRef = useRef(initialCamera);
  const getCurrentViewport = () => getViewport(cameraRef.current, MAP_SIZE, NO_PADDING);

  function reportCamera({ center, zoom = initialCamera.zoom }, isUserGesture = false) {
    cameraRef.current = { center, zoom };
    onCameraIdle?.({ ...getCurrentViewport(), isUserGesture });
  }

  const reportInitialCamera = useEffectEvent(() => reportCamera(initialCamera));
  useEffect(() => reportInitialCamera(), []);

  useImperativeHandle(ref, () => ({
    getViewport: getCurrentViewport,
    moveCamera: (camera) => reportCamera(camera),
    fitBounds: (bounds) => reportCamera(getCameraForBounds(bounds, MAP_SIZE, NO_PADDING)),
  }));

  return (
    <View {...props} testID="map" places={places} onPan={(camera) => reportCamera(camera, true)}>
      {places.map(({ id }) => (
        <View key={id} testID={`pin-${id}`} onPress={() => onPlacesPress([id])} />
      ))}
    </View>
  );
}

export function createFakeMap() {
  return {
    isAvailable: true,
    MapView: FakeMapView,
    downloadPack: jest.fn(async () => ({ byteCount: 1_000_000 })),
    removePack: jest.fn(async () => {}),
  };
}
