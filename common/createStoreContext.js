import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Returns `[StoreContext, useStoreSelector]` for a zustand store that a provider creates. */
export function createStoreContext() {
  const StoreContext = createContext(null);

  function useStoreSelector(selector) {
    return useStore(useContext(StoreContext), selector);
  }

  return [StoreContext, useStoreSelector];
}
