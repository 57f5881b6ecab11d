import { userAccessFormSchema, type User } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../components/common/feedback/banner';
import { QueryPlaceholder } from '../../components/common/feedback/query-placeholder';
import { FormScreen } from '../../components/common/forms/form-screen';
import { StackScreen } from '../../components/common/layout/stack-screen';
import { Avatar } from '../../components/common/ui/avatar';
import { ListCard } from '../../components/common/ui/card';
import { ListRow } from '../../components/common/ui/list-row';
import { AccessFields } from '../../components/users/access-fields';
import { ActivationButton } from '../../components/users/activation-button';
import { USER_FIELD_LABELS } from '../../components/users/identity-fields';
import { OpenJobsWarning } from '../../components/users/open-jobs-warning';
import { UserStatusChip } from '../../components/users/user-group-card';
import { useCurrentUser } from '../../context/auth-context';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { useUsers } from '../../hooks/users/use-directory';
import { useUpdateUser } from '../../hooks/users/use-user-actions';
import type { ScreenProps } from '../../lib/navigation/routes';

export function EditUserScreen({ route }: ScreenProps<'EditUser'>): ReactElement {
  const currentUser = useCurrentUser();
  const result = useUsers();
  const user = result.data?.find(({ id }) => id === route.params.userId);

  if (!user) {
    return (
      <StackScreen title="Edit user" isForm>
        <QueryPlaceholder result={result} subject="this user" layout="rows" />
      </StackScreen>
    );
  }
  if (user.id === currentUser.id) {
    return (
      <StackScreen title="Your account" isForm>
        <IdentityCard user={user} />
        <Banner
          tone="info"
          icon="lock-closed"
          title="You can't change your own access"
          message="Another organizer can change your role or deactivate you."
        />
      </StackScreen>
    );
  }
  return <EditUserForm user={user} />;
}

function EditUserForm({ user }: { user: User }): ReactElement {
  const form = useZodForm(userAccessFormSchema, { role: user.role, branchId: user.branchId });
  const request = useUpdateUser(user.id);
  const selectedRole = useWatch({ control: form.control, name: 'role' });

  return (
    <FormScreen
      title="Edit user"
      form={form}
      fieldLabels={USER_FIELD_LABELS}
      action={{ ...request, isFinished: request.isSuccess }}
      submitLabel="Save changes"
    >
      <IdentityCard user={user} />
      <AccessFields />
      {user.role === 'saleAgent' && selectedRole !== user.role && <OpenJobsWarning agent={user} />}
      <ActivationButton user={user} />
    </FormScreen>
  );
}

function IdentityCard({ user }: { user: User }): ReactElement {
  return (
    <ListCard>
      <ListRow
        title={user.name}
        subtitle={user.name === user.email ? "Hasn't signed in yet" : user.email}
        leading={<Avatar name={user.name} userRole={user.active ? user.role : null} size={48} />}
        trailing={<UserStatusChip user={user} />}
      />
    </ListCard>
  );
}
