import type { User } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { OpenJobsWarning } from './open-jobs-warning';
import { useSetUserActive } from '../../hooks/users/use-user-actions';
import { ConfirmationSheet } from '../common/feedback/confirmation-sheet';
import { ApiErrorBanner } from '../common/feedback/error-banner';
import { Button } from '../common/ui/button';

export function ActivationButton({ user }: { user: User }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { send, isPending, errorReason } = useSetUserActive(user.id, () => setIsConfirming(false));

  if (!user.active) {
    return (
      <>
        <ApiErrorBanner reason={errorReason} />
        <Button
          label="Reactivate"
          icon="refresh"
          variant="secondary"
          isBusy={isPending}
          onPress={() => send(true)}
        />
      </>
    );
  }

  return (
    <>
      <Button label="Deactivate" icon="ban" variant="dangerSecondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          icon="ban"
          tone="danger"
          title={`Deactivate ${user.name}?`}
          message="They are signed out and can't sign in until you reactivate them."
          confirmLabel="Deactivate user"
          cancelLabel="Keep active"
          isBusy={isPending}
          onConfirm={() => send(false)}
          onCancel={() => setIsConfirming(false)}
        >
          {user.role === 'saleAgent' && <OpenJobsWarning agent={user} />}
          <ApiErrorBanner reason={errorReason} />
        </ConfirmationSheet>
      )}
    </>
  );
}
