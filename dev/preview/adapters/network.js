import { DEVICE_CHANGE_EVENT, getDevice } from '../simulatedDevice';

// navigator.onLine is false on a computer without a network, where the loopback servers still answer.
// So only a change after the page has loaded counts, as from the browser's developer tools.
let isBrowserOffline = false;
window.addEventListener('offline', () => (isBrowserOffline = true));
window.addEventListener('online', () => (isBrowserOffline = false));

const isOnline = () => !isBrowserOffline && !getDevice().isOffline;

/** Makes requests to other origins fail while the simulated device is in airplane mode. */
export function simulateAirplaneMode() {
  const browserFetch = window.fetch;
  window.fetch = (resource, options) => {
    const { origin, protocol } = new URL(resource.url ?? resource, window.location.href);
    const isRemote = protocol.startsWith('http') && origin !== window.location.origin;
    return isRemote && getDevice().isOffline
      ? Promise.reject(new TypeError('Failed to fetch'))
      : browserFetch(resource, options);
  };
}

export const network = {
  getIsOnline: async () => isOnline(),

  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline', DEVICE_CHANGE_EVENT]) {
      window.addEventListener(eventName, () => listener(isOnline()), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
