import { getCallableSchemas, type CallableName, type CallFunction } from '@lotmark/domain';
import { httpsCallable } from 'firebase/functions';

import { ApiError, toApiError } from './api-error';
import { applyTimeout } from './apply-timeout';
import type { FirebaseClients } from './firebase-clients';

/** The returned function rejects only with `ApiError`. */
export function createCallFunction({ auth, functions }: FirebaseClients): CallFunction {
  async function sendRequest(name: CallableName, request: unknown): Promise<unknown> {
    await auth.authStateReady();
    const caller = auth.currentUser;
    // After a failed token refresh the SDK would send the request without a token, which hides the cause.
    await caller?.getIdToken();
    if (!caller || auth.currentUser?.uid !== caller.uid) {
      throw new ApiError('signedOut', `Callable ${name} was not sent: its caller is signed out`);
    }
    const result = await httpsCallable(functions, name)(request);
    return result.data;
  }

  return async (name, request) => {
    try {
      const data = await applyTimeout(sendRequest(name, request), `Callable ${name}`);
      return getCallableSchemas(name).response.parse(data);
    } catch (error) {
      throw toApiError(error);
    }
  };
}
