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
import { blockUnsentDraft, markPhotoFileMissing } from '../drafts/draft-queue';

const UPLOAD_CONCURRENCY = 3;
const RETRY_COUNT = 3;
const FIRST_BACKOFF_MS = 1_000;
export const RETRY_INTERVAL_MS = 30_000;

export interface SyncFailure {
  task: SyncTask;
  reason: ApiErrorReason | 'deviceStorage';
}

export interface SyncEngine {
  /** The tasks that exhausted their retries, by resource id. They wait for `retry`. */
  failures: StoreApi<Record<string, SyncFailure>>;
  /** Clears the failures and starts all outstanding work. Call on reconnect, foreground and Retry. */
  retry: () => void;
  stop: () => void;
}

export interface SyncEngineOptions extends Omit<SyncContext, 'signal' | 'uploadedMediaKeys'> {
  isOnline: () => boolean;
  onApiError: (error: ApiError) => void;
}

/** Runs the drafts' outstanding tasks now, after every draft change, and on a retry timer. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, isOnline } = options;
  const controller = new AbortController();
  const { signal } = controller;
  const context: SyncContext = { ...options, signal, uploadedMediaKeys: new Set() };
  const failures = createStore<Record<string, SyncFailure>>(() => ({}));
  const busyResourceIds = new Set<string>();
  const uploadLimit = pLimit(UPLOAD_CONCURRENCY);
  // A decoded capture takes about 50 MB of memory.
  const compressionLimit = pLimit(1);

  function startTasks(): void {
    const tasks = listSyncTasks(store.listDrafts());
    dropObsoleteFailures(failures, tasks);
    for (const task of tasks) {
      if (canStartTask(task)) void runTask(task);
    }
  }

  function canStartTask(task: SyncTask): boolean {
    const resourceId = getResourceId(task);
    if (signal.aborted || busyResourceIds.has(resourceId) || resourceId in failures.getState()) return false;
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
        shouldRetry: ({ error }) => isOnline() && isRetriable(toApiError(error)),
        signal,
      });
    } catch (error) {
      if (!signal.aborted) handleTaskError(task, error);
    }
    busyResourceIds.delete(getResourceId(task));
    startTasks();
  }

  function attemptTask(task: SyncTask): Promise<void> {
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
    failures.setState({ [getResourceId(task)]: { task, reason } });

    if (reason === 'forbidden' || reason === 'invalidTransition') {
      store.updateDraft(task.draftId, blockUnsentDraft);
    } else if (reason === 'invalidRequest' && task.type === 'upload') {
      // The file is empty or too large, so only a retake can succeed.
      store.updateDraft(task.draftId, (draft) => markPhotoFileMissing(draft, task.photoKey));
    } else if (reason !== 'deviceStorage') {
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

function isRetriable(error: ApiError): boolean {
  return isTransient(error) || error.reason === 'missingPhotos';
}

/** Drops the failure of a photo that was deleted and of a draft that was blocked or deleted. */
function dropObsoleteFailures(failures: SyncEngine['failures'], outstandingTasks: SyncTask[]): void {
  const entries = Object.entries(failures.getState());
  if (entries.length === 0) return;

  const taskTypesByResourceId = new Map(outstandingTasks.map((task) => [getResourceId(task), task.type]));
  const currentEntries = entries.filter(([id, { task }]) => taskTypesByResourceId.get(id) === task.type);
  if (currentEntries.length < entries.length) failures.setState(Object.fromEntries(currentEntries), true);
}
