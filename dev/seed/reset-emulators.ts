import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulator-settings';
import { resetMediaServer } from '../media-server/media-server-control';

/** Deletes every account, document and media object. */
export async function resetEmulators(): Promise<void> {
  await Promise.all([
    deleteResource(PORTS.auth, 'accounts'),
    deleteResource(PORTS.firestore, 'databases/(default)/documents'),
    resetMediaServer(),
  ]);
}

async function deleteResource(port: number, resourcePath: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${PROJECT_ID}/${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok)
    throw new Error(`DELETE ${url} returned status ${response.status}: ${await response.text()}`);
}
