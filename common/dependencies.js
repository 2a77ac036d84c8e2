import { createContext, useContext } from 'react';

/** Holds the configuration, Firebase client and device adapters that the entry point passes in. */
export const DependenciesContext = createContext(null);

export function useDependencies() {
  return useContext(DependenciesContext);
}
