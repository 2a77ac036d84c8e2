import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { browser } from './browser';
import { createGoogleSignIn } from './createGoogleSignIn';
import { files } from './files';
import { geocoder } from './geocoder';
import { location } from './location';
import { createMapboxMap } from './map/createMapboxMap';
import { network } from './network';
import Pager from './Pager';
import { photoPicker } from './photoPicker';
import { share } from './share';
import { createShortcuts } from './shortcuts/createShortcuts';
import { createWidgets } from './widgets/createWidgets';

export function createAuthPersistence() {
  return getReactNativePersistence(AsyncStorage);
}

/** Returns the phone's implementation of every dependency that does not need Firebase. */
export function createDeviceAdapters({ mapboxAccessToken, googleWebClientId, googleIosClientId }) {
  return {
    storage: AsyncStorage,
    network,
    location,
    geocoder,
    map: createMapboxMap(mapboxAccessToken),
    Pager,
    photoPicker,
    files,
    share,
    browser,
    widgets: createWidgets(),
    shortcuts: createShortcuts(),
    googleSignIn: createGoogleSignIn({
      webClientId: googleWebClientId,
      iosClientId: googleIosClientId,
    }),
  };
}
