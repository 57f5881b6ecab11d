import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  GoogleAuthProvider,
  initializeAuth,
  inMemoryPersistence,
  signInWithCredential,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/emulator-settings';
import { createEmulatorIdToken } from '../../../dev/test-logins';

/** A Firebase app of its own, like another phone. `call` rejects with the SDK's `FunctionsError`. */
export function createSignedOutSession() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test' }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, LOOPBACK_HOST, PORTS.functions);

  async function call(name, request) {
    const result = await httpsCallable(functions, name)(request);
    return result.data;
  }
  return { app, auth, call };
}

/** Signs in to Firebase Auth only, so a first sign-in has no custom claims yet. */
export async function signInWithGoogle(account, idToken = createEmulatorIdToken(account)) {
  const session = createSignedOutSession();
  await signInWithCredential(session.auth, GoogleAuthProvider.credential(idToken));
  return session;
}

/** Signs in as the app does. The session's `user` is the account's user document. */
export async function signIn(account) {
  const session = await signInWithGoogle(account);
  const { user } = await session.call('getProfile', {});
  await session.auth.currentUser.getIdToken(true);
  return { ...session, user };
}
