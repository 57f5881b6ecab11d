import type { ReactElement } from 'react';

import { useCameraPermission } from '../../hooks/camera/use-camera-permission';
import { Banner } from '../common/feedback/banner';
import { Button } from '../common/ui/button';

export function CameraDeniedBanner({ message }: { message: string }): ReactElement {
  const { openSettings } = useCameraPermission();

  return (
    <>
      <Banner tone="warning" icon="videocam-off" title="Camera access is off" message={message} />
      <Button label="Open Settings" icon="settings-outline" variant="secondary" onPress={openSettings} />
    </>
  );
}
