import { z } from 'zod';

import { jobSchema } from '../job/job';

/** The `details` of every error that a callable throws on purpose. Clients branch on `reason`. */
export const refusalSchema = z.object({
  reason: z.enum([
    'notRegistered',
    'deactivated',
    /** The token's `role` claim differs from the user document: call `getProfile` and refresh the token. */
    'staleClaims',
    /** The role may not do this, or the caller cannot see the job, or the job does not exist. */
    'forbidden',
    'invalidRequest',
    /** The `requestId` was already used with other values, and those were saved. */
    'requestIdReused',
    'versionConflict',
    'invalidTransition',
    'invalidInspection',
    'missingPhotos',
    'photoInUse',
    /** The chosen user or branch does not exist, is inactive, or has the wrong role or branch. */
    'invalidSelection',
    'overrunNotConfirmed',
    'paymentNoteRequired',
    'commentLocked',
    'emailTaken',
    'branchNameTaken',
    'selfLockout',
  ]),
  /** The current job, with `versionConflict` and `invalidTransition`. */
  job: jobSchema.optional(),
  /** The media keys that the bucket lacks, with `missingPhotos`. */
  missingKeys: z.array(z.string()).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalReason = Refusal['reason'];
