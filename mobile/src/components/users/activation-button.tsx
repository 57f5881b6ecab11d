import { formatCount, getJobTitle, type User } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { useJobsAwaiting } from '../../hooks/jobs/use-jobs-awaiting';
import { useSetUserActive } from '../../hooks/users/use-user-actions';
import { formatLot } from '../../lib/format/format-job';
import { joinDetails } from '../../lib/format/format-text';
import { Banner } from '../common/feedback/banner';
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

function OpenJobsWarning({ agent }: { agent: User }): ReactElement | null {
  const page = useJobsAwaiting(agent);
  if (!page?.items.length) return null;

  const countText = `${page.items.length >= page.limit ? 'At least ' : ''}${formatCount(page.items.length, 'open job')}`;
  return (
    <Banner
      tone="warning"
      icon="clipboard"
      title={`${countText} to reassign`}
      message={page.items.map((job) => joinDetails(getJobTitle(job), formatLot(job))).join('\n')}
    />
  );
}
