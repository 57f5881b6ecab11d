import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input & DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  // A refused form scrolls to the banner that names every invalid field; the keyboard would cover them.
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    shouldFocusError: false,
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // By default only the edited field is validated again, which would leave a cross-field error on show.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && void trigger(),
    });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
