export const DEVICE_STORAGE_KEY = 'preview:device';
export const DEVICE_CHANGE_EVENT = 'preview:devicechange';

export const SIMULATED_POSITIONS = {
  'Ubud, Bali': { lat: -8.5069, lng: 115.2625 },
  Lisbon: { lat: 38.7139, lng: -9.1394 },
  Cusco: { lat: -13.5167, lng: -71.9788 },
  Kyoto: { lat: 35.0116, lng: 135.7681 },
};

const DEFAULT_DEVICE = {
  position: SIMULATED_POSITIONS['Ubud, Bali'],
  locationPermission: 'undetermined',
  isOffline: false,
};

/** Returns the state that a phone's sensors and system settings would hold. It survives a reload. */
export function getDevice() {
  return { ...DEFAULT_DEVICE, ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY)) };
}

export function updateDevice(changes) {
  localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify({ ...getDevice(), ...changes }));
  window.dispatchEvent(new Event(DEVICE_CHANGE_EVENT));
}
