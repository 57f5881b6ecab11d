import { createFunctions } from '@lotmark/functions/src/create-functions';
import { initializeApp } from 'firebase-admin/app';

import { devServerServices } from './dev-server-services';

initializeApp();

export = createFunctions(() => devServerServices);
