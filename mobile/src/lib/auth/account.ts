import { profileSchema } from '@lotmark/domain';
import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { z } from 'zod';

import type { AppServices } from '../../services/app-services';
import { ApiError } from '../../services/firebase/api-error';
import type { GoogleAuthorization } from '../../services/google-sign-in/google-sign-in';
import { readCachedValue, writeCachedValue } from '../storage/cache-storage';

const ACCOUNT_CACHE_NAME = 'account';

const accountSchema = profileSchema.extend({
  /** The Firebase Auth user that the profile belongs to. */
  authUid: z.string(),
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
});
export type Account = z.infer<typeof accountSchema>;

export function readStoredAccount(): Promise<Account | null> {
  return readCachedValue(ACCOUNT_CACHE_NAME, accountSchema);
}

export function storeAccount(account: Account): Promise<void> {
  return writeCachedValue(ACCOUNT_CACHE_NAME, account);
}

/** Calls `getProfile`, and refreshes the ID token if that changed its claims. */
export async function fetchAccount({ callFunction, firebase }: AppServices): Promise<Account> {
  const { user, currency, serverTime } = await callFunction('getProfile', {});
  const clockOffsetMs = Date.parse(serverTime) - Date.now();
  const authUser = firebase.auth.currentUser;
  if (!authUser) throw new ApiError('signedOut', `User ${user.id} was signed out during getProfile`);

  const { claims } = await authUser.getIdTokenResult();
  if (claims.userId !== user.id || claims.role !== user.role) await authUser.getIdToken(true);
  return { user, currency, authUid: authUser.uid, clockOffsetMs };
}

export async function signInWithGoogle(
  authorization: GoogleAuthorization,
  services: AppServices,
): Promise<Account> {
  const idToken = await authorization.fetchIdToken();
  await signInWithCredential(services.firebase.auth, GoogleAuthProvider.credential(idToken));
  return fetchAccount(services);
}
