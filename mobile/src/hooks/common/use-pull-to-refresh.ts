import { useState } from 'react';

import { useIsOnline } from './use-is-online';
import { useShowApiError } from './use-show-api-error';

export function usePullToRefresh(reload: () => Promise<boolean>): {
  isRefreshing: boolean;
  refresh: () => Promise<void>;
} {
  const isOnline = useIsOnline();
  const showApiError = useShowApiError();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    const isCurrent = await reload();
    setIsRefreshing(false);
    if (!isCurrent) showApiError({ reason: isOnline ? 'timeout' : 'offline' });
  }

  return { isRefreshing, refresh };
}
