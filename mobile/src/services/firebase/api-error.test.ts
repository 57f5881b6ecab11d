import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { ApiError, toApiError } from './api-error';

describe('toApiError', () => {
  it.each([
    ['functions/internal', 'offline'],
    ['auth/network-request-failed', 'offline'],
    ['unavailable', 'offline'],
    ['functions/deadline-exceeded', 'timeout'],
    ['auth/user-token-expired', 'signedOut'],
    ['auth/user-disabled', 'signedOut'],
    ['auth/invalid-refresh-token', 'signedOut'],
    ['permission-denied', 'forbidden'],
    ['functions/unauthenticated', 'unknown'],
  ])('classifies code %s as %s', (code, reason) => {
    expect(toApiError(new FirebaseError(code, 'Request failed')).reason).toBe(reason);
  });

  it("takes the reason and details from the server's refusal", () => {
    const refusal = { reason: 'missingPhotos', missingKeys: ['jobs/job-1/a.jpg'] };

    const error = toApiError(new FunctionsError('failed-precondition', 'Missing photos', refusal));

    expect(error).toMatchObject({ reason: 'missingPhotos', refusal });
  });

  it('classifies a value without a code as unknown', () => {
    expect(toApiError(new TypeError('Not a function')).reason).toBe('unknown');
  });

  it('returns an ApiError unchanged', () => {
    const error = new ApiError('timeout', 'Timed out');

    expect(toApiError(error)).toBe(error);
  });
});
