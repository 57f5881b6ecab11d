import { useServices } from '../../context/services-context';
import type { PermissionStatus } from '../../services/permission-status';
import { usePermission } from '../common/use-permission';

interface CameraPermission {
  status: PermissionStatus | undefined;
  request: () => Promise<void>;
  openSettings: () => Promise<void>;
}

export function useCameraPermission(): CameraPermission {
  const { camera, systemSettings } = useServices();
  const { status, reload } = usePermission('camera', camera.getPermission);

  async function request(): Promise<void> {
    await camera.requestPermission();
    reload();
  }

  async function openSettings(): Promise<void> {
    // Android also reports a dismissed prompt as denied, and only another request clears that.
    if ((await camera.requestPermission()) === 'granted') reload();
    else await systemSettings.openAppSettings();
  }

  return { status, request, openSettings };
}
