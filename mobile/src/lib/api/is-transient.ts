import type { ApiError } from '../../services/firebase/api-error';

/** True if the outcome of the request is not known, so the same request can be sent again. */
export function isTransient({ reason }: ApiError): boolean {
  return reason === 'offline' || reason === 'timeout' || reason === 'unknown';
}
