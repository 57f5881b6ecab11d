import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DeviceStorageError } from './device-storage-error';
import { sendStart, sendSubmit } from './job-requests';
import { compressPhoto, removePhoto, uploadPhoto } from './photo-operations';
import type { SyncContext } from './sync-context';
import { getResourceId, listSyncTasks, type SyncTask } from './sync-tasks';
import { toApiError, type ApiError, type ApiErrorReason } from '../../services/firebase/api-error';
import { isTransient } from '../api/is-transient';
import { blockUnsentDraft } from '../drafts/draft-queue';

const UPLOAD_CONCURRENCY = 3;
const RETRY_COUNT = 3;
const FIRST_BACKOFF_MS = 1_000;
export const RETRY_INTERVAL_MS = 30_000;

export interface SyncFailure {
  task: SyncTask;
  reason: ApiErrorReason | 'deviceStorage';
}

export interface SyncEngine {
  /** The tasks that used up their retries, by resource id. They wait for `retry`. */
  failures: StoreApi<Record<string, SyncFailure>>;
  /** Clears the failures and starts all outstanding work. Call on reconnect, foreground and Retry. */
  retry: () => void;
  stop: () => void;
}

export interface SyncEngineOptions extends Omit<SyncContext, 'signal'> {
  isOnline: () => boolean;
  onApiError: (error: ApiError) => void;
}

/** Runs the drafts' outstanding tasks now, after every draft change, and on a retry timer. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, isOnline } = options;
  const controller = new AbortController();
  const context: SyncContext = { ...options, signal: controller.signal };
  const failures = createStore<Record<string, SyncFailure>>(() => ({}));
  const busyResourceIds = new Set<string>();
  const uploadLimit = pLimit(UPLOAD_CONCURRENCY);
  // A decoded capture takes about 50 MB of memory.
  const compressionLimit = pLimit(1);

  function startTasks(): void {
    for (const task of listSyncTasks(store.listDrafts())) {
      if (canStartTask(task)) void runTask(task);
    }
  }

  function canStartTask(task: SyncTask): boolean {
    const resourceId = getResourceId(task);
    if (context.signal.aborted || busyResourceIds.has(resourceId) || resourceId in failures.getState())
      return false;
    if (task.type === 'compress') return true;

    // Uploads do not wait in the limiter's queue, so that each free slot goes to the current top priority.
    const hasFreeUploadSlot = uploadLimit.activeCount + uploadLimit.pendingCount < UPLOAD_CONCURRENCY;
    return isOnline() && (task.type !== 'upload' || hasFreeUploadSlot);
  }

  async function runTask(task: SyncTask): Promise<void> {
    busyResourceIds.add(getResourceId(task));
    try {
      await pRetry(() => attemptTask(task), {
        retries: RETRY_COUNT,
        minTimeout: FIRST_BACKOFF_MS,
        // Another upload takes the slot during the backoff.
        onFailedAttempt: startTasks,
        shouldRetry: ({ error }) => !context.signal.aborted && isOnline() && isTransient(toApiError(error)),
      });
    } catch (error) {
      if (!context.signal.aborted) handleTaskError(task, error);
    }
    busyResourceIds.delete(getResourceId(task));
    startTasks();
  }

  async function attemptTask(task: SyncTask): Promise<void> {
    if (context.signal.aborted) return;

    switch (task.type) {
      case 'start':
        return sendStart(task.draftId, context);
      case 'compress':
        return compressionLimit(compressPhoto, task, context);
      case 'upload':
        return uploadLimit(uploadPhoto, task, context);
      case 'remove':
        return removePhoto(task, context);
      case 'submit':
        return sendSubmit(task.draftId, context);
    }
  }

  function handleTaskError(task: SyncTask, error: unknown): void {
    const apiError = toApiError(error);
    const reason = error instanceof DeviceStorageError ? 'deviceStorage' : apiError.reason;

    if (reason === 'forbidden' || reason === 'invalidTransition') {
      store.updateDraft(task.draftId, blockUnsentDraft);
    } else {
      failures.setState({ [getResourceId(task)]: { task, reason } });
      options.onApiError(apiError);
    }
  }

  function retry(): void {
    failures.setState({}, true);
    startTasks();
  }

  const unsubscribe = store.state.subscribe(startTasks);
  const retryInterval = setInterval(retry, RETRY_INTERVAL_MS);
  startTasks();

  function stop(): void {
    controller.abort();
    unsubscribe();
    clearInterval(retryInterval);
  }

  return { failures, retry, stop };
}
