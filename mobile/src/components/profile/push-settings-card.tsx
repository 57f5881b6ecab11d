import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useCurrentUser } from '../../context/auth-context';
import { useServices } from '../../context/services-context';
import { usePermission } from '../../hooks/common/use-permission';
import { useRequest } from '../../hooks/common/use-request';
import { useShowApiError } from '../../hooks/common/use-show-api-error';
import { setNotificationsEnabled } from '../../lib/api/owner-writes';
import { useColors } from '../../theme';
import { Banner } from '../common/feedback/banner';
import { Button } from '../common/ui/button';
import { CardSection, ListCard } from '../common/ui/card';
import { IconBadge } from '../common/ui/icon-badge';
import { ListRow } from '../common/ui/list-row';

export function PushSettingsCard(): ReactElement {
  const colors = useColors();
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
      <ListRow
        title="Push notifications"
        subtitle="Updates lists everything either way."
        leading={
          <IconBadge icon={user.notificationsEnabled ? 'notifications' : 'notifications-off'} tone="info" />
        }
        trailing={
          <Switch
            aria-label="Push notifications"
            value={user.notificationsEnabled}
            onValueChange={send}
            thumbColor={colors.onSolid}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
          />
        }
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
