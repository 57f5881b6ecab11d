import { readSettings } from '@lotmark/functions/src/settings';

import { MEDIA_SERVER_URL } from '../media-server/media-server-control';

/** Where the recording push service stores what it was asked to send. */
export const SENT_PUSHES_COLLECTION = 'sentPushes';

/** The environment overrides these values, which is how `npm run test:s3` selects a real S3 server. */
export const DEV_SETTINGS = readSettings({
  CURRENCY: 'EUR',
  MEDIA_ENDPOINT: MEDIA_SERVER_URL,
  MEDIA_REGION: 'us-east-1',
  MEDIA_BUCKET: 'lotmark-dev',
  MEDIA_ACCESS_KEY_ID: 'dev-access-key',
  MEDIA_SECRET_ACCESS_KEY: 'dev-secret-key',
  ...process.env,
});
