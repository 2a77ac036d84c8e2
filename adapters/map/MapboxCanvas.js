import { Camera, Images, MapView } from '@rnmapbox/maps';
import { wrapLongitude } from '@wendwell/functions/domain/geo';
import { useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapboxSource from './MapboxSource';
import { MAPBOX_STYLE_URLS } from './mapboxStyles';
import { PIN_IMAGES } from './mapSources';
import { MAX_ZOOM } from './viewport';

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

function toCameraStop({ center, zoom }) {
  return { centerCoordinate: [center.lng, center.lat], zoomLevel: zoom };
}

function toPosition([lng, lat]) {
  return { lat, lng: wrapLongitude(lng) };
}

export default function MapboxCanvas({
  ref,
  initialCamera,
  colorScheme,
  isInteractive,
  bottomPadding,
  shapes,
  onLoad,
  onCameraChange,
  onFeaturePress,
  onPress,
}) {
  const cameraRef = useRef(null);
  const placeSourceRef = useRef(null);
  const onFeaturePressRef = useRef(onFeaturePress);
  const defaultCameraStop = useMemo(() => toCameraStop(initialCamera), [initialCamera]);

  useLayoutEffect(() => {
    onFeaturePressRef.current = onFeaturePress;
  });

  useImperativeHandle(ref, () => ({
    setCamera(camera, animationDuration) {
      const animationMode = animationDuration > 0 ? 'flyTo' : 'none';
      cameraRef.current?.setCamera({ ...toCameraStop(camera), animationDuration, animationMode });
    },
    getClusterExpansionZoom: (cluster) => placeSourceRef.current.getClusterExpansionZoom(cluster),
    async getClusterLeaves(cluster) {
      const leafCount = cluster.properties.point_count;
      return (await placeSourceRef.current.getClusterLeaves(cluster, leafCount, 0)).features;
    },
  }));

  // A constant identity keeps the memoised sources from rendering.
  const handleSourcePress = useCallback(
    ({ features }) => onFeaturePressRef.current(features[0]),
    [],
  );

  function handleCameraChanged({ properties: { center, zoom }, gestures }) {
    onCameraChange({ center: toPosition(center), zoom }, gestures.isGestureActive);
  }

  const ornamentBottom = bottomPadding + ORNAMENT_MARGIN;
  return (
    <MapView
      style={styles.map}
      styleURL={MAPBOX_STYLE_URLS[colorScheme]}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android clips a TextureView to rounded corners, but not a SurfaceView.
      surfaceView={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onDidFinishLoadingStyle={onLoad}
      // Without a cached style the map is blank offline, but its camera still orders the list.
      onMapLoadingError={onLoad}
      onCameraChanged={handleCameraChanged}
      onPress={({ geometry }) => onPress(toPosition(geometry.coordinates))}
    >
      <Camera ref={cameraRef} defaultSettings={defaultCameraStop} maxZoomLevel={MAX_ZOOM} />
      <Images images={PIN_IMAGES} />
      <MapboxSource id="userPosition" shape={shapes.userPosition} colorScheme={colorScheme} />
      <MapboxSource
        ref={placeSourceRef}
        id="places"
        shape={shapes.places}
        colorScheme={colorScheme}
        isClustered
        onPress={handleSourcePress}
      />
      <MapboxSource
        id="selectedPlace"
        shape={shapes.selectedPlace}
        colorScheme={colorScheme}
        onPress={handleSourcePress}
      />
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
