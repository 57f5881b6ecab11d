import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/feedback/empty-state';
import { MessageScreen } from '../../components/common/layout/message-screen';
import { Row } from '../../components/common/layout/row';
import { AppText } from '../../components/common/ui/app-text';
import { Button } from '../../components/common/ui/button';
import { Card } from '../../components/common/ui/card';
import { Icon } from '../../components/common/ui/icon';
import { useAuthController } from '../../context/auth-context';
import { API_ERROR_NOTICES } from '../../lib/format/describe-api-error';

export function NotRegisteredScreen({ email }: { email: string }): ReactElement {
  const { signIn } = useAuthController();

  return (
    <MessageScreen footer={<Button label="Use another account" onPress={signIn} />}>
      <EmptyState
        icon="lock-closed"
        title={API_ERROR_NOTICES.notRegistered.title}
        message="Give your organizer this address. Once they have added it, sign in again."
      >
        <Card>
          <Row>
            <Icon name="mail-outline" color="primaryText" />
            <AppText variant="bodyStrong" selectable>
              {email}
            </AppText>
          </Row>
        </Card>
      </EmptyState>
    </MessageScreen>
  );
}
