import { Asset } from 'expo-asset';
import { Map as MapLibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { PIN_IMAGES } from '../../../adapters/map/mapSources';
import { MAX_ZOOM } from '../../../adapters/map/viewport';
import { createMapStyle } from './createMapStyle';

const PRESSABLE_LAYER_IDS = ['selected-pin', 'pins', 'cluster-halos'];

// Loaded at start, as a phone has them in its bundle, so that pins still draw offline.
const pinImagesPromise = Promise.all(
  Object.entries(PIN_IMAGES).map(async ([imageId, assetModule]) => {
    const image = Object.assign(new Image(), { src: Asset.fromModule(assetModule).uri });
    await image.decode();
    return [imageId, image];
  }),
);

function toPosition(lngLat) {
  const { lat, lng } = lngLat.wrap();
  return { lat, lng };
}

// Fast Refresh runs effects again with the removed map, which has no style.
function useSourceData(loadedMap, sourceId, shape) {
  useEffect(() => {
    if (loadedMap?.style) loadedMap.getSource(sourceId).setData(shape);
  }, [loadedMap, sourceId, shape]);
}

export default function MapLibreCanvas({
  ref,
  initialCamera,
  colorScheme,
  isInteractive,
  shapes,
  onLoad,
  onCameraChange,
  onFeaturePress,
  onPress,
}) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [loadedMap, setLoadedMap] = useState(null);

  useImperativeHandle(ref, () => ({
    setCamera: ({ center, zoom }, duration) => mapRef.current.easeTo({ center, zoom, duration }),
    getClusterExpansionZoom: ({ properties }) =>
      mapRef.current.getSource('places').getClusterExpansionZoom(properties.cluster_id),
    getClusterLeaves: ({ properties }) =>
      mapRef.current.getSource('places').getClusterLeaves(properties.cluster_id, Infinity, 0),
  }));

  const handleMove = useEffectEvent(({ target: map, originalEvent }) => {
    onCameraChange(
      { center: toPosition(map.getCenter()), zoom: map.getZoom() },
      Boolean(originalEvent) || map.scrollZoom.isZooming(),
    );
  });

  const handleStyleLoad = useEffectEvent((map, pinImages) => {
    pinImages.forEach(([imageId, image]) => map.addImage(imageId, image));
    setLoadedMap(map);
    handleMove({ target: map });
    onLoad();
  });

  const handleClick = useEffectEvent(({ target: map, point, lngLat }) => {
    const [feature] = map.queryRenderedFeatures(point, { layers: PRESSABLE_LAYER_IDS });
    if (feature) onFeaturePress(feature);
    else onPress(toPosition(lngLat));
  });

  const createMap = useEffectEvent((pinImages) => {
    const map = new MapLibreMap({
      container: containerRef.current,
      style: createMapStyle(colorScheme, shapes),
      center: initialCamera.center,
      zoom: initialCamera.zoom,
      maxZoom: MAX_ZOOM,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.once('style.load', () => handleStyleLoad(map, pinImages));
    map.on('move', (event) => handleMove(event));
    map.on('click', (event) => handleClick(event));

    const setIsBusy = (isBusy) => map.getContainer().setAttribute('aria-busy', isBusy);
    map.on('render', () => setIsBusy(true));
    map.on('idle', () => setIsBusy(false));
    mapRef.current = map;
    return map;
  });

  useEffect(() => {
    let isMounted = true;
    let map = null;
    pinImagesPromise.then((pinImages) => {
      if (isMounted) map = createMap(pinImages);
    });
    return () => {
      isMounted = false;
      setLoadedMap(null);
      map?.remove();
    };
  }, []);

  const applyColorScheme = useEffectEvent(() => {
    if (loadedMap?.style) loadedMap.setStyle(createMapStyle(colorScheme, shapes));
  });
  useEffect(() => {
    applyColorScheme();
  }, [colorScheme, loadedMap]);

  useSourceData(loadedMap, 'places', shapes.places);
  useSourceData(loadedMap, 'selectedPlace', shapes.selectedPlace);
  useSourceData(loadedMap, 'userPosition', shapes.userPosition);

  return <div ref={containerRef} aria-busy style={{ position: 'absolute', inset: 0 }} />;
}
