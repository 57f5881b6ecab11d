import { CALLABLES, type CallableName } from '@lotmark/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, type HttpsFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { executeCallable } from './api/execute-callable';
import { deliverPush } from './notifications/deliver-push';
import type { ServerServices } from './server-services';

/** Returns every Cloud Function by its deployed name. `getServices` is called only inside handlers. */
export function createFunctions(getServices: () => ServerServices): Record<string, unknown> {
  const callableNames = Object.keys(CALLABLES).filter(isCallableName);

  return {
    ...Object.fromEntries(callableNames.map((name) => [name, createCallable(name, getServices)])),
    sendPush: onDocumentCreated('pendingPushes/{pushId}', (event) =>
      deliverPush(event.params.pushId, getServices().pushService),
    ),
  };
}

function isCallableName(name: string): name is CallableName {
  return name in CALLABLES;
}

function createCallable(name: CallableName, getServices: () => ServerServices): HttpsFunction {
  return onCall<unknown>(async ({ data, auth }) => {
    try {
      return await executeCallable(name, data, auth?.token ?? null, getServices());
    } catch (error) {
      if (error instanceof HttpsError) throw error;

      logger.error(`Callable ${name} failed`, error);
      // The default code `internal` is also what the client SDK reports when it has no connection.
      throw new HttpsError('unknown', `Callable ${name} failed; the function log has the cause`);
    }
  });
}
