import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform, Share, Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { browser } from '../../adapters/browser';
import { createGoogleSignIn } from '../../adapters/createGoogleSignIn';
import { files } from '../../adapters/files';
import { geocoder } from '../../adapters/geocoder';
import { location } from '../../adapters/location';
import { network } from '../../adapters/network';
import Pager from '../../adapters/Pager';
import { share } from '../../adapters/share';

jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('expo-sharing');
jest.mock('expo-web-browser');
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isSuccessResponse: ({ type }) => type === 'success',
}));

describe('network', () => {
  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false }, false],
    [{}, true],
  ])('the state %j is online: %s', async (state, expectedIsOnline) => {
    Network.getNetworkStateAsync.mockResolvedValue(state);

    expect(await network.getIsOnline()).toBe(expectedIsOnline);
  });
});

describe('location', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('the permission response %j is %s', async (response, expectedPermission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getPermission()).toBe(expectedPermission);
  });

  test('without a recent position it requests a new one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

    expect(await location.getPosition()).toEqual({ lat: 1, lng: 2 });
  });
});

test.each([
  [undefined, false],
  [{ canPrompt: true }, true],
])(
  "getPosition(%j) may show Android's location dialog: %s",
  async (options, mayShowUserSettingsDialog) => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: {} });

    await location.getPosition(options);

    expect(Location.getCurrentPositionAsync.mock.lastCall).toMatchObject([
      { mayShowUserSettingsDialog },
    ]);
  },
);

describe('geocoder', () => {
  test.each([
    [
      'an Android result',
      [{ formattedAddress: 'Rua Nova 8, Lisboa', name: '8', city: 'Lisboa', isoCountryCode: 'PT' }],
      { address: 'Rua Nova 8, Lisboa', town: 'Lisboa', countryCode: 'PT' },
    ],
    [
      'an iOS result',
      [
        {
          name: 'Rua Nova 8',
          street: 'Rua Nova',
          city: 'Lisboa',
          region: 'Lisboa',
          isoCountryCode: 'PT',
        },
      ],
      { address: 'Rua Nova 8, Lisboa', town: 'Lisboa', countryCode: 'PT' },
    ],
    [
      'null fields',
      [{ formattedAddress: null, name: null, city: null, isoCountryCode: null }],
      { address: '', town: '', countryCode: '' },
    ],
    ['no result', [], { address: '', town: '', countryCode: '' }],
  ])('converts %s', async (_description, results, expectedAddress) => {
    Location.reverseGeocodeAsync.mockResolvedValue(results);

    expect(await geocoder.findAddress({ lat: 38.7, lng: -9.1 })).toEqual(expectedAddress);
  });

  test('an unknown name has no position', async () => {
    Location.geocodeAsync.mockResolvedValue([]);

    expect(await geocoder.findPosition('Atlantis')).toBeNull();
  });
});

describe('files', () => {
  async function storeText(text, path) {
    const source = new File(Paths.cache, 'source.jpg');
    source.write(text);
    await files.copyFile(source.uri, path);
    source.delete();
  }

  test('a copy outlives its source, and replaces an earlier copy', async () => {
    await storeText('first', 'drafts/one/photo.jpg');
    await storeText('second', 'drafts/one/photo.jpg');

    expect(await files.readBase64('drafts/one/photo.jpg')).toBe(btoa('second'));
  });

  test('a download ends in the documents directory', async () => {
    await files.downloadFile('https://wendwell.example/photos/1', 'areas/1.jpg');

    expect(await files.getUri('areas/1.jpg')).toBe(`${Paths.document.uri}areas/1.jpg`);
  });

  test('removing a directory removes its files', async () => {
    await storeText('photo', 'accounts/ines/photo.jpg');

    await files.removeDirectory('accounts/ines');

    expect(await files.getUri('accounts/ines/photo.jpg')).toBeNull();
  });

  test('removing a missing file succeeds', async () => {
    await expect(files.removeFile('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('share', () => {
  test('a link is shared in the field that the platform reads', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});

    await share.shareLink({ message: 'Look', url: 'https://wendwell.example' });

    expect(shareSpy).toHaveBeenCalledWith(
      Platform.select({
        ios: { message: 'Look', url: 'https://wendwell.example' },
        android: { message: 'Look\nhttps://wendwell.example' },
      }),
    );
  });

  test('a file is written before it is shared', async () => {
    await share.shareFile({
      fileName: 'places.gpx',
      mimeType: 'application/gpx+xml',
      text: '<gpx/>',
    });

    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('<gpx/>');
  });
});

describe('Google sign-in', () => {
  const googleSignIn = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

  test.each([
    [{ type: 'success', data: { idToken: 'token' } }, 'token'],
    [{ type: 'cancelled', data: null }, null],
  ])('the response %j gives %j', async (response, expectedIdToken) => {
    GoogleSignin.signIn.mockResolvedValue(response);

    expect(await googleSignIn.getIdToken()).toBe(expectedIdToken);
  });

  test('it is unavailable without client IDs', () => {
    expect(createGoogleSignIn({}).isAvailable).toBe(false);
  });
});

test("a bank's page opens in a session that ends at the return link", async () => {
  await browser.openAuthSession('https://bank.example', browser.returnUrl);

  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://bank.example', 'wendwell://return', {
    preferEphemeralSession: true,
  });
});

test('the pager reports the selected page', () => {
  const onIndexChange = jest.fn();
  render(
    <Pager onIndexChange={onIndexChange}>
      <Text>First</Text>
      <Text>Second</Text>
    </Pager>,
  );

  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position: 1 } });

  expect(onIndexChange).toHaveBeenCalledWith(1);
});
