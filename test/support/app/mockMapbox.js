import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

// Both native modules have these, but the library's own mock lacks them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});
NativeModules.RNMBXModule.setAccessToken.mockImplementation(async (token) => token);
