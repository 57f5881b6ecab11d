import { reasonFieldsSchema } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { useZodForm } from '../../hooks/common/use-zod-form';
import type { ReasonAction } from '../../hooks/jobs/use-job-actions';
import { SheetForm } from '../common/forms/sheet-form';
import { TextField } from '../common/forms/text-field';
import { Sheet } from '../common/layout/sheet';
import { Button, type ButtonVariant } from '../common/ui/button';

interface ReasonSheetProps {
  title: string;
  message: string;
  placeholder: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel: string;
  action: ReasonAction;
  onClose: () => void;
}

export function ReasonSheet({
  title,
  message,
  placeholder,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  action,
  onClose,
}: ReasonSheetProps): ReactElement {
  const form = useZodForm(reasonFieldsSchema, { reason: '' });

  return (
    <Sheet title={title} message={message} hasInput={form.formState.isDirty} onClose={onClose}>
      <SheetForm form={form} request={action} submitLabel={confirmLabel} submitVariant={confirmVariant}>
        <TextField name="reason" label="Reason" placeholder={placeholder} multiline />
      </SheetForm>
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
