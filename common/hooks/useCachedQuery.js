import { useQuery } from '@tanstack/react-query';
import { useStoredValue } from '../storage/useStoredValue';

/**
 * Returns the result of `query` with `storedData` standing in until the server has answered.
 * `storedData` is undefined while it is being read, and null when there is none.
 */
export function mergeStoredData(query, storedData) {
  const data = query.data === undefined ? (storedData ?? undefined) : query.data;
  return {
    data,
    error: query.error,
    isPending: data === undefined && (query.isPending || storedData === undefined),
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}

/** `useQuery` with an offline copy: the last result is kept at `storageKey` and shown first. */
export function useCachedQuery({ storageKey, queryFn, ...queryOptions }) {
  const [storedData, setStoredData] = useStoredValue(storageKey);

  const query = useQuery({
    ...queryOptions,
    queryFn: async () => {
      const data = await queryFn();
      await setStoredData(data);
      return data;
    },
  });

  return mergeStoredData(query, storedData);
}
