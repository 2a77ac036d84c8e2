import { themes } from '../../common/theme/theme';
import { MAX_ZOOM } from './viewport';

// The pin images have 3 pixels a point.
const PIN_SCALE = 1 / 3;
const SELECTED_PIN_SCALE = PIN_SCALE * 1.3;
const IS_CLUSTER = ['has', 'point_count'];

// Clustering continues at MAX_ZOOM, so that places on one coordinate never hide each other.
export const CLUSTER_OPTIONS = { radius: 44, maxZoom: MAX_ZOOM, sourceMaxZoom: MAX_ZOOM + 1 };

export const PIN_IMAGES = {
  'pin-accommodation': require('../../assets/pins/accommodation.png'),
  'pin-restaurant': require('../../assets/pins/restaurant.png'),
  'pin-activity': require('../../assets/pins/activity.png'),
  'pin-ngo': require('../../assets/pins/ngo.png'),
  'pin-other': require('../../assets/pins/other.png'),
};

export function toFeatureCollection(points) {
  return {
    type: 'FeatureCollection',
    features: points.map(({ id, category, lat, lng }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { placeId: id, category: category ?? 'other' },
    })),
  };
}

function getPinLayout(scale) {
  return {
    'icon-image': ['concat', 'pin-', ['get', 'category']],
    'icon-size': scale,
    'icon-allow-overlap': true,
  };
}

function getClusterRadius(baseRadius) {
  return ['step', ['get', 'point_count'], baseRadius, 100, baseRadius + 2, 1000, baseRadius + 4];
}

function createPlaceLayers(colors) {
  return [
    {
      id: 'cluster-halos',
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        'circle-color': colors.accent,
        'circle-opacity': 0.3,
        'circle-radius': getClusterRadius(22),
      },
    },
    {
      id: 'clusters',
      type: 'circle',
      filter: IS_CLUSTER,
      paint: { 'circle-color': colors.accent, 'circle-radius': getClusterRadius(17) },
    },
    {
      id: 'cluster-counts',
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['get', 'point_count_abbreviated'],
        'text-font': ['DIN Pro Bold', 'Arial Unicode MS Bold'],
        'text-size': 14,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.onAccent },
    },
    { id: 'pins', type: 'symbol', filter: ['!', IS_CLUSTER], layout: getPinLayout(PIN_SCALE) },
  ];
}

function createUserPositionLayers(colors) {
  return [
    {
      id: 'user-position-halo',
      type: 'circle',
      // Wider than a cluster, so that it shows around one that covers the dot.
      paint: { 'circle-color': colors.userLocation, 'circle-opacity': 0.3, 'circle-radius': 31 },
    },
    {
      id: 'user-position-dot',
      type: 'circle',
      paint: {
        'circle-color': colors.userLocation,
        'circle-radius': 6,
        'circle-stroke-color': 'white',
        'circle-stroke-width': 2.5,
      },
    },
  ];
}

function createLayersBySourceId({ colors }) {
  return {
    userPosition: createUserPositionLayers(colors),
    places: createPlaceLayers(colors),
    selectedPlace: [
      { id: 'selected-pin', type: 'symbol', layout: getPinLayout(SELECTED_PIN_SCALE) },
    ],
  };
}

/** Style-specification layers by colour scheme and source id, from bottom to top. */
export const MAP_LAYERS = {
  dark: createLayersBySourceId(themes.dark),
  light: createLayersBySourceId(themes.light),
};
