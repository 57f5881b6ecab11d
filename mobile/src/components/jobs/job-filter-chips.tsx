import { JOB_STATUS_LABELS, listStatusesAwaitingRole } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCurrentUser } from '../../context/auth-context';
import { ALL_JOBS_FILTER } from '../../hooks/jobs/use-job-filter';
import { listStatusFilters } from '../../lib/jobs/status-filters';
import type { JobFilter } from '../../lib/queries/job-filter';
import { SPACING } from '../../theme';
import { ChoiceChip } from '../common/forms/choice-chip';

interface JobFilterChipsProps {
  filter: JobFilter;
  onChange: (filter: JobFilter) => void;
}

export function JobFilterChips({ filter, onChange }: JobFilterChipsProps): ReactElement {
  const { role } = useCurrentUser();

  function renderChip(label: string, chipFilter: JobFilter, isSelected: boolean): ReactElement {
    return (
      <ChoiceChip
        key={label}
        role="checkbox"
        label={label}
        icon={isSelected ? 'checkmark' : undefined}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? ALL_JOBS_FILTER : chipFilter)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {listStatusesAwaitingRole(role).length > 0 &&
        renderChip('Assigned to me', { kind: 'assignedToMe' }, filter.kind === 'assignedToMe')}
      {listStatusFilters(role).map((status) =>
        renderChip(
          JOB_STATUS_LABELS[status],
          { kind: 'status', status },
          filter.kind === 'status' && filter.status === status,
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
