import type { branchFormSchema, newUserFormSchema, userAccessFormSchema } from '@lotmark/domain';
import type { z } from 'zod';

import { useServices } from '../../context/services-context';
import { useShowToast } from '../../context/toast-context';
import { useRequest, type ServerRequest } from '../common/use-request';

export function useAddUser(
  onAdded?: (userId: string) => void,
): ServerRequest<z.output<typeof newUserFormSchema>> {
  const { callFunction } = useServices();
  const showToast = useShowToast();

  return useRequest({
    send: (values, requestId) => callFunction('addUser', { ...values, requestId }),
    onSuccess: ({ user }) => {
      showToast({ kind: 'success', message: `${user.email} can now sign in` });
      onAdded?.(user.id);
    },
  });
}

export function useUpdateUser(userId: string): ServerRequest<z.output<typeof userAccessFormSchema>> {
  const { callFunction } = useServices();
  const showToast = useShowToast();

  return useRequest({
    send: (values, requestId) => callFunction('updateUser', { ...values, userId, requestId }),
    onSuccess: () => showToast({ kind: 'success', message: 'Changes saved' }),
  });
}

export function useSetUserActive(userId: string, onChanged: () => void): ServerRequest<boolean> {
  const { callFunction } = useServices();
  const showToast = useShowToast();

  return useRequest({
    send: (active, requestId) => callFunction('setUserActive', { active, userId, requestId }),
    onSuccess: ({ user }) => {
      showToast({
        kind: 'success',
        message: `${user.name} was ${user.active ? 'reactivated' : 'deactivated'}`,
      });
      onChanged();
    },
  });
}

export function useCreateBranch(
  onCreated: (branchId: string) => void,
): ServerRequest<z.output<typeof branchFormSchema>> {
  const { callFunction } = useServices();
  const showToast = useShowToast();

  return useRequest({
    send: (values, requestId) => callFunction('createBranch', { ...values, requestId }),
    onSuccess: ({ branch }) => {
      showToast({ kind: 'success', message: `${branch.name} was added` });
      onCreated(branch.id);
    },
  });
}
