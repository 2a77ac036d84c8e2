import 'react-native-gesture-handler/jestSetup';

// React captures a stack for every element in development, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 15;

// The preset's version is a jest.fn, which records every call that React makes.
global.performance.now = () => Date.now();

// Replaces the native side of the libraries that the app imports directly.

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) };
});

jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', measurementSystem: 'metric' },
  ]);
  const getCalendars = jest.fn(() => [{ timeZone: 'UTC', uses24hourClock: true, firstWeekday: 2 }]);
  return { getLocales, useLocales: getLocales, getCalendars, useCalendars: getCalendars };
});
