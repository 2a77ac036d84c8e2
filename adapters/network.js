import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// Either field is undefined when the platform cannot tell, and then a request is worth trying.
function isOnlineState({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}

export const network = {
  getIsOnline: async () => isOnlineState(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
