import { useServices } from '../../context/services-context';
import type { PermissionStatus } from '../../services/permission-status';
import { usePermission } from '../common/use-permission';

export function useCameraPermission(): {
  status: PermissionStatus | undefined;
  request: () => Promise<void>;
} {
  const { camera } = useServices();
  const { status, reload } = usePermission('camera', camera.getPermission);

  async function request(): Promise<void> {
    await camera.requestPermission();
    reload();
  }

  return { status, request };
}
