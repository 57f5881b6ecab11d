import { onlineManager, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import { isTransient } from '../../lib/api/is-transient';
import { playRefusalHaptic } from '../../lib/device/haptics';
import { ApiError, toApiError, type ApiErrorReason } from '../../services/firebase/api-error';

export interface ServerRequest<Values> {
  /** Has no effect while the previous call is pending. */
  send: (values: Values) => void;
  isPending: boolean;
  isSuccess: boolean;
  errorReason: ApiErrorReason | null;
}

interface RequestOptions<Values, Result> {
  send: (values: Values, requestId: string) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  onError?: (error: ApiError) => void;
}

/** A mutation with one effect however often it is tapped or retried. Offline it fails and queues nothing. */
export function useRequest<Values, Result>({
  send,
  onSuccess,
  onError,
}: RequestOptions<Values, Result>): ServerRequest<Values> {
  // Kept until the outcome is known, so that the server recognizes a retry after a lost response.
  const requestIdRef = useRef<string | null>(null);
  // `isPending` changes only at the next render, which a double tap can precede.
  const isInFlightRef = useRef(false);

  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: async (values: Values) => {
      if (!onlineManager.isOnline())
        throw new ApiError('offline', 'The request was not sent: the device has no connection');
      requestIdRef.current ??= randomUUID();
      return send(values, requestIdRef.current);
    },
    onSuccess: (result) => {
      requestIdRef.current = null;
      onSuccess?.(result);
    },
    onError: (cause) => {
      const apiError = toApiError(cause);
      if (!isTransient(apiError)) requestIdRef.current = null;
      playRefusalHaptic();
      onError?.(apiError);
    },
    onSettled: () => {
      isInFlightRef.current = false;
    },
  });

  const errorReason = error && toApiError(error).reason;

  useEffect(() => {
    if (errorReason !== 'offline') return undefined;
    return onlineManager.subscribe((isOnline) => isOnline && reset());
  }, [errorReason, reset]);

  function sendOnce(values: Values): void {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    mutate(values);
  }

  return { send: sendOnce, isPending, isSuccess, errorReason };
}
