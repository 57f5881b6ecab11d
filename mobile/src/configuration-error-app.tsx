import type { ReactElement } from 'react';

import { EmptyState } from './components/common/feedback/empty-state';
import { AppFrame } from './components/common/layout/app-frame';
import { MessageScreen } from './components/common/layout/message-screen';
import { AppText } from './components/common/ui/app-text';
import { Card } from './components/common/ui/card';

/** Replaces `App` in a build that lacks settings. */
export function ConfigurationErrorApp({ missingSettings }: { missingSettings: string[] }): ReactElement {
  return (
    <AppFrame>
      <MessageScreen>
        <EmptyState
          icon="construct"
          tone="warning"
          title="Lotmark isn't set up"
          message="This build lacks the settings below. Pass them on to whoever supplied the app."
        >
          <Card>
            {missingSettings.map((settingName) => (
              <AppText key={settingName} variant="hint" selectable>
                {settingName}
              </AppText>
            ))}
          </Card>
        </EmptyState>
      </MessageScreen>
    </AppFrame>
  );
}
