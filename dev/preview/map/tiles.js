import createTileIndex from 'geojson-vt';
import { feature, mesh } from 'topojson-client';
import tileEncoder from 'vt-pbf';
import atlas from 'world-atlas/countries-10m.json' with { type: 'json' };
import { TOWNS } from './towns.js';

const TILE_EXTENT = 4096;
const INDEX_OPTIONS = { maxZoom: 18, indexMaxZoom: 2, extent: TILE_EXTENT };
const POINT_GEOMETRY_TYPE = 1;
const LINE_GEOMETRY_TYPE = 2;
const GRID_CELL_COUNT = 8;

// Between towns the land is one flat colour, on which a pan would be invisible.
const GRID_FEATURE = {
  type: LINE_GEOMETRY_TYPE,
  tags: {},
  geometry: Array.from(
    { length: GRID_CELL_COUNT },
    (_, index) => ((index + 0.5) * TILE_EXTENT) / GRID_CELL_COUNT,
  ).flatMap((offset) => [
    [
      [offset, 0],
      [offset, TILE_EXTENT],
    ],
    [
      [0, offset],
      [TILE_EXTENT, offset],
    ],
  ]),
};

/** Removes the jumps of 360° that the atlas has where a line crosses the antimeridian. */
function unwrapLine(line) {
  let previousLng = line[0][0];
  return line.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

function unwrapRing(ring) {
  const line = unwrapLine(ring);
  const [start, end] = [line[0], line.at(-1)];
  const circlesPole = Math.abs(start[0] - end[0]) > 180;
  return circlesPole ? [...line, [end[0], -90], [start[0], -90], start] : line;
}

function createLandIndex() {
  // Each ring becomes a polygon, since Antarctica's coast is not the first ring of its polygon.
  const coordinates = feature(atlas, atlas.objects.countries)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
    )
    .map((ring) => [unwrapRing(ring)]);
  return createTileIndex({ type: 'MultiPolygon', coordinates }, INDEX_OPTIONS);
}

function createBorderIndex() {
  const borders = mesh(atlas, atlas.objects.countries, (first, second) => first !== second);
  const coordinates = borders.coordinates.map(unwrapLine);
  return createTileIndex({ type: 'MultiLineString', coordinates }, INDEX_OPTIONS);
}

const landIndex = createLandIndex();
const borderIndex = createBorderIndex();
const projectedTowns = TOWNS.map(({ name, lat, lng }) => ({
  name,
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
}));

function getTownFeatures(zoom, column, row) {
  const scale = 2 ** zoom;
  const maxTownCount = Math.min(4 * (zoom - 2), 24);
  const features = [];
  for (const { name, x, y } of projectedTowns) {
    if (features.length >= maxTownCount) break;
    if (Math.floor(x * scale) !== column || Math.floor(y * scale) !== row) continue;
    const point = [x * scale - column, y * scale - row].map((value) =>
      Math.floor(value * TILE_EXTENT),
    );
    features.push({ type: POINT_GEOMETRY_TYPE, geometry: [point], tags: { name } });
  }
  return features;
}

/** Returns a vector tile with the layers land, borders, grid and towns. */
export function encodeTile(zoom, column, row) {
  const emptyLayer = { features: [] };
  const layers = {
    land: landIndex.getTile(zoom, column, row) ?? emptyLayer,
    borders: borderIndex.getTile(zoom, column, row) ?? emptyLayer,
    grid: { features: [GRID_FEATURE] },
    towns: { features: getTownFeatures(zoom, column, row) },
  };
  return tileEncoder.fromGeojsonVt(layers, { version: 2 });
}
