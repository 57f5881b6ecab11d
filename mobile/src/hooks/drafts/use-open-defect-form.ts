import { MAX_DEFECT_COUNT, type Defect } from '@lotmark/domain';
import { randomUUID } from 'expo-crypto';

import { useDraft, useDraftEditor } from '../../context/draft-scope';
import { useDraftManager } from '../../context/drafts-context';
import { useShowToast } from '../../context/toast-context';
import { DEFECT_LIMIT_MESSAGE } from '../../lib/inspection/describe-draft-error';
import { useStackNavigation } from '../common/use-stack-navigation';

/** Opens the form for a saved defect, or for a new one if `prefill` has no id. */
export function useOpenDefectForm(): (prefill: Partial<Defect>) => void {
  const { store } = useDraftManager();
  const editor = useDraftEditor();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const draftId = useDraft((draft) => draft.id);

  return (prefill) => {
    // Read on tap, because a subscription would render the caller again while the form opens.
    const draft = store.getDraft(draftId);
    if (!draft) return;

    if (draft.inspection.defects.length >= MAX_DEFECT_COUNT && !prefill.id) {
      showToast({ kind: 'warning', message: DEFECT_LIMIT_MESSAGE });
      return;
    }
    if (draft.defectForm !== null)
      showToast({ kind: 'warning', message: 'Save or discard this unfinished defect first' });
    editor.openDefectForm({ id: randomUUID(), ...prefill });
    navigation.navigate('DefectForm', { draftId });
  };
}
