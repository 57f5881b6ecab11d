import { formatCount } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { useAuthController } from '../../context/auth-context';
import { ConfirmationSheet } from '../common/feedback/confirmation-sheet';
import { Button } from '../common/ui/button';

export function SignOutButton({ draftCount }: { draftCount: number }): ReactElement {
  const { signOut } = useAuthController();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="dangerSecondary"
        onPress={draftCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon="cloud-upload"
          tone="warning"
          title={`${formatCount(draftCount, 'inspection')} not sent yet`}
          message="Your work stays on this phone, but it can't be sent until you sign in here again."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
