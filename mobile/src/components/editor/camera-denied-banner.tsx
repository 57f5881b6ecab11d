import type { ReactElement } from 'react';

import { useServices } from '../../context/services-context';
import { Banner } from '../common/feedback/banner';
import { Button } from '../common/ui/button';

export function CameraDeniedBanner({ message }: { message: string }): ReactElement {
  const { systemSettings } = useServices();

  return (
    <>
      <Banner tone="warning" icon="videocam-off" title="Camera access is off" message={message} />
      <Button
        label="Open Settings"
        icon="settings-outline"
        variant="secondary"
        onPress={systemSettings.openAppSettings}
      />
    </>
  );
}
