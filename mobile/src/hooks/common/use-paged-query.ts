import { useMemo, useState } from 'react';

import { useLiveQuery, type QueryResult } from './use-live-query';
import { PAGE_SIZE, type LiveQuery, type Page } from '../../lib/queries/live-query';

export interface PagedResult<Item> extends QueryResult<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** `createQuery` must be memoized: a new one starts again from the first page. */
export function usePagedQuery<Item>(
  createQuery: (limit: number) => LiveQuery<Page<Item>>,
): PagedResult<Item> {
  const [paging, setPaging] = useState({ createQuery, limit: PAGE_SIZE });
  const limit = paging.createQuery === createQuery ? paging.limit : PAGE_SIZE;
  const {
    data: page,
    failure,
    reload,
  } = useLiveQuery(useMemo(() => createQuery(limit), [createQuery, limit]));
  const hasMore = page !== undefined && page.items.length >= page.limit;

  function loadMore(): void {
    if (hasMore) setPaging({ createQuery, limit: page.limit + PAGE_SIZE });
  }

  return {
    data: page?.items,
    failure,
    reload,
    hasMore,
    isLoadingMore: hasMore && failure === null && page.limit < limit,
    loadMore,
  };
}
