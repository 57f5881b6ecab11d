import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { InvalidFieldsBanner } from './invalid-fields-banner';
import { LeaveGuard, type LeaveGuardProps } from './leave-guard';
import { useStackNavigation } from '../../../hooks/common/use-stack-navigation';
import { playRefusalHaptic } from '../../../lib/device/haptics';
import type { ApiErrorReason } from '../../../services/firebase/api-error';
import { ApiErrorBanner } from '../feedback/error-banner';
import { ScrollAnchor } from '../layout/scroll-anchor';
import { StackScreen } from '../layout/stack-screen';
import { Button, type ButtonVariant } from '../ui/button';

interface FormAction<Output> {
  send: (values: Output) => void;
  isPending?: boolean;
  errorReason?: ApiErrorReason | null;
  /** Closes the screen. */
  isFinished: boolean;
}

interface FormScreenProps<Input extends FieldValues, Output> extends Pick<LeaveGuardProps, 'onLeave'> {
  title: string;
  subtitle?: string;
  headerTrailing?: ReactNode;
  form: UseFormReturn<Input, unknown, Output>;
  fieldLabels: Record<string, string>;
  action: FormAction<Output>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  /** Unsaved input that `form` does not track. */
  hasOtherInput?: boolean;
  /** Replaces going back when `action` finishes. */
  onFinished?: () => void;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  fieldLabels,
  action,
  submitLabel,
  submitVariant,
  hasOtherInput = false,
  onFinished,
  onLeave,
  children,
  ...headerProps
}: FormScreenProps<Input, Output>): ReactElement {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { isDirty, submitCount, errors } = useFormState({ control: form.control });
  const closeScreen = useEffectEvent(() => (onFinished ? onFinished() : navigation.goBack()));

  // In an effect, so that the leave guard has been lifted by then.
  useEffect(() => {
    if (action.isFinished && isFocused) closeScreen();
  }, [action.isFinished, isFocused]);

  function handleSubmit(): void {
    Keyboard.dismiss();
    void form.handleSubmit((values) => action.send(values), playRefusalHaptic)();
  }

  const footer = (
    <>
      {!action.isFinished && <ApiErrorBanner reason={action.errorReason ?? null} />}
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={action.isPending || action.isFinished}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <StackScreen {...headerProps} isForm footer={footer}>
        {submitCount > 0 && <ScrollAnchor key={submitCount} />}
        <InvalidFieldsBanner errors={errors} fieldLabels={fieldLabels} />
        {children}
      </StackScreen>
      <LeaveGuard hasUnsavedInput={(isDirty || hasOtherInput) && !action.isFinished} onLeave={onLeave} />
    </FormProvider>
  );
}
