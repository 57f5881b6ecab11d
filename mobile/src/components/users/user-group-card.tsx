import { ROLE_LABELS, type User } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeferredItems } from '../../hooks/common/use-deferred-items';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { joinDetails } from '../../lib/format/format-text';
import { PAGE_SIZE } from '../../lib/queries/live-query';
import { SPACING } from '../../theme';
import { SectionTitle } from '../common/layout/section-title';
import { Avatar } from '../common/ui/avatar';
import { ListCard } from '../common/ui/card';
import { Chip } from '../common/ui/chip';
import { LinkRow } from '../common/ui/list-row';
import { TextButton } from '../common/ui/text-button';

export function UserGroupCard({ title, users }: { title: string; users: User[] }): ReactElement | null {
  const navigation = useStackNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const sortedUsers = [...users.filter(({ active }) => active), ...users.filter(({ active }) => !active)];
  const visibleUsers = useDeferredItems(sortedUsers.slice(0, visibleCount));
  if (users.length === 0) return null;

  return (
    <View style={styles.group}>
      <SectionTitle title={title} detail={String(users.length)} />
      <ListCard>
        {visibleUsers.map((user) => (
          <LinkRow
            key={user.id}
            title={user.name}
            numberOfLines={1}
            subtitle={joinDetails(ROLE_LABELS[user.role], user.branchName)}
            leading={<Avatar name={user.name} userRole={user.active ? user.role : null} />}
            trailing={<UserStatusChip user={user} />}
            onPress={() => navigation.navigate('EditUser', { userId: user.id })}
          />
        ))}
        {users.length > visibleCount && (
          <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
        )}
      </ListCard>
    </View>
  );
}

export function UserStatusChip({ user }: { user: User }): ReactElement | null {
  if (!user.active) return <Chip label="Deactivated" tone="neutral" />;
  return user.googleSub === null ? <Chip label="Invited" tone="info" /> : null;
}

const styles = StyleSheet.create({
  group: { gap: 10, paddingVertical: SPACING.tiny },
});
