import { formatMoney, getJobTitle, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { formatInspectionSummary, formatYearRange } from '../../lib/format/format-job';
import { joinDetails } from '../../lib/format/format-text';
import { listPrices } from '../../lib/jobs/job-details';
import { CardSection, ListCard } from '../common/ui/card';
import { LinkRow, ListRow } from '../common/ui/list-row';
import { StatRow } from '../common/ui/stat-row';
import { GradeBadge } from '../inspection/grade-badge';
import { CoverPhoto } from '../jobs/cover-photo';

/** Heads a form with the facts that its decision rests on. */
export function JobSummaryCard({ job }: { job: Job }): ReactElement {
  const navigation = useStackNavigation();
  const summary = job.inspectionSummary;
  const picture = <CoverPhoto photoKey={summary?.coverPhotoKey} style={styles.picture} />;

  if (!summary) {
    const request = joinDetails(formatYearRange(job), `up to ${formatMoney(job.budgetCents, job.currency)}`);
    return (
      <ListCard>
        <ListRow
          title={getJobTitle(job)}
          numberOfLines={2}
          subtitle={`${request}\nFor ${job.customerName}`}
          leading={picture}
        />
      </ListCard>
    );
  }

  return (
    <ListCard>
      <LinkRow
        title={getJobTitle(job)}
        numberOfLines={2}
        subtitle={formatInspectionSummary(summary)}
        leading={picture}
        trailing={<GradeBadge grade={summary.grade} />}
        onPress={() => navigation.navigate('Report', { jobId: job.id })}
      />
      <CardSection>
        <StatRow stats={listPrices(job)} />
      </CardSection>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 50 },
});
