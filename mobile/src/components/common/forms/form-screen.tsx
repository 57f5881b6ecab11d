import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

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
  const { isDirty, errors } = useFormState({ control: form.control });
  const [refusalCount, setRefusalCount] = useState(0);
  const closeScreen = useEffectEvent(() => (onFinished ? onFinished() : navigation.goBack()));

  // In an effect, so that the leave guard has been lifted by then.
  useEffect(() => {
    if (action.isFinished && isFocused) closeScreen();
  }, [action.isFinished, isFocused]);

  function handleValid(values: Output): void {
    void KeyboardController.dismiss();
    action.send(values);
  }

  async function handleInvalid(): Promise<void> {
    playRefusalHaptic();
    // While the keyboard closes, the scroll view overrides a scroll to the banner.
    await KeyboardController.dismiss();
    setRefusalCount((count) => count + 1);
  }

  const footer = (
    <>
      {!action.isFinished && <ApiErrorBanner reason={action.errorReason ?? null} />}
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={action.isPending || action.isFinished}
        onPress={form.handleSubmit(handleValid, handleInvalid)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <StackScreen {...headerProps} isForm footer={footer}>
        {refusalCount > 0 && <ScrollAnchor key={refusalCount} />}
        <InvalidFieldsBanner errors={errors} fieldLabels={fieldLabels} />
        {children}
      </StackScreen>
      <LeaveGuard
        hasUnsavedInput={(isDirty || hasOtherInput) && !action.isFinished}
        isSaving={action.isPending}
        onLeave={onLeave}
      />
    </FormProvider>
  );
}
