import '../support/app/mockMapbox';
import { MapView as NativeMapView, ShapeSource, offlineManager } from '@rnmapbox/maps';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, View } from 'react-native';
import { createMapboxMap } from '../../adapters/map/createMapboxMap';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
const CAMERA = { center: { lat: 13.36, lng: 103.86 }, zoom: 10 };
const PLACES = [{ id: 'guesthouse', category: 'accommodation', lat: 13.3622, lng: 103.8597 }];
const CLUSTER = {
  geometry: { coordinates: [103.8597, 13.3622] },
  properties: { cluster: true, point_count: 2 },
};
const PACK_OPTIONS = {
  name: 'fiji',
  bounds: { west: 179, east: -179, south: -18, north: -16 },
};

const getMapProps = () => screen.UNSAFE_getByType(NativeMapView).props;
const getPlaceSource = () =>
  screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === 'places');
const pressFeature = (feature) =>
  act(async () => getPlaceSource().props.onPress({ features: [feature] }));
const finishLoading = () => act(async () => getMapProps().onDidFinishLoadingStyle());
const getLastCameraStop = () => RNMBXCameraModule.updateCameraStop.mock.lastCall?.[1];

async function renderMap(props) {
  const { MapView } = createMapboxMap('pk.test');
  const createElement = (changedProps) => (
    <MapView
      initialCamera={CAMERA}
      colorScheme="dark"
      places={PLACES}
      {...props}
      {...changedProps}
    />
  );
  await renderAsync(createElement());
  for (const view of screen.UNSAFE_getAllByType(View).filter((element) => element.props.onLayout)) {
    await fireEventAsync(view, 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
  }
  return { rerenderMap: (changedProps) => screen.rerenderAsync(createElement(changedProps)) };
}

beforeEach(() => {
  jest.clearAllMocks();
  RNMBXModule.setAccessToken.mockResolvedValue('pk.test');
});

describe('set-up', () => {
  test('without a token the map is unavailable', () => {
    expect(createMapboxMap(undefined).isAvailable).toBe(false);
  });

  test('no native view exists before the token is set', async () => {
    RNMBXModule.setAccessToken.mockReturnValue(new Promise(() => {}));

    await renderMap();

    expect(screen.UNSAFE_queryByType(NativeMapView)).toBeNull();
  });

  test('telemetry is turned off', async () => {
    await renderMap();

    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('the logo and attribution stay above the bottom padding', async () => {
    await renderMap({ padding: { bottom: 300 } });

    expect(getMapProps()).toMatchObject({
      logoPosition: { bottom: 308 },
      attributionPosition: { bottom: 308 },
    });
  });
});

describe('camera', () => {
  test('a move requested before the style has loaded is applied afterwards', async () => {
    const ref = createRef();
    await renderMap({ ref });
    ref.current.moveCamera({ center: { lat: 38.72, lng: -9.14 }, zoom: 12 });

    await finishLoading();

    await waitFor(() => expect(getLastCameraStop()).toMatchObject({ zoom: 12, duration: 0 }));
    expect(JSON.parse(getLastCameraStop().centerCoordinate).geometry.coordinates).toEqual([
      -9.14, 38.72,
    ]);
  });

  test('getViewport gives the centre of a map that is still moving', async () => {
    const ref = createRef();
    await renderMap({ ref });

    getMapProps().onCameraChanged({ properties: { center: [10, 5], zoom: 9 }, gestures: {} });

    expect(ref.current.getViewport().center).toEqual({ lat: 5, lng: 10 });
  });

  test('a pan that ends with inertia is reported as one gesture', async () => {
    const onCameraIdle = jest.fn();
    await renderMap({ onCameraIdle });

    const { onCameraChanged } = getMapProps();
    onCameraChanged({
      properties: { center: [179, 5], zoom: 9 },
      gestures: { isGestureActive: true },
    });
    onCameraChanged({
      properties: { center: [181, 5], zoom: 9 },
      gestures: { isGestureActive: false },
    });

    await waitFor(() =>
      expect(onCameraIdle.mock.calls).toMatchObject([
        [{ center: { lat: 5, lng: -179 }, isUserGesture: true }],
      ]),
    );
  });
});

describe('places', () => {
  test('a pin reports its place', async () => {
    const onPlacesPress = jest.fn();
    await renderMap({ onPlacesPress });

    await pressFeature(getPlaceSource().props.shape.features[0]);

    expect(onPlacesPress).toHaveBeenCalledWith(['guesthouse']);
  });

  test('a cluster zooms in past the level at which it splits', async () => {
    await renderMap();
    await finishLoading();
    jest.spyOn(getPlaceSource().instance, 'getClusterExpansionZoom').mockResolvedValue(13);

    await pressFeature(CLUSTER);

    await waitFor(() => expect(getLastCameraStop()).toMatchObject({ zoom: 13.5 }));
  });

  test('a cluster on one coordinate reports all its places', async () => {
    const onPlacesPress = jest.fn();
    await renderMap({ onPlacesPress });
    const features = ['guesthouse', 'restaurant'].map((placeId) => ({ properties: { placeId } }));
    jest.spyOn(getPlaceSource().instance, 'getClusterExpansionZoom').mockResolvedValue(19);
    jest.spyOn(getPlaceSource().instance, 'getClusterLeaves').mockResolvedValue({ features });

    await pressFeature(CLUSTER);

    expect(onPlacesPress).toHaveBeenCalledWith(['guesthouse', 'restaurant']);
  });

  test('other prop changes do not render the place source', async () => {
    const { rerenderMap } = await renderMap();
    const renderSpy = jest.spyOn(getPlaceSource().instance, 'render');

    await rerenderMap({
      selectedPlaceId: 'guesthouse',
      padding: { bottom: 90 },
      onPlacesPress() {},
    });

    expect(renderSpy).not.toHaveBeenCalled();
  });
});

describe('offline packs', () => {
  function mockPackEvents(emitEvents) {
    return jest
      .spyOn(offlineManager, 'createPack')
      .mockImplementation(async (_options, ...listeners) => emitEvents(...listeners));
  }

  test('a download reports one progress and size for the styles of both colour schemes', async () => {
    const onProgress = jest.fn();
    mockPackEvents((emitProgress) => {
      emitProgress(null, { state: 'Active', percentage: 40 });
      emitProgress(null, { state: 'Complete', percentage: 100, completedResourceSize: 5000 });
    });

    const result = await createMapboxMap('pk.test').downloadPack({ ...PACK_OPTIONS, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.2], [0.5], [0.7], [1]]);
    expect(result).toEqual({ byteCount: 10_000 });
  });

  test('a pack across the antimeridian does not span the globe', async () => {
    const createPack = mockPackEvents((emitProgress) => emitProgress(null, { state: 'Complete' }));

    await createMapboxMap('pk.test').downloadPack(PACK_OPTIONS);

    expect(createPack.mock.lastCall[0].bounds).toEqual([
      [181, -16],
      [179, -18],
    ]);
  });

  test('an aborted download deletes the partial pack', async () => {
    const controller = new AbortController();
    const deletePack = jest.spyOn(offlineManager, 'deletePack');
    mockPackEvents(() => {
      deletePack.mockClear();
      controller.abort();
    });

    const downloadPromise = createMapboxMap('pk.test').downloadPack({
      ...PACK_OPTIONS,
      signal: controller.signal,
    });

    await expect(downloadPromise).rejects.toThrow('aborted');
    expect(deletePack.mock.calls).toEqual([['fiji-dark'], ['fiji-light']]);
  });
});
