import type { User } from '@lotmark/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { startOpenJobsCache } from './open-jobs-cache';
import { startPushRegistration, type PushRegistration } from './push-registration';
import { createQueryClient, persistQueryCache } from './query-cache';
import type { AppServices } from '../../services/app-services';
import type { ApiError } from '../../services/firebase/api-error';
import { subscribeToResume } from '../device/connectivity';
import { cacheJob } from '../queries/job-cache';
import { createUserQuery } from '../queries/user-queries';
import { startDraftManager, type DraftManager } from '../sync/draft-manager';

/** Everything that belongs to one signed-in user with one role and branch. Nothing in it is reused. */
export interface Session {
  id: string;
  queryClient: QueryClient;
  drafts: DraftManager;
  push: PushRegistration;
  /** Aborted by `stop`. */
  signal: AbortSignal;
  stop: () => Promise<void>;
}

/** Neither is called after `stop`, so a late response cannot affect the next user. */
export interface SessionListener {
  onUserChanged: (user: User) => void;
  onApiError: (error: ApiError) => void;
}

/** Resolves from device storage alone, without a connection. */
export async function startSession(
  user: User,
  services: AppServices,
  listener: SessionListener,
): Promise<Session> {
  const { firestore } = services.firebase;
  const controller = new AbortController();

  function onApiError(error: ApiError): void {
    if (!controller.signal.aborted) listener.onApiError(error);
  }

  const queryClient = createQueryClient(onApiError);
  const stopFunctions = [await persistQueryCache(queryClient, user.id)];
  const drafts = await startDraftManager({
    ...services,
    userId: user.id,
    storage: AsyncStorage,
    createId: randomUUID,
    isOnline: () => onlineManager.isOnline(),
    onJobReceived: (job) => cacheJob(queryClient, job),
    onApiError,
  });

  if (user.role === 'saleAgent') {
    const stopOpenJobsCache = await startOpenJobsCache({
      agent: user,
      firestore,
      mediaStore: services.mediaStore,
      queryClient,
      signal: controller.signal,
      onOpenJobs: drafts.store.blockDraftsWithoutOpenJob,
      onError: (error) => services.crashReporter.reportError(error, 'cacheOpenJobs'),
    });
    stopFunctions.push(stopOpenJobsCache);
  } else {
    // A former agent can still read their drafts, but not send them.
    drafts.store.blockDraftsWithoutOpenJob([]);
  }

  const push = startPushRegistration(services);
  stopFunctions.push(
    push.stop,
    createUserQuery(firestore, user.id).subscribe(listener.onUserChanged, onApiError),
    subscribeToResume(drafts.syncEngine.retry),
    onlineManager.subscribe((isOnline) => isOnline && reconnectFirestore(firestore)),
  );

  async function stop(): Promise<void> {
    controller.abort();
    for (const stopFunction of stopFunctions) stopFunction();
    await drafts.stop();
  }

  return { id: randomUUID(), queryClient, drafts, push, signal: controller.signal, stop };
}

/** React Native gives the SDK no connectivity events, so it would wait out a backoff of up to 60 s. */
async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
