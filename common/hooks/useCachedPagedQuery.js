import { mergeStoredData } from './useCachedQuery';
import { usePagedQuery } from './usePagedQuery';
import { useStoredValue } from '../storage/useStoredValue';

/** `usePagedQuery` with an offline copy: the first page is kept at `storageKey` and shown first. */
export function useCachedPagedQuery({ storageKey, getPage, ...queryOptions }) {
  const [storedItems, setStoredItems] = useStoredValue(storageKey);
  const query = usePagedQuery({
    ...queryOptions,
    getPage: async (cursor) => {
      const page = await getPage(cursor);
      if (cursor === null) await setStoredItems(page.items);
      return page;
    },
  });
  return { ...query, ...mergeStoredData(query, storedItems) };
}
