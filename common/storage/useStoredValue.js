import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDependencies } from '../dependencies';
import { readJson, tryWriteJson } from './jsonStorage';

/**
 * Returns `[value, setValue]` for a non-critical value on the device.
 * `value` is undefined while it is being read, and null when nothing is stored.
 */
export function useStoredValue(storageKey) {
  const { storage } = useDependencies();
  const queryClient = useQueryClient();

  const { data: value } = useQuery({
    queryKey: ['storedValue', storageKey],
    queryFn: async ({ queryKey }) => {
      const storedValue = await readJson(storage, storageKey);
      // A value that was set during the read is newer.
      const newerValue = queryClient.getQueryData(queryKey);
      return newerValue === undefined ? storedValue : newerValue;
    },
    staleTime: Infinity,
  });

  const setValue = useCallback(
    (nextValue) => {
      queryClient.setQueryData(['storedValue', storageKey], nextValue);
      return tryWriteJson(storage, storageKey, nextValue);
    },
    [queryClient, storage, storageKey],
  );

  return [value, setValue];
}
