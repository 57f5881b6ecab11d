import { isJobReturned, type Job } from '@lotmark/domain';

import { useDraftManager } from '../../context/drafts-context';
import { createDraft } from '../../lib/drafts/create-draft';
import { getDraftId } from '../../lib/drafts/draft';
import { useShowApiError } from '../common/use-show-api-error';
import { useStackNavigation } from '../common/use-stack-navigation';
import { useInspection } from '../report/use-inspection';

/** Opens the job's draft, creating it first if needed. The sync engine sends the state change. */
export function useOpenInspection(job: Job): { openInspection: () => void; isLoading: boolean } {
  const { store } = useDraftManager();
  const navigation = useStackNavigation();
  const showApiError = useShowApiError();
  const draftId = getDraftId(job);
  const returnedInspection = useInspection(job.id, job.revision - 1, isJobReturned(job));
  const isPrefillMissing = isJobReturned(job) && !returnedInspection.data && !store.getDraft(draftId);

  function openInspection(): void {
    if (isPrefillMissing) {
      showApiError({ reason: returnedInspection.failure === 'offline' ? 'offline' : 'timeout' });
      void returnedInspection.reload();
      return;
    }
    store.addDraft(createDraft(job, returnedInspection.data ?? null));
    navigation.navigate('Editor', { draftId });
  }

  return { openInspection, isLoading: isPrefillMissing && returnedInspection.failure === null };
}
