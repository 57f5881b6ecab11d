import { getNextRole, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJobDraft } from '../../hooks/jobs/use-job-draft';
import { listPrices } from '../../lib/jobs/job-details';
import { getStageIndex, JOB_STAGES } from '../../lib/jobs/job-progress';
import { RADIUS, SHADOWS, SPACING } from '../../theme';
import { Flex, Row } from '../common/layout/row';
import { AppText } from '../common/ui/app-text';
import { CardSection, ListCard } from '../common/ui/card';
import { ProgressBar } from '../common/ui/progress-bar';
import { StatRow } from '../common/ui/stat-row';
import { STATUS_BADGES } from '../jobs/badges';
import { CoverPhoto } from '../jobs/cover-photo';
import { StatusChip } from '../jobs/status-chip';

export function JobHero({ job }: { job: Job }): ReactElement {
  const { coverPhotoKey } = useJobDraft(job);

  return (
    <ListCard>
      <View>
        <CoverPhoto
          photoKey={coverPhotoKey}
          isLarge
          style={[styles.picture, !coverPhotoKey && styles.outline]}
        />
        <View style={styles.status}>
          <StatusChip status={job.status} />
        </View>
        <CardSection>
          <JobStages job={job} />
          <StatRow stats={listPrices(job)} />
        </CardSection>
      </View>
    </ListCard>
  );
}

function JobStages({ job }: { job: Job }): ReactElement {
  const currentIndex = getStageIndex(job);
  const currentTone = getNextRole(job.status) ? 'info' : STATUS_BADGES[job.status].tone;

  return (
    <Row
      accessible
      aria-label={`${currentIndex} of ${JOB_STAGES.length} stages complete`}
      style={styles.stages}
    >
      {JOB_STAGES.map((stage, index) => (
        <Flex key={stage}>
          <View style={styles.stageBar}>
            <ProgressBar
              fraction={index <= currentIndex ? 1 : 0}
              tone={index === currentIndex ? currentTone : 'success'}
            />
          </View>
          <AppText
            variant="chip"
            color={index === currentIndex ? currentTone : 'secondaryText'}
            isCentered
            isFitted
          >
            {stage}
          </AppText>
        </Flex>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2, borderRadius: 0 },
  outline: { aspectRatio: 2.6, paddingTop: SPACING.gutter },
  status: { position: 'absolute', top: 10, left: 10, borderRadius: RADIUS.chip, boxShadow: SHADOWS.chip },
  stages: { gap: 0, marginHorizontal: -3 },
  stageBar: { paddingHorizontal: 3, paddingBottom: 6 },
});
