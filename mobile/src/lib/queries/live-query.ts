import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { ApiError } from '../../services/firebase/api-error';
import { applyTimeout } from '../../services/firebase/apply-timeout';

/** A Firestore listener and the react-query entry that it feeds. */
export interface LiveQuery<Data> {
  queryKey: QueryKey;
  /** Returns unsubscribe. An error from the server ends the subscription. */
  subscribe: (onData: (data: Data) => void, onError: (error: ApiError) => void) => () => void;
  /** Brings the rest of the cache in line with received data, and returns the value to store. */
  reconcile?: (received: Data, queryClient: QueryClient) => Data;
}

/** The first `limit` items of a list. A paged list is one listener whose limit grows. */
export interface Page<Item> {
  items: Item[];
  limit: number;
}

export const PAGE_SIZE = 20;

export function cacheData<Data>(queryClient: QueryClient, liveQuery: LiveQuery<Data>, received: Data): Data {
  const data = liveQuery.reconcile ? liveQuery.reconcile(received, queryClient) : received;
  queryClient.setQueryData(liveQuery.queryKey, data);
  return data;
}

/** Resolves with the first server snapshot. Firestore shares it with an open listener, at no extra read. */
export async function readOnce<Data>(liveQuery: LiveQuery<Data>): Promise<Data> {
  let unsubscribe = (): void => {};
  const firstSnapshot = new Promise<Data>((resolve, reject) => {
    unsubscribe = liveQuery.subscribe(resolve, reject);
  });

  try {
    return await applyTimeout(firstSnapshot, `Query ${JSON.stringify(liveQuery.queryKey)}`);
  } finally {
    unsubscribe();
  }
}
