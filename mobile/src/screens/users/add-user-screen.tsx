import { newUserFormSchema } from '@lotmark/domain';
import { useEffect, type ReactElement } from 'react';

import { FormScreen } from '../../components/common/forms/form-screen';
import { SectionTitle } from '../../components/common/layout/section-title';
import { Card } from '../../components/common/ui/card';
import { AccessFields } from '../../components/users/access-fields';
import { IdentityFields, USER_FIELD_LABELS } from '../../components/users/identity-fields';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { useAddUser } from '../../hooks/users/use-user-actions';
import { API_ERROR_NOTICES } from '../../lib/format/describe-api-error';

export function AddUserScreen(): ReactElement {
  const form = useZodForm(newUserFormSchema, { email: '', name: '', role: 'saleAgent', branchId: null });
  const request = useAddUser();
  const isEmailTaken = request.errorReason === 'emailTaken';
  const { setError } = form;

  useEffect(() => {
    if (isEmailTaken) setError('email', { message: API_ERROR_NOTICES.emailTaken.title });
  }, [isEmailTaken, setError]);

  return (
    <FormScreen
      title="Add user"
      form={form}
      fieldLabels={USER_FIELD_LABELS}
      action={{
        ...request,
        errorReason: isEmailTaken ? null : request.errorReason,
        isFinished: request.isSuccess,
      }}
      submitLabel="Save user"
    >
      <Card>
        <SectionTitle title="Person" />
        <IdentityFields />
      </Card>
      <AccessFields />
    </FormScreen>
  );
}
