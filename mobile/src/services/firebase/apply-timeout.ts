import pTimeout from 'p-timeout';

import { ApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 20_000;

/** The SDK's own timeouts are a minute or more and do not cover the token fetch. */
export function applyTimeout<Result>(request: Promise<Result>, operationName: string): Promise<Result> {
  return pTimeout(request, {
    milliseconds: REQUEST_TIMEOUT_MS,
    message: new ApiError('timeout', `${operationName} timed out after ${REQUEST_TIMEOUT_MS} ms`),
  });
}
