import type {
  GoogleAuthorization,
  GoogleSignIn,
} from '@lotmark/mobile/src/services/google-sign-in/google-sign-in';

import { createEmulatorIdToken, type GoogleAccount } from '../test-logins';

export interface FakeGoogleSignIn extends GoogleSignIn {
  /** The account that the user chooses, or null if they cancel. */
  account: GoogleAccount | null;
}

export function authorizeAccount(account: GoogleAccount | null): GoogleAuthorization | null {
  return account && { fetchIdToken: async () => createEmulatorIdToken(account) };
}

export function createFakeGoogleSignIn(): FakeGoogleSignIn {
  const googleSignIn: FakeGoogleSignIn = {
    account: null,
    chooseAccount: async () => authorizeAccount(googleSignIn.account),
  };
  return googleSignIn;
}
