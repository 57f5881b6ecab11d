import type { PermissionStatus } from '@lotmark/mobile/src/services/permission-status';
import type { SystemSettings } from '@lotmark/mobile/src/services/system-settings/system-settings';

/** Acts as a user who opens Settings, grants every permission and returns to the app. */
export function createFakeSystemSettings(
  services: { permission: PermissionStatus }[],
  emitAppForeground?: () => void,
): SystemSettings {
  return {
    async openAppSettings() {
      for (const service of services) service.permission = 'granted';
      emitAppForeground?.();
    },
  };
}
