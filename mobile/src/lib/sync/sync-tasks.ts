import { getQueuedAt, type Draft } from '../drafts/draft';
import { listPhotoKeysInState } from '../drafts/draft-photos';
import { isReadyToSubmit } from '../drafts/draft-queue';

export interface JobTask {
  type: 'start' | 'submit';
  draftId: string;
}

export interface PhotoTask {
  type: 'compress' | 'upload' | 'remove';
  draftId: string;
  photoKey: string;
}

export type SyncTask = JobTask | PhotoTask;

/** The photo or draft that a task works on. Tasks with the same resource never run concurrently. */
export function getResourceId(task: SyncTask): string {
  return 'photoKey' in task ? task.photoKey : task.draftId;
}

/** Derives all outstanding work from the drafts, so that a restart needs no other record of it. */
export function listSyncTasks(drafts: Draft[]): SyncTask[] {
  return sortByPriority(drafts).flatMap(listDraftTasks);
}

/** Queued drafts go first, oldest first. */
export function sortByPriority(drafts: Draft[]): Draft[] {
  return [...drafts].sort((first, second) => getQueueTimeMs(first) - getQueueTimeMs(second));
}

function getQueueTimeMs(draft: Draft): number {
  const queuedAt = getQueuedAt(draft);
  return queuedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(queuedAt);
}

function listDraftTasks(draft: Draft): SyncTask[] {
  const draftId = draft.id;
  function createPhotoTasks(type: PhotoTask['type'], photoKeys: string[]): SyncTask[] {
    return photoKeys.map((photoKey) => ({ type, draftId, photoKey }));
  }

  const compressTasks = createPhotoTasks('compress', listPhotoKeysInState(draft, 'captured'));
  if (draft.queue.state === 'blocked') return compressTasks;
  if (draft.isStartPending) return [...compressTasks, { type: 'start', draftId }];

  const photoTasks = [
    ...compressTasks,
    ...createPhotoTasks('remove', draft.deletedPhotoKeys),
    ...createPhotoTasks('upload', listPhotoKeysInState(draft, 'compressed')),
  ];
  const isSubmitDue = draft.queue.state === 'submitting' || isReadyToSubmit(draft);
  return isSubmitDue ? [...photoTasks, { type: 'submit', draftId }] : photoTasks;
}
