import { ROLE_LABELS, type Role, type User } from '@lotmark/domain';
import { useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '../../components/common/feedback/empty-state';
import { QueryPlaceholder } from '../../components/common/feedback/query-placeholder';
import { StaleDataBanner } from '../../components/common/feedback/stale-data-banner';
import { SearchBox } from '../../components/common/forms/search-box';
import { Sheet } from '../../components/common/layout/sheet';
import { TabScreen } from '../../components/common/layout/tab-screen';
import { TabScrollView } from '../../components/common/layout/tab-scroll-view';
import { FloatingButton } from '../../components/common/ui/floating-button';
import { TextButton } from '../../components/common/ui/text-button';
import { NewBranchForm } from '../../components/users/branch-field';
import { UserGroupCard } from '../../components/users/user-group-card';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useBranches, useUsers } from '../../hooks/users/use-directory';
import { includesText } from '../../lib/format/format-text';

const USER_GROUPS: { title: string; roles: Role[] }[] = [
  { title: 'Sale agents', roles: ['saleAgent'] },
  { title: 'Managers', roles: ['localManager', 'purchaseManager', 'buyingManager', 'accountManager'] },
  { title: 'Organizers', roles: ['organizer'] },
  { title: 'Customers', roles: ['customer'] },
];

export function UsersScreen(): ReactElement {
  const navigation = useStackNavigation();
  const result = useUsers();
  const branches = useBranches().data;
  const [searchText, setSearchText] = useState('');
  const [isAddingBranch, setIsAddingBranch] = useState(false);
  const users = result.data;

  return (
    <TabScreen
      title="Users"
      subtitle={users && branches && formatUserCount(users, branches.length)}
      headerTrailing={<TextButton label="Add branch" onPress={() => setIsAddingBranch(true)} />}
      headerBottom={
        <>
          <SearchBox placeholder="Name or e-mail" value={searchText} onChangeText={setSearchText} />
          <StaleDataBanner result={result} />
        </>
      }
    >
      <TabScrollView reload={result.reload} hasFloatingButton>
        {users ? (
          <UserGroups users={users} searchText={searchText} />
        ) : (
          <QueryPlaceholder result={result} subject="the users" layout="rows" />
        )}
      </TabScrollView>
      <FloatingButton label="Add user" icon="person-add" onPress={() => navigation.navigate('AddUser')} />
      {isAddingBranch && (
        <Sheet title="Add branch" hasCloseButton hasInput onClose={() => setIsAddingBranch(false)}>
          <NewBranchForm onCreated={() => setIsAddingBranch(false)} />
        </Sheet>
      )}
    </TabScreen>
  );
}

function UserGroups({ users, searchText }: { users: User[]; searchText: string }): ReactNode {
  const matches = users.filter(({ name, email, role, branchName }) =>
    includesText([name, email, ROLE_LABELS[role], branchName].join(' '), searchText),
  );
  if (matches.length === 0)
    return (
      <EmptyState
        icon="search"
        title="No matching users"
        message="Check the spelling, or add them as a new user."
      />
    );

  return USER_GROUPS.map(({ title, roles }) => (
    <UserGroupCard key={title} title={title} users={matches.filter(({ role }) => roles.includes(role))} />
  ));
}

function formatUserCount(users: User[], branchCount: number): string {
  const activeCount = users.filter(({ active }) => active).length;
  if (branchCount === 0) return `${activeCount} active, no branches yet`;
  return `${activeCount} active in ${branchCount} ${branchCount === 1 ? 'branch' : 'branches'}`;
}
