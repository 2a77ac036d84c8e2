import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toFeatureCollection } from './mapSources';
import { useMapCamera } from './useMapCamera';
import { MAX_ZOOM, toCanvasCamera } from './viewport';

const NO_PLACES = [];
// Zooms past the level at which a cluster splits, so that its parts are clearly apart.
const CLUSTER_ZOOM_MARGIN = 0.5;

function useShapes({ places = NO_PLACES, selectedPlaceId, userPosition }) {
  return {
    places: useMemo(() => toFeatureCollection(places), [places]),
    selectedPlace: useMemo(
      () =>
        toFeatureCollection(
          selectedPlaceId ? places.filter(({ id }) => id === selectedPlaceId) : [],
        ),
      [places, selectedPlaceId],
    ),
    userPosition: useMemo(
      () => toFeatureCollection(userPosition ? [userPosition] : []),
      [userPosition],
    ),
  };
}

/** The map's behaviour. Canvas only draws it: Mapbox on a phone, MapLibre in the browser preview. */
export default function PlaceMap({
  ref,
  Canvas,
  style,
  initialCamera,
  colorScheme,
  isInteractive = true,
  padding: partialPadding,
  places,
  selectedPlaceId,
  userPosition,
  onCameraIdle,
  onPlacesPress,
  onPress,
}) {
  const padding = { top: 0, bottom: 0, ...partialPadding };
  const canvasRef = useRef(null);
  const [initialCanvasCamera] = useState(() => toCanvasCamera(initialCamera, padding));
  const mapCamera = useMapCamera({ canvasRef, initialCanvasCamera, padding, onCameraIdle });
  const shapes = useShapes({ places, selectedPlaceId, userPosition });

  useImperativeHandle(ref, () => ({
    getViewport: mapCamera.getCurrentViewport,
    moveCamera: (camera) => mapCamera.moveTo({ camera }),
    fitBounds: (bounds) => mapCamera.moveTo({ bounds }),
  }));

  async function openCluster(cluster) {
    const canvas = canvasRef.current;
    const expansionZoom = await canvas.getClusterExpansionZoom(cluster);
    if (expansionZoom > MAX_ZOOM) {
      const leaves = await canvas.getClusterLeaves(cluster);
      onPlacesPress?.(leaves.map((leaf) => leaf.properties.placeId));
      return;
    }
    const [lng, lat] = cluster.geometry.coordinates;
    const zoom = Math.min(expansionZoom + CLUSTER_ZOOM_MARGIN, MAX_ZOOM);
    mapCamera.moveTo({ camera: { center: { lat, lng }, zoom } }, { isUserGesture: true });
  }

  function handleFeaturePress(feature) {
    if (feature.properties.cluster) {
      // The source can be rebuilt between the tap and the query, which invalidates the cluster's id.
      openCluster(feature).catch((error) => console.warn('Cluster query failed:', error));
    } else {
      onPlacesPress?.([feature.properties.placeId]);
    }
  }

  return (
    <View
      style={[styles.container, !isInteractive && styles.static, style]}
      onLayout={mapCamera.handleLayout}
      testID="map"
    >
      <Canvas
        ref={canvasRef}
        initialCamera={initialCanvasCamera}
        colorScheme={colorScheme}
        isInteractive={isInteractive}
        bottomPadding={padding.bottom}
        shapes={shapes}
        onLoad={mapCamera.handleLoad}
        onCameraChange={mapCamera.handleCameraChange}
        onFeaturePress={handleFeaturePress}
        onPress={(position) => onPress?.(position)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
