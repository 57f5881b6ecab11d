import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import { trimToSize } from './trim-to-size';
import { toApiError, type ApiError } from '../../services/firebase/api-error';
import { APP_VERSION } from '../device/app-version';
import { getCacheKey } from '../storage/cache-storage';

const MAX_PERSISTED_BYTES = 1_000_000;

/** Marks a query whose data is not valid after a restart. */
export const TRANSIENT_QUERY_META = { isTransient: true };

export function createQueryClient(onApiError: (error: ApiError) => void): QueryClient {
  const onError = (error: unknown): void => onApiError(toApiError(error));

  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Listeners keep the data fresh, and an entry stays for offline reading.
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false },
      // The default mode would pause an action tried offline and run it later by itself.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the user's cache, then keeps storing it. Resolves with a function that stops storing. */
export async function persistQueryCache(queryClient: QueryClient, userId: string): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: getCacheKey(`${userId}/queries`),
    serialize: serializeNewestQueries,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Writes are throttled, so the last one can fire after sign-out has cleared the cache.
      setItem: (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });

  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: APP_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  });
  await restoration;

  return () => {
    isStopped = true;
    unsubscribe();
  };
}

function serializeNewestQueries(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const serialize = (queries: unknown[]): string =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries } });

  return serialize(trimToSize(newestFirst, MAX_PERSISTED_BYTES - serialize([]).length));
}
