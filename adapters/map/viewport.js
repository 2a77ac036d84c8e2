import { wrapLongitude } from '@wendwell/functions/domain/geo';

// The app's cameras describe the part of the map that padding leaves uncovered, and a canvas camera
// describes the whole view. Converting here gives Mapbox on both phones and MapLibre one behaviour.

export const MAX_ZOOM = 18;

const TILE_SIZE = 512;
const MAX_MERCATOR_LAT = 85.051129;
const FIT_MARGIN = 40;
const MAX_FIT_ZOOM = 14;
const RADIANS_PER_DEGREE = Math.PI / 180;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);
const getWorldSize = (zoom) => TILE_SIZE * 2 ** zoom;

/** Returns the Web Mercator y of lat, from 0 at the north edge to 1 at the south edge. */
function projectLatitude(lat) {
  const radians = clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLatitude(y) {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the latitude that is offsetY points below the camera's centre. */
function getOffsetLatitude({ center, zoom }, offsetY) {
  if (offsetY === 0) return center.lat;
  return unprojectLatitude(projectLatitude(center.lat) + offsetY / getWorldSize(zoom));
}

export function toCanvasCamera(camera, { top, bottom }) {
  const lat = getOffsetLatitude(camera, (bottom - top) / 2);
  return { center: { lat, lng: camera.center.lng }, zoom: camera.zoom };
}

/** Returns { center, zoom, bounds } of the uncovered area. west and east are not wrapped. */
export function getViewport(canvasCamera, { width, height }, { top, bottom }) {
  const lng = wrapLongitude(canvasCamera.center.lng);
  const halfLongitudeSpan = (width / 2 / getWorldSize(canvasCamera.zoom)) * 360;
  return {
    center: { lat: getOffsetLatitude(canvasCamera, (top - bottom) / 2), lng },
    zoom: canvasCamera.zoom,
    bounds: {
      west: lng - halfLongitudeSpan,
      south: getOffsetLatitude(canvasCamera, height / 2 - bottom),
      east: lng + halfLongitudeSpan,
      north: getOffsetLatitude(canvasCamera, top - height / 2),
    },
  };
}

/** Returns the camera that shows bounds, which may cross the antimeridian, in the uncovered area. */
export function getCameraForBounds({ west, south, east, north }, size, { top, bottom }) {
  const longitudeSpan = east >= west ? east - west : east - west + 360;
  const northY = projectLatitude(north);
  const southY = projectLatitude(south);
  const availableWidth = Math.max(size.width - 2 * FIT_MARGIN, FIT_MARGIN);
  const availableHeight = Math.max(size.height - top - bottom - 2 * FIT_MARGIN, FIT_MARGIN);
  const worldSize = Math.min(
    availableWidth / (longitudeSpan / 360),
    availableHeight / (southY - northY),
  );
  return {
    center: {
      lat: unprojectLatitude((northY + southY) / 2),
      lng: wrapLongitude(west + longitudeSpan / 2),
    },
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), 0, MAX_FIT_ZOOM),
  };
}
