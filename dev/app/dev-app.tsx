import { App } from '@lotmark/mobile/src/app';
import type { AppServices } from '@lotmark/mobile/src/services/app-services';
import { use, type ReactNode } from 'react';

import { AccountChooserSheet } from '../fakes/account-chooser/account-chooser-sheet';

export function DevApp({ servicesPromise }: { servicesPromise: Promise<AppServices> }): ReactNode {
  const services = use(servicesPromise);

  return (
    <>
      <App services={services} />
      <AccountChooserSheet />
    </>
  );
}
