import { GRADE_LABELS, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { JobNotice } from './job-notice';
import { JobPeople } from './job-people';
import { JobTimeline } from './job-timeline';
import { useCurrentUser } from '../../context/auth-context';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useJobDraft } from '../../hooks/jobs/use-job-draft';
import { formatInspectionSummary } from '../../lib/format/format-job';
import { joinDetails } from '../../lib/format/format-text';
import { listPurchaseDetails, listRequestDetails } from '../../lib/jobs/job-details';
import { describeNextStep } from '../../lib/jobs/job-progress';
import { Banner } from '../common/feedback/banner';
import { ListCard } from '../common/ui/card';
import { DetailsCard } from '../common/ui/details-card';
import { IconBadge } from '../common/ui/icon-badge';
import { LinkRow, ListRow } from '../common/ui/list-row';
import { GradeBadge } from '../inspection/grade-badge';

export function JobOverview({ job }: { job: Job }): ReactElement {
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const { queueState = 'editing' } = useJobDraft(job);
  // After Submit, the upload banner says what the job waits for.
  const nextStep = queueState === 'editing' ? describeNextStep(job, user) : null;
  const summary = job.inspectionSummary;

  return (
    <>
      <JobNotice job={job} />
      {(summary ?? nextStep) && (
        <ListCard>
          {summary && (
            <LinkRow
              title="Inspection report"
              subtitle={joinDetails(GRADE_LABELS[summary.grade], formatInspectionSummary(summary))}
              leading={<GradeBadge grade={summary.grade} />}
              onPress={() => navigation.navigate('Report', { jobId: job.id })}
            />
          )}
          {nextStep && (
            <ListRow
              title={nextStep.title}
              subtitle={nextStep.step}
              leading={<IconBadge icon="arrow-forward" tone="info" size={48} />}
            />
          )}
        </ListCard>
      )}
      <DetailsCard title="Purchase" details={listPurchaseDetails(job)}>
        {job.paymentNote ? (
          <Banner tone="neutral" icon="document-text" title="Payment note" message={job.paymentNote} />
        ) : null}
      </DetailsCard>
      <JobTimeline job={job} />
      <DetailsCard title="Request" details={listRequestDetails(job)}>
        {job.notes ? <Banner tone="neutral" icon="document-text" title="Notes" message={job.notes} /> : null}
      </DetailsCard>
      <JobPeople job={job} />
    </>
  );
}
