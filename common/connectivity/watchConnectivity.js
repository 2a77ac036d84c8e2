import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground state to React Query. Returns a function that stops it. */
export function watchConnectivity(network) {
  // Android sends no initial event and can send a stale one, so the state is also queried.
  async function refreshIsOnline() {
    // When the query itself fails, requests are the only way left to find out.
    onlineManager.setOnline(await network.getIsOnline().catch(() => true));
  }

  const unsubscribeFromNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') refreshIsOnline();
  });
  refreshIsOnline();

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
