import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastProvider } from './components/common/feedback/toast-provider';
import { AppFrame } from './components/common/layout/app-frame';
import { AuthControllerContext } from './context/auth-context';
import { ServicesContext } from './context/services-context';
import { createAuthController } from './lib/auth/auth-controller';
import { trackConnectivityAndFocus } from './lib/device/connectivity';
import { RootNavigator } from './navigation/root-navigator';
import { CrashScreen } from './screens/app/crash-screen';
import type { AppServices } from './services/app-services';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <AppFrame>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => services.crashReporter.reportError(error, 'render')}
      >
        <AppContent services={services} />
      </ErrorBoundary>
    </AppFrame>
  );
}

function AppContent({ services }: AppProps): ReactElement {
  const [authController] = useState(() => createAuthController(services));
  useEffect(() => trackConnectivityAndFocus(services.connectivity), [services]);
  useEffect(() => authController.start(), [authController]);

  return (
    <ServicesContext value={services}>
      <AuthControllerContext value={authController}>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </AuthControllerContext>
    </ServicesContext>
  );
}
