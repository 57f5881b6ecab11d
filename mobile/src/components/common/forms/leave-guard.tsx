import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useStackNavigation } from '../../../hooks/common/use-stack-navigation';
import { ConfirmationSheet } from '../feedback/confirmation-sheet';

export interface LeaveGuardProps {
  hasUnsavedInput: boolean;
  /** Called when the user leaves the screen. A sign-out or a process kill does not call it. */
  onLeave?: () => void;
}

/** Asks before Back, Close or a swipe removes a screen that has unsaved input. */
export function LeaveGuard({ hasUnsavedInput, onLeave }: LeaveGuardProps): ReactElement | null {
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

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      icon="trash"
      tone="danger"
      title="Discard what you entered?"
      message="It hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leaveScreen(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
