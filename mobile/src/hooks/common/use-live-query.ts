import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

import { useIsOnline } from './use-is-online';
import { cacheData, readOnce, type LiveQuery } from '../../lib/queries/live-query';

export interface QueryResult<Data> {
  /** Undefined until there is something to show, from the server or from the device. */
  data: Data | undefined;
  /** Why the data may be absent or out of date. */
  failure: 'offline' | 'error' | null;
  /** Resubscribes, and resolves with true once the server has answered. */
  reload: () => Promise<boolean>;
}

/** `liveQuery` must be memoized: a new one resubscribes. */
export function useLiveQuery<Data>(liveQuery: LiveQuery<Data>, isEnabled = true): QueryResult<Data> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [subscriptionKey, resubscribe] = useReducer((count: number) => count + 1, 0);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: liveQuery.queryKey,
    queryFn: async () => cacheData(queryClient, liveQuery, await readOnce(liveQuery)),
    enabled: isEnabled,
    // Its timeout reveals that stored data is not current on a connection that passes no traffic.
    refetchOnMount: 'always',
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    return liveQuery.subscribe(
      (received) => cacheData(queryClient, liveQuery, received),
      // The refetch meets the same error and records it in the query's state.
      () => void refetch(),
    );
  }, [liveQuery, isEnabled, queryClient, refetch, subscriptionKey]);

  async function reload(): Promise<boolean> {
    resubscribe();
    return isOnline && (await refetch()).isSuccess;
  }

  if (!isOnline) return { data, failure: 'offline', reload };
  return { data, failure: isError && !isFetching ? 'error' : null, reload };
}
