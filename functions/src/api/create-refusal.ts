import type { Refusal, RefusalReason } from '@lotmark/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  notRegistered: 'permission-denied',
  deactivated: 'permission-denied',
  staleClaims: 'unauthenticated',
  forbidden: 'permission-denied',
  invalidRequest: 'invalid-argument',
  requestIdReused: 'already-exists',
  versionConflict: 'aborted',
  invalidTransition: 'failed-precondition',
  invalidInspection: 'invalid-argument',
  missingPhotos: 'failed-precondition',
  photoInUse: 'failed-precondition',
  invalidSelection: 'failed-precondition',
  overrunNotConfirmed: 'failed-precondition',
  paymentNoteRequired: 'invalid-argument',
  commentLocked: 'failed-precondition',
  emailTaken: 'already-exists',
  branchNameTaken: 'already-exists',
  selfLockout: 'failed-precondition',
};

export function createRefusal(
  reason: RefusalReason,
  message: string,
  details: Omit<Refusal, 'reason'> = {},
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason, ...details });
}
