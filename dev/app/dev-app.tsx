import { App } from '@lotmark/mobile/src/app';
import { ConfigurationErrorApp } from '@lotmark/mobile/src/configuration-error-app';
import type { AppServices } from '@lotmark/mobile/src/services/app-services';
import { use, type ReactNode } from 'react';

import { useMissingSettingsStore } from './missing-settings-store';
import { AccountChooserSheet } from '../fakes/account-chooser/account-chooser-sheet';

export function DevApp({ servicesPromise }: { servicesPromise: Promise<AppServices> }): ReactNode {
  const services = use(servicesPromise);
  const { missingSettings } = useMissingSettingsStore();

  if (missingSettings.length > 0) return <ConfigurationErrorApp missingSettings={missingSettings} />;

  return (
    <>
      <App services={services} />
      <AccountChooserSheet />
    </>
  );
}
