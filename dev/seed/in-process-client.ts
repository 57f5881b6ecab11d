import type { CallFunction, User } from '@lotmark/domain';
import { executeCallable } from '@lotmark/functions/src/api/execute-callable';

import { devServerServices } from '../functions/dev-server-services';

/** Runs the real handlers in this process as `user`, with the server's clock set to `now`. */
export function createInProcessCall(user: User, now: Date): CallFunction {
  const claims = { userId: user.id, role: user.role };
  return (name, request) =>
    executeCallable(name, request, claims, { ...devServerServices, getNow: () => now });
}
