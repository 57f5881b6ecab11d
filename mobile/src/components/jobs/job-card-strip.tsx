import { formatMoney, isJobOverdue, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { formatDay, formatDayAndTime } from '../../lib/format/format-date';
import { formatLot, formatYearRange } from '../../lib/format/format-job';
import { createThemedStyles, SPACING } from '../../theme';
import { Row } from '../common/layout/row';
import { AppText } from '../common/ui/app-text';
import { Icon } from '../common/ui/icon';

export function JobCardStrip({ job, plate }: { job: Job; plate: string | undefined }): ReactElement {
  const styles = useStyles();
  const isOverdue = isJobOverdue(job, new Date());
  const dueColor = isOverdue ? 'danger' : 'secondaryText';

  return (
    <Row isWrapping style={styles.strip}>
      <AppText variant="captionStrong" numberOfLines={1}>
        {formatLot(job) ?? `Up to ${formatMoney(job.budgetCents, job.currency)}`}
      </AppText>
      <AppText variant="captionStrong" color="primaryText" numberOfLines={1}>
        {formatHighlight(job, plate)}
      </AppText>
      {job.scheduledAt !== null && (
        <Row gap="tiny" style={styles.dueDate}>
          <Icon name={isOverdue ? 'alert-circle' : 'time-outline'} size={15} color={dueColor} />
          <AppText
            variant="captionStrong"
            color={dueColor}
            aria-label={`${isOverdue ? 'Overdue since' : 'Due'} ${formatDayAndTime(job.scheduledAt)}`}
          >
            {job.inspectionSummary ? formatDay(job.scheduledAt) : formatDayAndTime(job.scheduledAt)}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

/** The fact that matters most at the job's step. */
function formatHighlight(job: Job, plate: string | undefined): string {
  if (job.finalPriceCents !== null) return formatMoney(job.finalPriceCents, job.currency);
  if (job.maxPriceCents !== null) return `Max ${formatMoney(job.maxPriceCents, job.currency)}`;
  return plate || formatYearRange(job);
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    rowGap: 2,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    backgroundColor: colors.neutralFill,
  },
  dueDate: { marginLeft: 'auto' },
}));
