import { useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_META } from '../../lib/session/query-cache';
import type { PermissionStatus } from '../../services/permission-status';

interface Permission {
  /** Undefined while it is being read. */
  status: PermissionStatus | undefined;
  reload: () => void;
}

/** Reads a system permission, and again on each return to the foreground, as from Settings. */
export function usePermission(
  name: 'camera' | 'push',
  getPermission: () => Promise<PermissionStatus>,
): Permission {
  const { data, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: TRANSIENT_QUERY_META,
  });
  return { status: isFetchedAfterMount ? data : undefined, reload: () => void refetch() };
}
