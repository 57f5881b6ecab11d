import type { CallFunction, Job } from '@lotmark/domain';

import type { MediaStore } from '../../services/media-store/media-store';
import type { PhotoFileStore } from '../../services/photo-file-store/photo-file-store';
import type { DraftAutosave } from '../drafts/draft-autosave';
import type { DraftStore } from '../drafts/draft-store';

export interface SyncContext {
  userId: string;
  store: DraftStore;
  autosave: DraftAutosave;
  callFunction: CallFunction;
  mediaStore: MediaStore;
  photoFileStore: PhotoFileStore;
  createId: () => string;
  /** Receives each job that the server returns, with a result or with a refusal. */
  onJobReceived: (job: Job) => void;
  /** The uploaded file of each photo whose other file is still pending. A retry skips it. */
  uploadedMediaKeys: Set<string>;
  /** Aborted at sign-out. No request may start after that. */
  signal: AbortSignal;
}
