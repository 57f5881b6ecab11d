import { canCreateJob, JOB_STATUS_LABELS, type Role } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../context/auth-context';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import type { JobFilter } from '../../lib/queries/job-filter';
import { EmptyState } from '../common/feedback/empty-state';
import { Button } from '../common/ui/button';

const FIRST_JOB_MESSAGES: Partial<Record<Role, string>> = {
  customer: 'Tell us which car you want. You can follow its inspection and purchase here.',
  organizer: "Create the first job, or wait for a customer's request.",
  saleAgent: 'The cars that an organizer assigns to you appear here.',
};

export function NoJobs({
  filter,
  onClearFilter,
}: {
  filter: JobFilter;
  onClearFilter: () => void;
}): ReactElement {
  const { role } = useCurrentUser();
  const navigation = useStackNavigation();
  const clearButton = <Button label="Show all jobs" variant="secondary" onPress={onClearFilter} />;

  switch (filter.kind) {
    case 'all':
      return (
        <EmptyState
          title="No jobs yet"
          message={FIRST_JOB_MESSAGES[role] ?? 'Jobs appear here as soon as an organizer schedules them.'}
        >
          {canCreateJob(role) && (
            <Button label="New request" icon="add" onPress={() => navigation.navigate('NewRequest')} />
          )}
        </EmptyState>
      );
    case 'search':
      return (
        <EmptyState
          icon="search"
          title="No matching jobs"
          message="Type a whole lot number, or at least 3 characters from the start or end of a VIN or plate."
        />
      );
    case 'assignedToMe':
      return (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Nothing needs you"
          message="You'll get an update when it's your turn."
        >
          {clearButton}
        </EmptyState>
      );
    case 'status':
      return (
        <EmptyState
          icon="funnel"
          title={`No jobs in ${JOB_STATUS_LABELS[filter.status]}`}
          message="None of your jobs has this status right now."
        >
          {clearButton}
        </EmptyState>
      );
  }
}
