import type { CallableName, CallableRequest, CallableResponse } from '@lotmark/domain';

import type { ServerServices } from '../server-services';

/** The payload of the caller's verified ID token, or null for a request without a token. */
export type TokenClaims = Record<string, unknown> | null;

export interface CallContext {
  callableName: CallableName;
  claims: TokenClaims;
  services: ServerServices;
}

export type Handler<Name extends CallableName> = (
  request: CallableRequest<Name>,
  context: CallContext,
) => Promise<CallableResponse<Name>>;
