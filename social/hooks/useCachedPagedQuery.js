import { mergeStoredData } from '../../common/hooks/useCachedQuery';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { useStoredValue } from '../../common/storage/useStoredValue';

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
