import { describeJobEvent, ROLE_LABELS, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useJobEvents } from '../../hooks/jobs/use-job-events';
import { formatDayAndTime, formatEventTime } from '../../lib/format/format-date';
import { createThemedStyles, SPACING } from '../../theme';
import { Flex, Row } from '../common/layout/row';
import { SectionTitle } from '../common/layout/section-title';
import { AppText, Caption } from '../common/ui/app-text';
import { Card } from '../common/ui/card';
import { IconBadge } from '../common/ui/icon-badge';
import { TextButton } from '../common/ui/text-button';
import { EVENT_BADGES } from '../jobs/badges';

export function JobTimeline({ job }: { job: Job }): ReactElement {
  const styles = useStyles();
  const { data: events, failure, hasMore, isLoadingMore, loadMore, reload } = useJobEvents(job.id);

  return (
    <Card>
      <SectionTitle title="Timeline" />
      {events?.map((event, index) => (
        <Row key={event.id} accessible role="listitem" gap="gap" align="stretch">
          <View style={styles.rail}>
            <IconBadge {...EVENT_BADGES[event.type]} size={32} />
            {index < events.length - 1 && <View style={styles.connector} />}
          </View>
          <Flex>
            <AppText variant="bodyStrong">{describeJobEvent(event, job)}</AppText>
            <Row isWrapping style={styles.byline}>
              <Caption>{`${event.actorName}, ${ROLE_LABELS[event.actorRole]}`}</Caption>
              <Caption color="placeholderText">{formatEventTime(event.at)}</Caption>
            </Row>
            {event.scheduledAt ? (
              <Caption>{`Inspection: ${formatDayAndTime(event.scheduledAt)}`}</Caption>
            ) : null}
            {event.note ? <AppText style={styles.note}>{event.note}</AppText> : null}
          </Flex>
        </Row>
      ))}
      {!events && failure === 'offline' && <Caption>Connect to the internet to load the timeline.</Caption>}
      {!events && failure === 'error' && (
        <TextButton label="Couldn't load the timeline. Retry" onPress={reload} />
      )}
      {((!events && failure === null) || isLoadingMore) && (
        <ActivityIndicator aria-label="Loading the timeline" />
      )}
      {hasMore && failure === null && !isLoadingMore && (
        <TextButton label="Show earlier events" onPress={loadMore} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginBottom: -SPACING.gap, backgroundColor: colors.border },
  byline: { rowGap: 0 },
  note: { marginTop: SPACING.tiny },
}));
