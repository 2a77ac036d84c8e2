import { useInfiniteQuery } from '@tanstack/react-query';

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** `getPage(cursor)` resolves to `{ items, nextCursor }`. The result's `data` is all loaded items. */
export function usePagedQuery({ getPage, ...queryOptions }) {
  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectItems,
  });
}
