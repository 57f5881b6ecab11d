import { z } from 'zod';

import { LOOPBACK_HOST, PORTS } from '../emulator-settings';

export const MEDIA_SERVER_URL = `http://${LOOPBACK_HOST}:${PORTS.media}`;

// A bucket name cannot start with an underscore, so these paths hide no object.
export const FAULTS_PATH = '/_faults';
export const RESET_PATH = '/_reset';

export const mediaFaultsSchema = z.object({
  /** Restricts the faults to requests whose path contains this text. */
  pathSubstring: z.string().default(''),
  /** How many of the next requests get status 503. */
  failureCount: z.int().nonnegative().default(0),
  delayMs: z.int().nonnegative().default(0),
});

/** Replaces the previous faults, so `{}` clears them. */
export function setMediaFaults(faults: z.input<typeof mediaFaultsSchema>): Promise<void> {
  return postControlRequest(FAULTS_PATH, faults);
}

/** Deletes every object and clears the faults. */
export function resetMediaServer(): Promise<void> {
  return postControlRequest(RESET_PATH, {});
}

async function postControlRequest(path: string, body: object): Promise<void> {
  const response = await fetch(MEDIA_SERVER_URL + path, { method: 'POST', body: JSON.stringify(body) });
  if (!response.ok)
    throw new Error(`POST ${path} returned status ${response.status}: ${await response.text()}`);
}
