import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from './use-is-online';
import { useShowApiError } from './use-show-api-error';
import { useColors } from '../../theme';

/** The `refreshControl` of a scroll view, or undefined without `reload`. */
export function useRefreshControl(
  reload: (() => Promise<boolean>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOnline = useIsOnline();
  const showApiError = useShowApiError();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const isCurrent = await reload?.();
    setIsRefreshing(false);
    if (!isCurrent) showApiError({ reason: isOnline ? 'timeout' : 'offline' });
  }

  return (
    reload && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primaryText}
        colors={[colors.primary]}
      />
    )
  );
}
