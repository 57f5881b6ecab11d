import type { Notification } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { formatDay, formatTime } from '../../lib/format/format-date';
import { joinDetails, keepOnOneLine } from '../../lib/format/format-text';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Row } from '../common/layout/row';
import { SectionTitle } from '../common/layout/section-title';
import { Caption } from '../common/ui/app-text';
import { ListCard } from '../common/ui/card';
import { Chip } from '../common/ui/chip';
import { IconBadge } from '../common/ui/icon-badge';
import { ListRow } from '../common/ui/list-row';
import { Touchable } from '../common/ui/touchable';
import { EVENT_BADGES } from '../jobs/badges';

interface NotificationRowProps {
  notification: Notification;
  isFirstOfDay: boolean;
  /** False once a later event of the same job has made this one's call to action obsolete. */
  isLatestEvent: boolean;
}

export function NotificationRow({
  notification,
  isFirstOfDay,
  isLatestEvent,
}: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { jobId, type, message, jobTitle, actorName, createdAt, isActionRequired } = notification;
  const isUnread = notification.readAt === null;

  const status = (
    <View style={styles.status}>
      <Row>
        <Caption isTabular>{formatTime(createdAt)}</Caption>
        {isUnread && <View accessible role="img" aria-label="Unread" style={styles.unreadDot} />}
      </Row>
      {isUnread && isLatestEvent && isActionRequired && <Chip label="Your turn" tone="info" />}
    </View>
  );

  return (
    <View style={isFirstOfDay && styles.firstOfDay}>
      {isFirstOfDay && <SectionTitle title={formatDay(createdAt)} />}
      <ListCard style={!isUnread && styles.readCard}>
        <Touchable
          onPress={() =>
            navigation.navigate('JobDetail', {
              jobId,
              initialTab: type === 'commented' ? 'comments' : 'overview',
            })
          }
        >
          <ListRow
            title={message}
            numberOfLines={2}
            subtitle={joinDetails(jobTitle, keepOnOneLine(actorName))}
            leading={<IconBadge {...EVENT_BADGES[type]} size={40} />}
            trailing={status}
          />
        </Touchable>
      </ListCard>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  firstOfDay: { gap: 10, paddingTop: SPACING.tiny },
  readCard: { backgroundColor: colors.background, boxShadow: [] },
  status: { alignItems: 'flex-end', gap: 2 },
  unreadDot: { width: 10, height: 10, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
