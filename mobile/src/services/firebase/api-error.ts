import { refusalSchema, type Refusal, type RefusalReason } from '@lotmark/domain';
import { z } from 'zod';

/**
 * `offline`, `timeout` and `unknown` leave the outcome of a request open. A `RefusalReason` means that the
 * server changed nothing.
 */
export type ApiErrorReason = RefusalReason | 'offline' | 'timeout' | 'signedOut' | 'unknown';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly reason: ApiErrorReason;
  readonly refusal: Refusal | null;

  constructor(reason: ApiErrorReason, message: string, refusal: Refusal | null = null) {
    super(message);
    this.reason = reason;
    this.refusal = refusal;
  }
}

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});

/** Classifies anything thrown by Firebase Auth, Firestore or a callable. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return new ApiError('unknown', String(error));

  const refusal = refusalSchema.safeParse(firebaseError.details).data;
  const reason = refusal?.reason ?? getReasonForCode(firebaseError.code);
  return new ApiError(reason, `${firebaseError.code}: ${firebaseError.message}`, refusal);
}

function getReasonForCode(code: string): ApiErrorReason {
  switch (code) {
    // The Functions SDK reports a failed fetch as `internal`; the server reports its own faults as `unknown`.
    case 'functions/internal':
    case 'auth/network-request-failed':
    case 'unavailable':
      return 'offline';
    case 'functions/deadline-exceeded':
      return 'timeout';
    case 'auth/user-token-expired':
    case 'auth/user-disabled':
    case 'auth/invalid-refresh-token':
      return 'signedOut';
    case 'permission-denied':
      return 'forbidden';
    default:
      return 'unknown';
  }
}
