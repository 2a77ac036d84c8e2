import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from './useIsOnline';

const RETRY_INTERVAL_MS = 20_000;

/**
 * Calls the `sync` of the zustand `store` on start, reconnect and foreground. A weak signal recovers
 * without a connectivity event, so it is also called at an interval while the store has a `syncError`.
 */
export function useAutoSync(store) {
  const sync = useStore(store, (state) => state.sync);
  const needsRetry = useStore(store, (state) => state.syncError !== null);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    sync();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) sync();
    });
  }, [isOnline, sync]);

  useEffect(() => {
    if (!isOnline || !needsRetry) return undefined;
    const intervalId = setInterval(sync, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOnline, needsRetry, sync]);
}
