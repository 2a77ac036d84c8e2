import { View } from 'react-native';
import { SIMULATED_POSITIONS } from '../../../dev/preview/simulatedDevice';
import { buildImage } from '../server/factories';
import { createFakeMap } from './fakeMap';
import { createFakeFiles, createFakeStorage } from './fakeStorage';

function createFakeNetwork(isInitiallyOnline) {
  const listeners = new Set();
  const network = {
    isOnline: isInitiallyOnline,
    getIsOnline: async () => network.isOnline,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Sends an event without changing the connection, as a stale Android event does. */
    emitEvent: (isOnline) => listeners.forEach((listener) => listener(isOnline)),
  };
  return network;
}

function createFakeLocation(permission, position) {
  const location = {
    permission,
    position,
    getPermission: async () => location.permission,
    openSettings: jest.fn(async () => {}),

    requestPermission: jest.fn(async () => {
      if (location.permission === 'undetermined') location.permission = 'granted';
      return location.permission;
    }),

    getPosition: jest.fn(async () => {
      if (location.permission === 'granted') return location.position;
      throw new Error(`The location permission is ${location.permission}`);
    }),
  };
  return location;
}

/** Returns a JPEG as a data URI, which the fake file system can copy. */
export async function createPhotoUri(width, height) {
  const bytes = await buildImage(width, height).jpeg().toBuffer();
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

/** Returns in-memory adapters. Every method that opens system UI or a sensor is a jest.fn. */
export function createFakeDevice({
  isOnline = true,
  locationPermission = 'undetermined',
  position = SIMULATED_POSITIONS['Ubud, Bali'],
} = {}) {
  const createAsyncMock = (result) => jest.fn(async () => result);
  const createPickerMock = () => jest.fn(async () => [await createPhotoUri()]);

  return {
    storage: createFakeStorage(),
    files: createFakeFiles(),
    network: createFakeNetwork(isOnline),
    location: createFakeLocation(locationPermission, position),
    geocoder: {
      findAddress: createAsyncMock({ address: 'Jalan Raya 8', town: 'Ubud', countryCode: 'ID' }),
      findPosition: createAsyncMock(null),
    },
    map: createFakeMap(),
    Pager: (props) => <View {...props} testID="pager" />,
    photoPicker: { pickPhotos: createPickerMock(), takePhoto: createPickerMock() },
    share: { shareLink: createAsyncMock(), shareFile: createAsyncMock() },
    browser: {
      returnUrl: 'wendwell://return',
      openPage: createAsyncMock(),
      openAuthSession: createAsyncMock(),
      openExternal: createAsyncMock(),
    },
    widgets: { update: createAsyncMock() },
    shortcuts: { subscribe: jest.fn(() => () => {}), setTownNames: jest.fn() },
    googleSignIn: { isAvailable: true, getIdToken: createAsyncMock(null) },
  };
}
