import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulator-settings';

/** The Admin SDK takes its emulator addresses only from the environment. */
export function setEmulatorEnvironment(): void {
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
