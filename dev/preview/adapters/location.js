import { getDevice, updateDevice } from '../simulatedDevice';
import { showSystemDialog } from '../systemDialog';

export const location = {
  getPermission: async () => getDevice().locationPermission,

  async requestPermission() {
    if (getDevice().locationPermission === 'undetermined') {
      updateDevice({ locationPermission: 'granted' });
    }
    return getDevice().locationPermission;
  },

  async getPosition() {
    const { locationPermission, position } = getDevice();
    if (locationPermission !== 'granted') {
      throw new Error(`The location permission is ${locationPermission}`);
    }
    return position;
  },

  async openSettings() {
    const choice = await showSystemDialog({
      title: 'Settings',
      lines: ['A phone opens its settings for Wendwell here.'],
      buttonLabels: ['Close', 'Allow location'],
    });
    if (choice === 'Allow location') updateDevice({ locationPermission: 'granted' });
    // Returning from the settings brings an app to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
