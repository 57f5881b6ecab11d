import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDraft } from '../../../mobile/src/lib/drafts/create-draft';
import { createDraftStorage } from '../../../mobile/src/lib/drafts/draft-storage';
import { listReferencedFileNames } from '../../../mobile/src/lib/drafts/photo-file-names';
import { buildDraft } from '../factories/draft';

/** Stores a draft of an Inspecting `job` whose photos count as uploaded, as an earlier launch would have. */
export async function storeDraft(phone, job, inspection) {
  const { photoStates } = buildDraft({ inspection });
  const draft = { ...createDraft(job, null), inspection, photoStates };
  for (const fileName of listReferencedFileNames(draft)) {
    phone.photoFileStore.contentsByFileName.set(fileName, fileName);
  }
  await createDraftStorage(AsyncStorage, job.agentId).writeDraft(draft);
}
