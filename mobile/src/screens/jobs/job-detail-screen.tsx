import { getJobTitle, listAvailableActions, type Job } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { CommentsTab } from '../../components/comments/comments-tab';
import { StaleDataBanner } from '../../components/common/feedback/stale-data-banner';
import { LeaveGuard } from '../../components/common/forms/leave-guard';
import { Flex, Row } from '../../components/common/layout/row';
import { ScreenHeader } from '../../components/common/layout/screen-header';
import { StackScreen } from '../../components/common/layout/stack-screen';
import { Button } from '../../components/common/ui/button';
import { SegmentedControl } from '../../components/common/ui/segmented-control';
import { JobActionButton } from '../../components/job-detail/job-action-button';
import { JobHero } from '../../components/job-detail/job-hero';
import { JobOverview } from '../../components/job-detail/job-overview';
import { JobLoader } from '../../components/jobs/job-loader';
import { UploadBanner } from '../../components/uploads/upload-banner';
import { CancelJobSheet } from '../../components/workflow/cancel-job-sheet';
import { useCurrentUser } from '../../context/auth-context';
import { useCommentComposer } from '../../hooks/comments/use-comment-composer';
import { useUnreadCommentCount } from '../../hooks/comments/use-unread-comments';
import type { QueryResult } from '../../hooks/common/use-live-query';
import { useMarkJobNotificationsRead } from '../../hooks/notifications/use-notifications';
import { formatJobSubtitle } from '../../lib/format/format-job';
import { formatBadgeCount, joinDetails } from '../../lib/format/format-text';
import type { JobTab, ScreenProps } from '../../lib/navigation/routes';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { jobId, initialTab = 'overview' } = route.params;
  useMarkJobNotificationsRead(jobId);

  return (
    <JobLoader jobId={jobId}>
      {(job, result) => <JobDetail job={job} result={result} initialTab={initialTab} />}
    </JobLoader>
  );
}

interface JobDetailProps {
  job: Job;
  result: QueryResult<unknown>;
  initialTab: JobTab;
}

function JobDetail({ job, result, initialTab }: JobDetailProps): ReactElement {
  const actions = listAvailableActions(useCurrentUser(), job);
  const unreadCount = useUnreadCommentCount(job);
  // Held here, so that an unsent comment survives a switch of tabs.
  const composer = useCommentComposer(job.id);
  const [tab, setTab] = useState(initialTab);
  const [isCancelling, setIsCancelling] = useState(false);
  // Where a role has two actions, such as approve and reject, both open the same screen.
  const mainAction = actions.find((action) => action !== 'cancel');
  const header = { title: getJobTitle(job), subtitle: formatJobSubtitle(job) };

  const tabs = (
    <SegmentedControl
      label="Job"
      optionRole="tab"
      options={[
        { value: 'overview', label: 'Overview' },
        {
          value: 'comments',
          label: joinDetails('Comments', unreadCount > 0 && `${formatBadgeCount(unreadCount)} new`),
        },
      ]}
      value={tab}
      onChange={setTab}
    />
  );

  const footer = actions.length > 0 && (
    <Row>
      {actions.includes('cancel') && (
        <Button
          label="Cancel job"
          variant="dangerSecondary"
          isFlexible={!mainAction}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {mainAction && (
        <Flex>
          <JobActionButton job={job} action={mainAction} />
        </Flex>
      )}
    </Row>
  );

  return (
    <>
      {tab === 'overview' ? (
        <StackScreen {...header} footer={footer}>
          <UploadBanner jobId={job.id} fallback={<StaleDataBanner result={result} />} />
          <JobHero job={job} />
          {tabs}
          <JobOverview job={job} />
        </StackScreen>
      ) : (
        <>
          <ScreenHeader {...header} />
          <CommentsTab job={job} composer={composer} tabs={tabs} />
        </>
      )}
      {isCancelling && <CancelJobSheet job={job} onClose={() => setIsCancelling(false)} />}
      <LeaveGuard hasUnsavedInput={composer.text.trim() !== ''} isSaving={composer.isSending} />
    </>
  );
}
