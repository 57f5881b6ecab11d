import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from './create-functions';
import { createServices } from './create-services';
import type { ServerServices } from './server-services';
import { readSettings } from './settings';

initializeApp();
setGlobalOptions({ secrets: ['MEDIA_SECRET_ACCESS_KEY', 'PUSH_GATEWAY_TOKEN'] });

let services: ServerServices | undefined;

// Deployment loads this module without settings or secrets, so they are read at the first invocation.
function getServices(): ServerServices {
  services ??= createServices(readSettings(process.env));
  return services;
}

export = createFunctions(getServices);
