import { formatCount, getJobTitle, isJobReturned, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { CoverPhoto } from './cover-photo';
import { JobCardStrip } from './job-card-strip';
import { StatusChip } from './status-chip';
import { useUnreadCommentCount } from '../../hooks/comments/use-unread-comments';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useJobDraft } from '../../hooks/jobs/use-job-draft';
import { formatSource } from '../../lib/format/format-job';
import { formatBadgeCount } from '../../lib/format/format-text';
import { createThemedStyles, GRADE_TONES, RADIUS, SPACING } from '../../theme';
import { Flex, Row } from '../common/layout/row';
import { AppText, Caption } from '../common/ui/app-text';
import { ListCard } from '../common/ui/card';
import { Chip } from '../common/ui/chip';
import { Icon } from '../common/ui/icon';
import { Touchable } from '../common/ui/touchable';

export function JobCard({ job }: { job: Job }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const unreadCount = useUnreadCommentCount(job);
  const { queueState, progressText, coverPhotoKey, plate } = useJobDraft(job);
  const grade = isJobReturned(job) ? undefined : job.inspectionSummary?.grade;

  return (
    <ListCard>
      <Touchable onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
        <Row gap="gap" style={styles.body}>
          <CoverPhoto photoKey={coverPhotoKey} style={styles.picture} />
          <Flex gap="tiny">
            <Row>
              <AppText variant="cardTitle" numberOfLines={1} style={styles.title}>
                {getJobTitle(job)}
              </AppText>
              {unreadCount > 0 && (
                <Row
                  accessible
                  aria-label={formatCount(unreadCount, 'unread comment')}
                  gap="tiny"
                  style={styles.unreadBadge}
                >
                  <Icon name="chatbubble" size={13} color="onSolid" />
                  <AppText variant="chip" color="onSolid">
                    {formatBadgeCount(unreadCount)}
                  </AppText>
                </Row>
              )}
            </Row>
            <Caption numberOfLines={1}>{formatSource(job)}</Caption>
            <Row isWrapping style={styles.chips}>
              <StatusChip status={job.status} />
              {grade && <Chip label={`Grade ${grade}`} tone={GRADE_TONES[grade]} />}
              {isJobReturned(job) && <Chip label="Returned" tone="danger" />}
              {queueState === 'editing' && <Caption>{progressText}</Caption>}
              {(queueState === 'queued' || queueState === 'submitting') && (
                <Chip label="Queued" tone="neutral" icon="cloud-upload" />
              )}
              {queueState === 'blocked' && <Chip label="Not sent" tone="danger" icon="alert-circle" />}
            </Row>
          </Flex>
        </Row>
        <JobCardStrip job={job} plate={plate} />
      </Touchable>
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { padding: 10 },
  picture: { width: '28%', maxWidth: 120, aspectRatio: 96 / 76 },
  title: { flexGrow: 1 },
  chips: { gap: 6 },
  unreadBadge: {
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
