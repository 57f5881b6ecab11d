import type { User } from '@lotmark/domain';
import { onlineManager } from '@tanstack/react-query';
import { onAuthStateChanged, signOut as signOutOfFirebase } from 'firebase/auth';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchAccount, readStoredAccount, signInWithGoogle, storeAccount, type Account } from './account';
import type { AuthState, SignedInState } from './auth-state';
import type { AppServices } from '../../services/app-services';
import { toApiError, type ApiErrorReason } from '../../services/firebase/api-error';
import { applyTimeout } from '../../services/firebase/apply-timeout';
import { isTransient } from '../api/is-transient';
import { subscribeToResume } from '../device/connectivity';
import { invalidateDeviceToken } from '../session/push-registration';
import { startSession, type Session } from '../session/session';
import { clearCaches } from '../storage/cache-storage';

export interface AuthController {
  state: StoreApi<AuthState>;
  /** Opens the stored account without waiting for the network. Returns a stop function. */
  start: () => () => void;
  signIn: () => void;
  signOut: () => void;
}

export function createAuthController(services: AppServices): AuthController {
  const { auth } = services.firebase;
  const state = createStore<AuthState>(() => ({ status: 'loading' }));
  const setState = (nextState: AuthState): void => state.setState(nextState, true);
  const transitionLimit = pLimit(1);

  /** Transitions run one at a time, so that a sign-out has cleared everything before the next sign-in. */
  function enqueue(transition: () => Promise<void>): void {
    transitionLimit(transition).catch((error: unknown) => setState({ status: 'failed', error }));
  }

  function enqueueWhileSignedIn(transition: (current: SignedInState) => Promise<void>): void {
    enqueue(async () => {
      const current = state.getState();
      if (current.status === 'signedIn') await transition(current);
    });
  }

  function setAccount(account: Account, session: Session): void {
    setState({ status: 'signedIn', account, session });
    storeAccount(account).catch((error: unknown) =>
      services.crashReporter.reportError(error, 'storeAccount'),
    );
  }

  async function openSession(account: Account): Promise<void> {
    setAccount(
      account,
      await startSession(account.user, services, {
        onUserChanged: handleUserChanged,
        onApiError: handleError,
      }),
    );
  }

  async function closeSession(session: Session, errorReason: ApiErrorReason | null): Promise<void> {
    setState({ status: 'signedOut', errorReason });
    await session.stop();
    await Promise.all([clearCaches(), session.push.unregister()]).finally(() => signOutOfFirebase(auth));
  }

  async function completeSignIn(): Promise<void> {
    try {
      const authorization = await services.googleSignIn.chooseAccount();
      if (!authorization) return setState({ status: 'signedOut', errorReason: null });
      await openSession(await applyTimeout(signInWithGoogle(authorization, services), 'Sign-in'));
    } catch (error) {
      const { reason } = toApiError(error);
      const email = auth.currentUser?.email ?? '';
      const isRefused = reason === 'notRegistered' || reason === 'deactivated';
      setState(isRefused ? { status: 'notRegistered', email } : { status: 'signedOut', errorReason: reason });
      await signOutOfFirebase(auth);
    }
  }

  function handleError(error: unknown): void {
    const { reason } = toApiError(error);
    if (reason === 'staleClaims') void refreshAccount();
    if (reason === 'signedOut' || reason === 'deactivated' || reason === 'notRegistered') {
      enqueueWhileSignedIn(({ session }) => closeSession(session, reason));
    }
  }

  function handleUserChanged(user: User): void {
    enqueueWhileSignedIn(async ({ account, session }) => {
      if (!user.active) await closeSession(session, 'deactivated');
      else if (hasSameAccess(user, account.user)) setAccount({ ...account, user }, session);
      else void refreshAccount();
    });
  }

  function handleAuthUserChanged(): void {
    enqueueWhileSignedIn(async ({ account, session }) => {
      if (auth.currentUser?.uid !== account.authUid) await closeSession(session, 'signedOut');
    });
  }

  async function refreshAccount(): Promise<void> {
    const authState = state.getState();
    if (authState.status !== 'signedIn') return;
    const { session } = authState;

    try {
      const account = await pRetry(() => fetchAccount(services), {
        signal: session.signal,
        shouldRetry: ({ error }) => onlineManager.isOnline() && isTransient(toApiError(error)),
      });
      enqueueWhileSignedIn(async (current) => {
        if (current.session === session) await applyAccount(account, current);
      });
    } catch (error) {
      if (!session.signal.aborted) handleError(error);
    }
  }

  async function applyAccount(account: Account, current: SignedInState): Promise<void> {
    // The listener's copy of the user can be newer than the response.
    if (hasSameAccess(account.user, current.account.user))
      return setAccount({ ...account, user: current.account.user }, current.session);

    setState({ status: 'loading' });
    await current.session.stop();
    await clearCaches();
    await openSession(account);
  }

  function handleResume(): void {
    if (state.getState().status === 'signedOut') void invalidateDeviceToken(services);
    else void refreshAccount();
  }

  function start(): () => void {
    enqueue(async () => {
      const account = await readStoredAccount();
      if (account) await openSession(account);
      else setState({ status: 'signedOut', errorReason: null });
      handleResume();
    });
    const unsubscribeAuth = onAuthStateChanged(auth, handleAuthUserChanged);
    const unsubscribeResume = subscribeToResume(handleResume);

    return () => {
      unsubscribeAuth();
      unsubscribeResume();
      enqueueWhileSignedIn(({ session }) => {
        setState({ status: 'loading' });
        return session.stop();
      });
    };
  }

  function signIn(): void {
    if (state.getState().status === 'signingIn') return;
    if (!onlineManager.isOnline()) return setState({ status: 'signedOut', errorReason: 'offline' });

    setState({ status: 'signingIn' });
    enqueue(completeSignIn);
  }

  return {
    state,
    start,
    signIn,
    signOut: () => enqueueWhileSignedIn(({ session }) => closeSession(session, null)),
  };
}

function hasSameAccess(first: User, second: User): boolean {
  return first.id === second.id && first.role === second.role && first.branchId === second.branchId;
}
