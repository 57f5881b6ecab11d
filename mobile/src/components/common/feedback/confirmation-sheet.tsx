import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '../layout/sheet';
import { Button } from '../ui/button';
import type { IconName } from '../ui/icon';
import { IconBadge } from '../ui/icon-badge';

interface ConfirmationSheetProps {
  icon: IconName;
  /** `danger` also makes the confirm button red. */
  tone: 'warning' | 'danger';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      message={message}
      badge={<IconBadge icon={icon} tone={tone} size={52} />}
      onClose={onCancel}
    >
      {children}
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
