import type { ReactElement } from 'react';

import { useCurrentUser } from '../../context/auth-context';
import { useServices } from '../../context/services-context';
import { usePermission } from '../../hooks/common/use-permission';
import { useRequest } from '../../hooks/common/use-request';
import { useShowApiError } from '../../hooks/common/use-show-api-error';
import { setNotificationsEnabled } from '../../lib/api/owner-writes';
import { Banner } from '../common/feedback/banner';
import { Button } from '../common/ui/button';
import { CardSection, ListCard } from '../common/ui/card';
import { IconBadge } from '../common/ui/icon-badge';
import { SwitchRow } from '../common/ui/switch-row';

export function PushSettingsCard(): ReactElement {
  const user = useCurrentUser();
  const { firebase, pushService, systemSettings } = useServices();
  const { status } = usePermission('push', pushService.getPermission);
  const { send } = useRequest({
    send: (isEnabled: boolean) => setNotificationsEnabled(firebase.firestore, user.id, isEnabled),
    onError: useShowApiError(),
  });
  const isBlocked = user.notificationsEnabled && status !== undefined && status !== 'granted';

  return (
    <ListCard>
      <SwitchRow
        title="Push notifications"
        subtitle="Updates always lists them all."
        leading={
          <IconBadge icon={user.notificationsEnabled ? 'notifications' : 'notifications-off'} tone="info" />
        }
        isOn={user.notificationsEnabled}
        onChange={send}
      />
      {isBlocked && (
        <CardSection>
          <Banner
            tone="warning"
            icon="notifications-off"
            title="Blocked by this phone"
            message="Allow notifications for Lotmark in Settings."
          />
          <Button
            label="Open Settings"
            icon="settings-outline"
            variant="secondary"
            onPress={systemSettings.openAppSettings}
          />
        </CardSection>
      )}
    </ListCard>
  );
}
