import type { Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import type { QueryResult } from '../../hooks/common/use-live-query';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useJob } from '../../hooks/jobs/use-job';
import { EmptyState } from '../common/feedback/empty-state';
import { QueryPlaceholder } from '../common/feedback/query-placeholder';
import { StackScreen } from '../common/layout/stack-screen';
import { Button } from '../common/ui/button';
import { UploadBanner } from '../uploads/upload-banner';

interface JobLoaderProps {
  jobId: string;
  children: (job: Job, result: QueryResult<unknown>) => ReactElement;
}

/** The loading, error and no-longer-available states of every screen that is about one job. */
export function JobLoader({ jobId, children }: JobLoaderProps): ReactElement {
  const navigation = useStackNavigation();
  const result = useJob(jobId);
  if (result.data) return children(result.data, result);

  return (
    <StackScreen title="Job">
      <UploadBanner jobId={jobId} fallback={null} />
      {result.data === null ? (
        <EmptyState
          icon="eye-off"
          tone="neutral"
          title="This job is no longer available"
          message="It may have been reassigned to someone else."
        >
          <Button
            label="Back to Jobs"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })}
          />
        </EmptyState>
      ) : (
        <QueryPlaceholder result={result} subject="this job" layout="detail" />
      )}
    </StackScreen>
  );
}
