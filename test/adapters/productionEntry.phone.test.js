import { drawWidget, takePendingLink } from '../support/app/mockNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { encodePlaceSummary } from '@wendwell/functions/domain/placeIndex';
import { AppRegistry, Platform } from 'react-native';
import { prepareLaunch } from '../support/app/systemEvents';
import { WIDGET_PLACES } from '../support/widgetFixtures';

// The library's mock of its native module answers every call with undefined.
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-production',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_WEB_BASE_URL: 'https://wendwell.example/',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'pk.test',
};

const getRequestedUrls = () => global.fetch.mock.calls.map(([url]) => url);

function loadEntry() {
  Object.assign(process.env, SETTINGS);
  // This entry names real hosts, so no request may leave the test.
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

const Root = loadEntry();

function launchApp(initialUrl) {
  prepareLaunch(initialUrl);
  return renderAsync(<Root />);
}

beforeAll(() => {
  const entries = WIDGET_PLACES.map((place) => [place.id, encodePlaceSummary(place)]);
  const shard = { version: '1', summariesByPlaceId: Object.fromEntries(entries) };
  return AsyncStorage.setItem('placeIndexShard:0', JSON.stringify(shard));
});

test("it lists the device's places under a map when the server is unreachable", async () => {
  await launchApp();

  expect(await screen.findByText('Tasca Nova')).toBeVisible();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('it sends its requests to the configured project and web function', async () => {
  await launchApp();

  await waitFor(() =>
    expect(getRequestedUrls()).toEqual(
      expect.arrayContaining([
        expect.stringContaining('https://firestore.googleapis.com/v1/projects/demo-production/'),
        'https://wendwell.example/usage',
      ]),
    ),
  );
});

test('it draws the widgets', async () => {
  await launchApp();

  await waitFor(() =>
    expect(JSON.stringify(drawWidget.mock.calls)).toContain('wendwell://places/lisbon'),
  );
});

test('it registers the widget task for every 30 minutes', async () => {
  const { registerTaskAsync } = globalThis.expo.modules.ExpoBackgroundTask;

  await waitFor(() =>
    expect(registerTaskAsync).toHaveBeenCalledWith('syncWidgets', { minimumInterval: 30 }),
  );
});

test('a voice shortcut that launches it opens Explore on the town', async () => {
  const url = 'wendwell://explore?category=restaurant&locationQuery=Lisbon';
  takePendingLink.mockReturnValueOnce(url);

  await launchApp(Platform.select({ android: url }));

  expect(await screen.findByText('1 place near Lisbon')).toBeVisible();
});
