import { z } from 'zod';

import { crashReportSchema } from './crash-report';
import {
  assignJobRequestSchema,
  cancelJobRequestSchema,
  createJobRequestSchema,
  decideRequestSchema,
  jobActionRequestSchema,
  recordPaymentRequestSchema,
  recordPurchaseRequestSchema,
  reviewInspectionRequestSchema,
  scheduleJobRequestSchema,
  submitInspectionRequestSchema,
} from './job-requests';
import { commentSchema, commentTextSchema } from '../comment/comment';
import { idSchema, timestampSchema } from '../common/field-schemas';
import { MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from '../common/limits';
import { mediaKeySchema } from '../inspection/photo';
import { jobSchema } from '../job/job';
import { pushTokenSchema } from '../notification/notification';
import { branchSchema, profileSchema, userSchema } from '../user/user';
import { branchFormSchema, newUserFormSchema, userAccessFormSchema } from '../user/user-forms';

export const MAX_DOWNLOAD_URL_BATCH_SIZE = MAX_PHOTO_COUNT;
export const SIGNED_URL_LIFETIME_SECONDS = 15 * 60;

const requestId = z.uuid();
const emptySchema = z.object({});
const jobResponseSchema = z.object({ job: jobSchema });
const userResponseSchema = z.object({ user: userSchema });
const commentResponseSchema = z.object({ comment: commentSchema });
const commentRequestSchema = z.object({ requestId, jobId: idSchema, commentId: idSchema });
const pushTokenRequestSchema = z.object({ token: pushTokenSchema });

/** The request and response of every callable function, by its deployed name. */
export const CALLABLES = {
  getProfile: { request: emptySchema, response: profileSchema.extend({ serverTime: timestampSchema }) },
  addUser: { request: newUserFormSchema.safeExtend({ requestId }), response: userResponseSchema },
  updateUser: {
    request: userAccessFormSchema.safeExtend({ requestId, userId: idSchema }),
    response: userResponseSchema,
  },
  setUserActive: {
    request: z.object({ requestId, userId: idSchema, active: z.boolean() }),
    response: userResponseSchema,
  },
  createBranch: {
    request: branchFormSchema.extend({ requestId }),
    response: z.object({ branch: branchSchema }),
  },
  registerPushToken: { request: pushTokenRequestSchema, response: emptySchema },
  unregisterPushToken: { request: pushTokenRequestSchema, response: emptySchema },

  createJob: { request: createJobRequestSchema, response: jobResponseSchema },
  scheduleJob: { request: scheduleJobRequestSchema, response: jobResponseSchema },
  assignJob: { request: assignJobRequestSchema, response: jobResponseSchema },
  reassignJob: { request: assignJobRequestSchema, response: jobResponseSchema },
  startInspection: { request: jobActionRequestSchema, response: jobResponseSchema },
  submitInspection: { request: submitInspectionRequestSchema, response: jobResponseSchema },
  reviewInspection: { request: reviewInspectionRequestSchema, response: jobResponseSchema },
  decide: { request: decideRequestSchema, response: jobResponseSchema },
  recordPurchase: { request: recordPurchaseRequestSchema, response: jobResponseSchema },
  recordPayment: { request: recordPaymentRequestSchema, response: jobResponseSchema },
  cancelJob: { request: cancelJobRequestSchema, response: jobResponseSchema },

  postComment: {
    request: z.object({ requestId, jobId: idSchema, text: commentTextSchema }),
    response: commentResponseSchema,
  },
  editComment: {
    request: commentRequestSchema.extend({ text: commentTextSchema }),
    response: commentResponseSchema,
  },
  deleteComment: { request: commentRequestSchema, response: commentResponseSchema },

  createUploadUrl: {
    request: z.object({
      key: mediaKeySchema,
      byteLength: z
        .int()
        .positive()
        .max(MAX_PHOTO_BYTES, `A photo can be at most ${MAX_PHOTO_BYTES / 1_000_000} MB`),
    }),
    /** `headers` are covered by the signature and must be sent with the PUT. */
    response: z.object({
      uploadUrl: z.string(),
      headers: z.record(z.string(), z.string()),
      downloadUrl: z.string(),
    }),
  },
  getDownloadUrls: {
    request: z.object({ keys: z.array(mediaKeySchema).max(MAX_DOWNLOAD_URL_BATCH_SIZE) }),
    /** One batch spans several jobs, so the keys of a job that the caller cannot see are refused one by one. */
    response: z.object({ urlsByKey: z.record(z.string(), z.string()), refusedKeys: z.array(z.string()) }),
  },
  removeMedia: { request: z.object({ key: mediaKeySchema }), response: emptySchema },

  reportCrash: { request: crashReportSchema, response: emptySchema },
};

export type CallableName = keyof typeof CALLABLES;
export type CallableRequest<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['response']>;

export interface CallableSchemas<Name extends CallableName> {
  request: z.ZodType<CallableRequest<Name>>;
  response: z.ZodType<CallableResponse<Name>>;
}

export function getCallableSchemas<Name extends CallableName>(name: Name): CallableSchemas<Name> {
  // The mapped type lets TypeScript correlate `name` with its schemas without a cast.
  const schemasByName: { [Key in CallableName]: CallableSchemas<Key> } = CALLABLES;
  return schemasByName[name];
}

export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;
