import type { Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { ReasonSheet } from './reason-sheet';
import { useCancelJob } from '../../hooks/jobs/use-job-actions';

export function CancelJobSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement | null {
  const action = useCancelJob(job);
  if (action.isFinished) return null;

  return (
    <ReasonSheet
      title="Cancel this job?"
      message="This can't be undone. Everyone on the job sees your reason."
      placeholder="Why is it cancelled?"
      confirmLabel="Cancel the job"
      confirmVariant="danger"
      cancelLabel="Keep the job"
      action={action}
      onClose={onClose}
    />
  );
}
