import { canPerformAction, type Job, type JobAction, type JobActionRequest } from '@lotmark/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentUser } from '../../context/auth-context';
import { useShowToast } from '../../context/toast-context';
import { playSuccessHaptic } from '../../lib/device/haptics';
import { cacheJob } from '../../lib/queries/job-cache';
import type { ApiError } from '../../services/firebase/api-error';
import { useRequest, type ServerRequest } from '../common/use-request';
import { useShowApiError } from '../common/use-show-api-error';

export interface JobActionState<Values> extends ServerRequest<Values> {
  /** True once the form has nothing left to do: the action succeeded or is no longer possible. */
  isFinished: boolean;
}

interface JobActionOptions<Values> {
  job: Job;
  action: JobAction;
  successMessage: string;
  send: (request: Values & JobActionRequest) => Promise<{ job: Job }>;
}

/** Sends an action with the version that the job had when the form opened, and reloads on a conflict. */
export function useJobAction<Values extends object>({
  job,
  action,
  successMessage,
  send,
}: JobActionOptions<Values>): JobActionState<Values> {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const showToast = useShowToast();
  const showApiError = useShowApiError();
  const [version, setVersion] = useState(job.version);
  const [isObsolete, setIsObsolete] = useState(false);

  function handleSuccess(response: { job: Job }): void {
    cacheJob(queryClient, response.job);
    playSuccessHaptic();
    showToast({ kind: 'success', message: successMessage });
  }

  function handleError(error: ApiError): void {
    const reloadedJob = error.refusal?.job;
    if (reloadedJob) {
      cacheJob(queryClient, reloadedJob);
      setVersion(reloadedJob.version);
    }

    const isStillPossible = reloadedJob
      ? canPerformAction(user, reloadedJob, action)
      : error.reason !== 'forbidden' && error.reason !== 'requestIdReused';
    if (!isStillPossible) {
      showApiError(error);
      setIsObsolete(true);
    }
  }

  const request = useRequest({
    send: (values: Values, requestId) => send({ ...values, requestId, jobId: job.id, version }),
    onSuccess: handleSuccess,
    onError: handleError,
  });
  return { ...request, isFinished: request.isSuccess || isObsolete };
}
