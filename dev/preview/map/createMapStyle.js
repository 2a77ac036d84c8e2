import { CLUSTER_OPTIONS, MAP_LAYERS } from '../../../adapters/map/mapSources';
import { fontFamilies } from '../../../common/theme/theme';
import { getServerUrl } from '../../stack/stacks';
import { previewStack } from '../previewStack';

const BASE_COLORS = {
  dark: { water: '#0D161D', land: '#252D2B', border: '#414B49', label: '#A9B1B0' },
  light: { water: '#BFDDEB', land: '#EEF1E6', border: '#C3C9B8', label: '#5B6270' },
};

function createBaseLayers({ water, land, border, label }) {
  const fromLayer = (sourceLayer) => ({ source: 'base', 'source-layer': sourceLayer });
  return [
    { id: 'water', type: 'background', paint: { 'background-color': water } },
    { id: 'land', type: 'fill', ...fromLayer('land'), paint: { 'fill-color': land } },
    {
      id: 'borders',
      type: 'line',
      ...fromLayer('borders'),
      paint: { 'line-color': border, 'line-width': 0.7 },
    },
    {
      id: 'grid',
      type: 'line',
      ...fromLayer('grid'),
      minzoom: 10,
      paint: { 'line-color': border, 'line-opacity': 0.3 },
    },
    {
      id: 'town-dots',
      type: 'circle',
      ...fromLayer('towns'),
      paint: { 'circle-color': label, 'circle-opacity': 0.6, 'circle-radius': 1.5 },
    },
    {
      id: 'town-names',
      type: 'symbol',
      ...fromLayer('towns'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [fontFamilies.regular],
        'text-size': 12,
        'text-anchor': 'bottom',
        'text-offset': [0, -0.3],
        'text-padding': 12,
      },
      paint: { 'text-color': label, 'text-halo-color': land, 'text-halo-width': 1 },
    },
  ];
}

// A style without `glyphs` draws text in the page's fonts, which do not include Mapbox's.
function withPageFont(layer) {
  if (!layer.layout?.['text-font']) return layer;
  return { ...layer, layout: { ...layer.layout, 'text-font': [fontFamilies.bold] } };
}

export function createMapStyle(colorScheme, shapes) {
  const appLayers = Object.entries(MAP_LAYERS[colorScheme]).flatMap(([source, layers]) =>
    layers.map((layer) => ({ ...withPageFont(layer), source })),
  );
  return {
    version: 8,
    sources: {
      base: {
        type: 'vector',
        tiles: [`${getServerUrl(previewStack, 'geo')}/tiles/{z}/{x}/{y}`],
        maxzoom: 18,
      },
      userPosition: { type: 'geojson', data: shapes.userPosition },
      selectedPlace: { type: 'geojson', data: shapes.selectedPlace },
      places: {
        type: 'geojson',
        data: shapes.places,
        cluster: true,
        clusterRadius: CLUSTER_OPTIONS.radius,
        clusterMaxZoom: CLUSTER_OPTIONS.maxZoom,
        maxzoom: CLUSTER_OPTIONS.sourceMaxZoom,
      },
    },
    layers: [...createBaseLayers(BASE_COLORS[colorScheme]), ...appLayers],
  };
}
