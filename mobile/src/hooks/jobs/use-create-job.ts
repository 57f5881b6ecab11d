import type { CallableRequest } from '@lotmark/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { JobActionState } from './use-job-action';
import { useServices } from '../../context/services-context';
import { playSuccessHaptic } from '../../lib/device/haptics';
import { cacheJob } from '../../lib/queries/job-cache';
import { useRequest } from '../common/use-request';
import { useShowApiError } from '../common/use-show-api-error';
import { useStackNavigation } from '../common/use-stack-navigation';

type JobValues = Omit<CallableRequest<'createJob'>, 'requestId'>;

export function useCreateJob(): JobActionState<JobValues> & { openCreatedJob: () => void } {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const showApiError = useShowApiError();
  const [jobId, setJobId] = useState<string | null>(null);

  const request = useRequest({
    send: (values: JobValues, requestId) => callFunction('createJob', { ...values, requestId }),
    onSuccess: ({ job }) => {
      cacheJob(queryClient, job);
      playSuccessHaptic();
      setJobId(job.id);
    },
    onError: (error) => {
      if (error.reason === 'requestIdReused') showApiError(error);
    },
  });

  function openCreatedJob(): void {
    // After `requestIdReused` the job exists with the earlier values, and it heads the list.
    if (jobId) navigation.replace('JobDetail', { jobId });
    else navigation.goBack();
  }

  return {
    ...request,
    isFinished: jobId !== null || request.errorReason === 'requestIdReused',
    openCreatedJob,
  };
}
