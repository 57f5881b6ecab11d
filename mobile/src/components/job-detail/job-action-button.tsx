import { isJobReturned, type Job, type JobAction } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useOpenInspection } from '../../hooks/drafts/use-open-inspection';
import { useJobDraft } from '../../hooks/jobs/use-job-draft';
import { Button } from '../common/ui/button';

interface JobActionButtonProps {
  job: Job;
  action: Exclude<JobAction, 'cancel'>;
}

/** Opens the screen that performs `action`. */
export function JobActionButton({ job, action }: JobActionButtonProps): ReactElement {
  const navigation = useStackNavigation();
  const params = { jobId: job.id };

  switch (action) {
    case 'schedule':
      return <Button label="Schedule" onPress={() => navigation.navigate('Schedule', params)} />;
    case 'assign':
      return <Button label="Assign" onPress={() => navigation.navigate('Assign', params)} />;
    case 'reassign':
      return (
        <Button label="Reassign" variant="secondary" onPress={() => navigation.navigate('Assign', params)} />
      );
    case 'startInspection':
    case 'submitInspection':
      return <InspectionButton job={job} />;
    case 'acceptInspection':
    case 'returnInspection':
      return <Button label="Review" onPress={() => navigation.navigate('Report', params)} />;
    case 'approvePurchase':
    case 'rejectPurchase':
      return <Button label="Decide" onPress={() => navigation.navigate('Decision', params)} />;
    case 'recordPurchase':
    case 'recordLoss':
      return <Button label="Record purchase" onPress={() => navigation.navigate('PurchaseResult', params)} />;
    case 'recordPayment':
      return <Button label="Record payment" onPress={() => navigation.navigate('Payment', params)} />;
  }
}

function InspectionButton({ job }: { job: Job }): ReactElement {
  const { queueState } = useJobDraft(job);
  const { openInspection, isLoading } = useOpenInspection(job);

  if (queueState === undefined)
    return (
      <Button
        label={isJobReturned(job) ? 'Revise inspection' : 'Start inspection'}
        isBusy={isLoading}
        onPress={openInspection}
      />
    );
  if (queueState === 'editing') return <Button label="Continue inspection" onPress={openInspection} />;
  return <Button label="View inspection" variant="secondary" onPress={openInspection} />;
}
