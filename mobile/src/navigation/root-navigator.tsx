import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { StackNavigator } from './stack-navigator';
import { Splash } from '../components/common/feedback/splash';
import { AccountContext, useAuthController } from '../context/auth-context';
import { DraftManagerContext } from '../context/drafts-context';
import { NotRegisteredScreen } from '../screens/auth/not-registered-screen';
import { SignInScreen } from '../screens/auth/sign-in-screen';

/** The stack mounts with the session, so that no screen or navigation state outlives its user. */
export function RootNavigator(): ReactElement {
  const authState = useStore(useAuthController().state);

  switch (authState.status) {
    case 'loading':
      return <Splash />;
    case 'signedOut':
      return <SignInScreen errorReason={authState.errorReason} />;
    case 'signingIn':
      return <SignInScreen isSigningIn />;
    case 'notRegistered':
      return <NotRegisteredScreen email={authState.email} />;
    case 'failed':
      throw authState.error;
    case 'signedIn':
      return (
        <QueryClientProvider key={authState.session.id} client={authState.session.queryClient}>
          <AccountContext value={authState.account}>
            <DraftManagerContext value={authState.session.drafts}>
              <StackNavigator />
            </DraftManagerContext>
          </AccountContext>
        </QueryClientProvider>
      );
  }
}
