import { useQuery } from '@tanstack/react-query';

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
  });
  return { status: isFetchedAfterMount ? data : undefined, reload: () => void refetch() };
}
