import { newUserFormSchema } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { IdentityFields } from './identity-fields';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { useUsers } from '../../hooks/users/use-directory';
import { useAddUser } from '../../hooks/users/use-user-actions';
import { SelectField } from '../common/forms/select-field';
import { SheetForm } from '../common/forms/sheet-form';
import { Avatar } from '../common/ui/avatar';

/** Edits the form's `customerId`. */
export function CustomerField(): ReactElement {
  const users = useUsers().data;
  const options = (users ?? [])
    .filter(({ role, active }) => role === 'customer' && active)
    .map(({ id, name, email }) => ({
      value: id,
      label: name,
      detail: name === email ? null : email,
      leading: <Avatar name={name} userRole="customer" />,
    }));

  return (
    <SelectField
      name="customerId"
      label="Customer"
      placeholder="Select a customer"
      emptyMessage={
        users ? 'There are no customers yet.' : "The customers haven't loaded yet. Check your connection."
      }
      options={options}
      creation={{
        label: 'Add customer',
        renderForm: (onCreated) => <NewCustomerForm onCreated={onCreated} />,
      }}
    />
  );
}

function NewCustomerForm({ onCreated }: { onCreated: (userId: string) => void }): ReactElement {
  const form = useZodForm(newUserFormSchema, { email: '', name: '', role: 'customer', branchId: null });
  const request = useAddUser(onCreated);

  return (
    <SheetForm form={form} request={request} submitLabel="Save customer">
      <IdentityFields />
    </SheetForm>
  );
}
