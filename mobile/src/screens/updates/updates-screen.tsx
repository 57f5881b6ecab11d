import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/feedback/empty-state';
import { QueryPlaceholder } from '../../components/common/feedback/query-placeholder';
import { StaleDataBanner } from '../../components/common/feedback/stale-data-banner';
import { PagedList } from '../../components/common/layout/paged-list';
import { TabScreen } from '../../components/common/layout/tab-screen';
import { TabScrollView } from '../../components/common/layout/tab-scroll-view';
import { TextButton } from '../../components/common/ui/text-button';
import { NotificationRow } from '../../components/updates/notification-row';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotifications,
} from '../../hooks/notifications/use-notifications';
import { formatBadgeCount } from '../../lib/format/format-text';

export function UpdatesScreen(): ReactElement {
  const result = useNotifications();
  const unreadCount = useUnreadNotifications().length;
  const markAllRead = useMarkAllNotificationsRead();
  const notifications = result.data;

  return (
    <TabScreen
      title="Updates"
      subtitle={
        notifications && (unreadCount > 0 ? `${formatBadgeCount(unreadCount)} unread` : 'Nothing unread')
      }
      headerTrailing={unreadCount > 0 && <TextButton label="Mark all read" onPress={markAllRead} />}
      headerBottom={<StaleDataBanner result={result} />}
    >
      {notifications?.length ? (
        <PagedList
          result={result}
          renderItem={({ item, index }) => {
            const newerNotification = notifications[index - 1];
            const isFirstOfDay =
              !newerNotification || !isSameDay(newerNotification.createdAt, item.createdAt);
            const latestOfJob = notifications.find(
              ({ jobId, type }) => jobId === item.jobId && type !== 'commented',
            );
            return (
              <NotificationRow
                notification={item}
                isFirstOfDay={isFirstOfDay}
                isLatestEvent={item === latestOfJob}
              />
            );
          }}
        />
      ) : (
        <TabScrollView reload={result.reload}>
          {notifications ? (
            <EmptyState
              icon="notifications"
              title="No updates yet"
              message="You'll see here when one of your jobs moves on or gets a comment."
            />
          ) : (
            <QueryPlaceholder result={result} subject="your updates" layout="rows" />
          )}
        </TabScrollView>
      )}
    </TabScreen>
  );
}
