import { branchFormSchema } from '@lotmark/domain';
import { useEffect, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { useZodForm } from '../../hooks/common/use-zod-form';
import { useBranches } from '../../hooks/users/use-directory';
import { useCreateBranch } from '../../hooks/users/use-user-actions';
import { SelectField } from '../common/forms/select-field';
import { SheetForm } from '../common/forms/sheet-form';
import { TextField } from '../common/forms/text-field';

/** Edits the form's `branchId`. A single branch is preselected. */
export function BranchField(): ReactElement {
  const { getValues, setValue } = useFormContext<{ branchId: string | null }>();
  const branches = useBranches().data;
  const onlyBranchId = branches?.length === 1 ? branches[0]?.id : undefined;

  useEffect(() => {
    if (onlyBranchId && getValues('branchId') === null) setValue('branchId', onlyBranchId);
  }, [getValues, onlyBranchId, setValue]);

  return (
    <SelectField
      name="branchId"
      label="Branch"
      placeholder="Select a branch"
      emptyMessage={
        branches ? 'There are no branches yet.' : "The branches haven't loaded yet. Check your connection."
      }
      options={(branches ?? []).map(({ id, name, city }) => ({ value: id, label: name, detail: city }))}
      creation={{ label: 'Add branch', renderForm: (onCreated) => <NewBranchForm onCreated={onCreated} /> }}
    />
  );
}

export function NewBranchForm({ onCreated }: { onCreated: (branchId: string) => void }): ReactElement {
  const form = useZodForm(branchFormSchema, { name: '', city: '' });
  const request = useCreateBranch(onCreated);

  return (
    <SheetForm form={form} request={request} submitLabel="Save branch">
      <TextField name="name" label="Branch name" placeholder="e.g. North branch" />
      <TextField name="city" label="City" autoCapitalize="words" />
    </SheetForm>
  );
}
