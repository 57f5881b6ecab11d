import { getCallableSchemas, type CallableName, type CallableResponse } from '@lotmark/domain';
import { z } from 'zod';

import { createRefusal } from './create-refusal';
import type { Handler, TokenClaims } from './handler';
import { deleteComment, editComment } from '../comments/change-comment';
import { postComment } from '../comments/post-comment';
import { reportCrash } from '../crashes/report-crash';
import { reviewInspection } from '../inspections/review-inspection';
import { startInspection } from '../inspections/start-inspection';
import { submitInspection } from '../inspections/submit-inspection';
import { assignJob, reassignJob } from '../jobs/assign-job';
import { cancelJob } from '../jobs/cancel-job';
import { createJob } from '../jobs/create-job';
import { decidePurchase } from '../jobs/decide-purchase';
import { recordPayment } from '../jobs/record-payment';
import { recordPurchase } from '../jobs/record-purchase';
import { scheduleJob } from '../jobs/schedule-job';
import { createUploadUrl } from '../media/create-upload-url';
import { getDownloadUrls } from '../media/get-download-urls';
import { removeMedia } from '../media/remove-media';
import type { ServerServices } from '../server-services';
import { addUser } from '../users/add-user';
import { createBranch } from '../users/create-branch';
import { getProfile } from '../users/get-profile';
import { registerPushToken, unregisterPushToken } from '../users/push-tokens';
import { setUserActive, updateUser } from '../users/update-user';

const HANDLERS: { [Name in CallableName]: Handler<Name> } = {
  getProfile,
  addUser,
  updateUser,
  setUserActive,
  createBranch,
  registerPushToken,
  unregisterPushToken,
  createJob,
  scheduleJob,
  assignJob,
  reassignJob,
  startInspection,
  submitInspection,
  reviewInspection,
  decide: decidePurchase,
  recordPurchase,
  recordPayment,
  cancelJob,
  postComment,
  editComment,
  deleteComment,
  createUploadUrl,
  getDownloadUrls,
  removeMedia,
  reportCrash,
};

export async function executeCallable<Name extends CallableName>(
  callableName: Name,
  data: unknown,
  claims: TokenClaims,
  services: ServerServices,
): Promise<CallableResponse<Name>> {
  const request = getCallableSchemas(callableName).request.safeParse(data);
  if (!request.success) {
    throw createRefusal(
      'invalidRequest',
      `Invalid ${callableName} request:\n${z.prettifyError(request.error)}`,
    );
  }
  return HANDLERS[callableName](request.data, { callableName, claims, services });
}
