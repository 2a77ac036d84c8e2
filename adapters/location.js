import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { toPermission } from './permissions';

const RECENT_POSITION_OPTIONS = { maxAge: 60_000, requiredAccuracy: 100 };

export const location = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  /** With `canPrompt`, Android may ask the user to turn on the device's location. */
  async getPosition({ canPrompt = false } = {}) {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: canPrompt,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
