import { canCreateJob, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { QueryPlaceholder } from '../../components/common/feedback/query-placeholder';
import { StaleDataBanner } from '../../components/common/feedback/stale-data-banner';
import { SearchBox } from '../../components/common/forms/search-box';
import { PagedList } from '../../components/common/layout/paged-list';
import { TabScreen } from '../../components/common/layout/tab-screen';
import { TabScrollView } from '../../components/common/layout/tab-scroll-view';
import { Avatar } from '../../components/common/ui/avatar';
import { FloatingButton } from '../../components/common/ui/floating-button';
import { Touchable } from '../../components/common/ui/touchable';
import { JobCard } from '../../components/jobs/job-card';
import { JobFilterChips } from '../../components/jobs/job-filter-chips';
import { NoJobs } from '../../components/jobs/no-jobs';
import { UploadBanner } from '../../components/uploads/upload-banner';
import { useCurrentUser } from '../../context/auth-context';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { ALL_JOBS_FILTER, useJobFilter } from '../../hooks/jobs/use-job-filter';
import { useJobList } from '../../hooks/jobs/use-job-list';
import { useJobsAwaiting } from '../../hooks/jobs/use-jobs-awaiting';
import { formatGreeting } from '../../lib/format/format-text';
import type { Page } from '../../lib/queries/live-query';
import { TOUCH_TARGET_SIZE } from '../../theme';

export function JobsScreen(): ReactElement {
  const user = useCurrentUser();
  const navigation = useStackNavigation();
  const { filter, searchText, setSearchText, setChipFilter } = useJobFilter();
  const result = useJobList(filter);
  const awaitingJobs = useJobsAwaiting(user);
  const hasJobs = result.data !== undefined && result.data.length > 0;
  const hasNoJobsAtAll = filter.kind === 'all' && result.data?.length === 0;

  return (
    <TabScreen
      title={formatGreeting(user.name, new Date())}
      subtitle={awaitingJobs && formatAwaitingCount(awaitingJobs)}
      headerTrailing={
        <Touchable
          aria-label="Your profile"
          onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
        >
          <Avatar name={user.name} userRole={user.role} size={TOUCH_TARGET_SIZE} isOnHeader />
        </Touchable>
      }
      headerBottom={
        <>
          {!hasNoJobsAtAll && (
            <SearchBox placeholder="VIN, plate or lot" value={searchText} onChangeText={setSearchText} />
          )}
          {!hasNoJobsAtAll && filter.kind !== 'search' && (
            <JobFilterChips filter={filter} onChange={setChipFilter} />
          )}
          <UploadBanner fallback={<StaleDataBanner result={result} />} />
        </>
      }
    >
      {hasJobs ? (
        <PagedList
          key={JSON.stringify(filter)}
          result={result}
          renderItem={({ item }) => <JobCard job={item} />}
        />
      ) : (
        <TabScrollView reload={result.reload}>
          {result.data ? (
            <NoJobs filter={filter} onClearFilter={() => setChipFilter(ALL_JOBS_FILTER)} />
          ) : (
            <QueryPlaceholder result={result} subject="your jobs" layout="cards" />
          )}
        </TabScrollView>
      )}
      {hasJobs && canCreateJob(user.role) && (
        <FloatingButton label="New request" icon="add" onPress={() => navigation.navigate('NewRequest')} />
      )}
    </TabScreen>
  );
}

function formatAwaitingCount({ items, limit }: Page<Job>): string {
  if (items.length === 0) return "You're all caught up";
  if (items.length === 1) return '1 job needs you';
  return `${items.length}${items.length >= limit ? '+' : ''} jobs need you`;
}
