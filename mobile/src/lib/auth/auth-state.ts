import type { Account } from './account';
import type { ApiErrorReason } from '../../services/firebase/api-error';
import type { Session } from '../session/session';

export interface SignedInState {
  status: 'signedIn';
  account: Account;
  session: Session;
}

export type AuthState =
  | { status: 'loading' }
  /** `errorReason` says why the last attempt failed or the last session ended. */
  | { status: 'signedOut'; errorReason: ApiErrorReason | null }
  | { status: 'signingIn' }
  | { status: 'notRegistered'; email: string }
  | SignedInState
  /** Device storage could not be read. */
  | { status: 'failed'; error: unknown };
