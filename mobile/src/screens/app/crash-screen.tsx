import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../../components/common/feedback/empty-state';
import { MessageScreen } from '../../components/common/layout/message-screen';
import { Button } from '../../components/common/ui/button';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <MessageScreen footer={<Button label="Restart Lotmark" icon="refresh" onPress={resetErrorBoundary} />}>
      <EmptyState
        icon="warning"
        tone="danger"
        title="Lotmark ran into a problem"
        message="Your saved inspections and photos are still on this phone. Restart to carry on where you were."
      />
    </MessageScreen>
  );
}
