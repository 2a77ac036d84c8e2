import { isInBounds } from '@wendwell/functions/domain/geo';
import { assert, double, integer, property, record } from 'fast-check';
import { getCameraForBounds, getViewport, toCanvasCamera } from '../../adapters/map/viewport';

const SIZE = { width: 390, height: 760 };
const NO_PADDING = { top: 0, bottom: 0 };

const generateNumber = (min, max) => double({ min, max, noNaN: true });
const positions = record({ lat: generateNumber(-70, 70), lng: generateNumber(-179, 179) });
const paddings = record({
  top: integer({ min: 0, max: 200 }),
  bottom: integer({ min: 0, max: 350 }),
});

test('at zoom 1, a view of 512 points spans half of the longitudes', () => {
  const camera = { center: { lat: 0, lng: 0 }, zoom: 1 };

  expect(getViewport(camera, { width: 512, height: 512 }, NO_PADDING).bounds).toEqual({
    west: -90,
    east: 90,
    south: expect.closeTo(-66.513),
    north: expect.closeTo(66.513),
  });
});

test('the reported centre is the requested one, whatever the padding', () => {
  assert(
    property(positions, generateNumber(3, 18), paddings, (center, zoom, padding) => {
      const viewport = getViewport(toCanvasCamera({ center, zoom }, padding), SIZE, padding);

      expect(viewport.center).toEqual({ lat: expect.closeTo(center.lat, 8), lng: center.lng });
    }),
    { seed: 1 },
  );
});

test('fitted bounds lie inside the uncovered area', () => {
  assert(
    property(positions, generateNumber(0, 10), paddings, ({ lat, lng }, span, padding) => {
      const bounds = { west: lng, south: lat, east: lng + span, north: lat + span };
      const canvasCamera = toCanvasCamera(getCameraForBounds(bounds, SIZE, padding), padding);
      const visibleBounds = getViewport(canvasCamera, SIZE, padding).bounds;

      expect(isInBounds({ lat, lng }, visibleBounds)).toBe(true);
      expect(isInBounds({ lat: bounds.north, lng: bounds.east }, visibleBounds)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('bounds across the antimeridian are centred on it', () => {
  const camera = getCameraForBounds(
    { west: 179, east: -179, south: -18, north: -16 },
    SIZE,
    NO_PADDING,
  );

  expect(camera).toEqual({
    center: { lat: expect.closeTo(-17, 1), lng: 180 },
    zoom: expect.closeTo(6.77),
  });
});

test('the bounds of a single point give a street-level zoom', () => {
  expect(
    getCameraForBounds({ west: 5, east: 5, south: 52, north: 52 }, SIZE, NO_PADDING).zoom,
  ).toBe(14);
});
