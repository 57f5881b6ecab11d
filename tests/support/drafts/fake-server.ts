import {
  canPerformAction,
  canViewJob,
  getCallableSchemas,
  getMediaKeyJobId,
  listMediaKeys,
  validateInspection,
} from '@lotmark/domain';

import { getDraftId } from '../../../mobile/src/lib/drafts/draft';
import { ApiError } from '../../../mobile/src/services/firebase/api-error';
import { buildUser } from '../factories/user';

function createRefusal(reason, details = {}) {
  return new ApiError(reason, `The server refused the request with reason ${reason}`, { reason, ...details });
}

/**
 * The callables and the bucket that the sync engine uses, in memory and synchronous. The checks have the
 * same order as in functions/src. The agent's day test runs the engine against the real functions.
 */
export function createFakeServer(jobs) {
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  const objectsByKey = new Map();
  const removedKeys = new Set();
  const keysByUploadUrl = new Map();
  const submissions = [];

  function updateJob(jobId, fields) {
    const job = jobsById.get(jobId);
    jobsById.set(jobId, { ...job, ...fields, version: job.version + 1 });
    return jobsById.get(jobId);
  }

  function getVisibleJob(caller, jobId) {
    const job = jobsById.get(jobId);
    if (!canViewJob(caller, job)) throw createRefusal('forbidden');
    return job;
  }

  function getJobForAction(caller, action, { jobId, version = jobsById.get(jobId).version }) {
    const job = getVisibleJob(caller, jobId);
    if (job.version !== version) throw createRefusal('versionConflict', { job });
    if (!canPerformAction(caller, job, action)) throw createRefusal('invalidTransition', { job });
    return job;
  }

  function startInspection(caller, request) {
    const job = getJobForAction(caller, 'startInspection', request);
    return { job: updateJob(job.id, { status: 'inspecting' }) };
  }

  function submitInspection(caller, request) {
    const { requestId, inspection } = request;
    const payload = JSON.stringify(request);
    const record = submissions.find((submission) => submission.requestId === requestId);
    if (record?.payload === payload) return { job: record.job };
    if (record) throw createRefusal('requestIdReused');

    const draftId = getDraftId(getJobForAction(caller, 'submitInspection', request));
    if (validateInspection(inspection).length > 0) throw createRefusal('invalidInspection');
    const missingKeys = inspection.photos
      .flatMap((photo) => listMediaKeys(photo.key))
      .filter((key) => !objectsByKey.has(key) || removedKeys.has(key));
    if (missingKeys.length > 0) throw createRefusal('missingPhotos', { missingKeys });

    const job = updateJob(request.jobId, { status: 'submitted' });
    submissions.push({ requestId, payload, job, draftId, agentId: caller.id, inspection });
    return { job };
  }

  function createUploadUrl(caller, { key }) {
    getJobForAction(caller, 'submitInspection', { jobId: getMediaKeyJobId(key) });
    if (removedKeys.has(key)) throw createRefusal('invalidRequest');

    const uploadUrl = `memory://bucket/${key}?signature=${keysByUploadUrl.size}`;
    keysByUploadUrl.set(uploadUrl, key);
    return { uploadUrl, headers: {}, downloadUrl: uploadUrl };
  }

  function removeMedia(caller, { key }) {
    getVisibleJob(caller, getMediaKeyJobId(key));
    removedKeys.add(key);
    objectsByKey.delete(key);
    return {};
  }

  const handlers = { startInspection, submitInspection, createUploadUrl, removeMedia };

  function handleCall(userId, name, data) {
    const request = getCallableSchemas(name).request.safeParse(data);
    if (!request.success) throw createRefusal('invalidRequest');
    return handlers[name](buildUser({ id: userId }), request.data);
  }

  /** Returns the HTTP status. */
  function handlePut(uploadUrl, content) {
    const key = keysByUploadUrl.get(uploadUrl);
    if (objectsByKey.has(key)) return 412;
    objectsByKey.set(key, content);
    return 200;
  }

  return {
    objectsByKey,
    submissions,
    getJob: (jobId) => jobsById.get(jobId),
    listOpenJobs: (agentId) =>
      [...jobsById.values()].filter((job) => job.agentId === agentId && isOpenJob(job)),
    updateJob,
    handleCall,
    handlePut,
  };
}

export function isOpenJob(job) {
  return job.status === 'assigned' || job.status === 'inspecting';
}
