import { canPerformAction, getJobTitle, type Job } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { QueryPlaceholder } from '../../components/common/feedback/query-placeholder';
import { StackScreen } from '../../components/common/layout/stack-screen';
import { IconButton } from '../../components/common/ui/icon-button';
import { JobLoader } from '../../components/jobs/job-loader';
import { ReportBody } from '../../components/report/report-body';
import { ReviewActions } from '../../components/report/review-actions';
import { useCurrentUser } from '../../context/auth-context';
import { useInspection } from '../../hooks/report/use-inspection';
import { useShareReport } from '../../hooks/report/use-share-report';
import { joinDetails } from '../../lib/format/format-text';
import type { ScreenProps } from '../../lib/navigation/routes';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  return <JobLoader jobId={route.params.jobId}>{(job) => <Report job={job} />}</JobLoader>;
}

/** The latest submitted revision. For the local manager whose turn it is, this is the Review screen. */
function Report({ job }: { job: Job }): ReactElement {
  const user = useCurrentUser();
  const revision = job.inspectionSummary?.revision ?? job.revision;
  const result = useInspection(job.id, revision);
  const { shareReport, isSharing } = useShareReport(job);
  // Fixed at opening, so that a concurrent change is reported as a conflict and drops no typed reason.
  const [isReview] = useState(() => canPerformAction(user, job, 'acceptInspection'));
  const inspection = result.data;

  return (
    <StackScreen
      title={isReview ? 'Review' : 'Inspection report'}
      subtitle={joinDetails(getJobTitle(job), `Revision ${revision}`)}
      headerTrailing={
        inspection && (
          <IconButton
            icon="share-outline"
            label="Share as PDF"
            isBusy={isSharing}
            onPress={() => shareReport(inspection)}
          />
        )
      }
      footer={isReview && inspection && <ReviewActions job={job} />}
    >
      {inspection ? (
        <ReportBody job={job} inspection={inspection} />
      ) : (
        <QueryPlaceholder result={result} subject="the report" layout="detail" />
      )}
    </StackScreen>
  );
}
