import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { ServerRequest } from '../../../hooks/common/use-request';
import { playRefusalHaptic } from '../../../lib/device/haptics';
import { ApiErrorBanner } from '../feedback/error-banner';
import { Button, type ButtonVariant } from '../ui/button';

interface SheetFormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  request: ServerRequest<Output>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  children: ReactNode;
}

/** A form of one or two fields inside a `Sheet`. */
export function SheetForm<Input extends FieldValues, Output>({
  form,
  request,
  submitLabel,
  submitVariant,
  children,
}: SheetFormProps<Input, Output>): ReactElement {
  return (
    <FormProvider {...form}>
      {children}
      <ApiErrorBanner reason={request.errorReason} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={request.isPending}
        onPress={form.handleSubmit((values) => request.send(values), playRefusalHaptic)}
      />
    </FormProvider>
  );
}
