import type { Job } from '@lotmark/domain';
import { useEffect, useState, type ReactElement } from 'react';

import { useIsNewlyMounted } from '../../hooks/common/use-is-newly-mounted';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useAcceptInspection, useReturnInspection } from '../../hooks/jobs/use-job-actions';
import { ApiErrorBanner } from '../common/feedback/error-banner';
import { Row } from '../common/layout/row';
import { Button } from '../common/ui/button';
import { ReasonSheet } from '../workflow/reason-sheet';

export function ReviewActions({ job }: { job: Job }): ReactElement {
  const navigation = useStackNavigation();
  const acceptAction = useAcceptInspection(job);
  const returnAction = useReturnInspection(job);
  const [isReturning, setIsReturning] = useState(false);
  const isNewlyMounted = useIsNewlyMounted();
  const isFinished = acceptAction.isFinished || returnAction.isFinished;

  useEffect(() => {
    if (isFinished) navigation.popTo('JobDetail', { jobId: job.id });
  }, [isFinished, job.id, navigation]);

  return (
    <>
      {!isFinished && <ApiErrorBanner reason={acceptAction.errorReason} />}
      <Row align="stretch">
        <Button label="Return" variant="secondary" isFlexible onPress={() => setIsReturning(true)} />
        <Button
          label="Accept"
          isDisabled={isNewlyMounted}
          isFlexible
          isBusy={acceptAction.isPending}
          onPress={() => acceptAction.send({})}
        />
      </Row>
      {isReturning && !isFinished && (
        <ReasonSheet
          title="Return the inspection"
          message={`${job.agentName} sees your reason at the top of the editor.`}
          placeholder="What needs to change?"
          confirmLabel="Return to the agent"
          cancelLabel="Keep reviewing"
          action={returnAction}
          onClose={() => setIsReturning(false)}
        />
      )}
    </>
  );
}
