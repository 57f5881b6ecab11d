import { executeCallable } from '@lotmark/functions/src/api/execute-callable';
import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { LOOPBACK_HOST, PORTS } from '../emulator-settings';
import { devServerServices } from '../functions/dev-server-services';
import { createEmulatorIdToken, type GoogleAccount } from '../test-logins';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=dev`;

/** A first sign-in, which binds the Google account to its invitation. */
export async function claimInvitation(account: GoogleAccount): Promise<void> {
  const credential = new URLSearchParams({
    providerId: 'google.com',
    id_token: createEmulatorIdToken(account),
  });
  const response = await fetch(SIGN_IN_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ postBody: credential.toString(), requestUri: `http://${LOOPBACK_HOST}` }),
  });
  const { idToken } = z.object({ idToken: z.string() }).parse(await response.json());
  await executeCallable('getProfile', {}, await getAuth().verifyIdToken(idToken), devServerServices);
}
