import { findControl, pressControl } from '../controls';

export async function continueWithGoogle(phone, account) {
  phone.googleSignIn.account = account;
  await pressControl('Continue with Google');
}

export async function signIn(phone, { user }) {
  await continueWithGoogle(phone, user);
  await findControl('Jobs', 'tab');
}

/** Launches the app and signs in as the user of `session`. */
export async function launchAs(phone, session) {
  await phone.launchApp();
  await signIn(phone, session);
}

export async function signOut({ hasDrafts = false } = {}) {
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  if (hasDrafts) await pressControl('Sign out anyway');
}
