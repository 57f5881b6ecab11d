import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useStackNavigation } from '../../../hooks/common/use-stack-navigation';
import { ConfirmationSheet } from '../feedback/confirmation-sheet';

const DISCARD_PROMPT = {
  icon: 'trash',
  tone: 'danger',
  title: 'Discard what you entered?',
  message: "It hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
} as const;

const SAVING_PROMPT = {
  icon: 'hourglass',
  tone: 'warning',
  title: 'Still saving',
  message: 'It has already been sent, so leaving does not undo it.',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Wait',
} as const;

export interface LeaveGuardProps {
  hasUnsavedInput: boolean;
  /** A request that has been sent cannot be discarded, so the question says that instead. */
  isSaving?: boolean;
  /** Called when the user leaves the screen. A sign-out or a process kill does not call it. */
  onLeave?: () => void;
}

/** Asks before Back, Close or a swipe removes a screen that has unsaved input. */
export function LeaveGuard({ hasUnsavedInput, isSaving, onLeave }: LeaveGuardProps): ReactElement | null {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (hasUnsavedInput || !onLeave) return undefined;
    return navigation.addListener('beforeRemove', () => onLeave());
  }, [hasUnsavedInput, navigation, onLeave]);

  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
    onLeave?.();
  }

  if (!blockedAction || !hasUnsavedInput) return null;
  return (
    <ConfirmationSheet
      {...(isSaving ? SAVING_PROMPT : DISCARD_PROMPT)}
      onConfirm={() => leaveScreen(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
