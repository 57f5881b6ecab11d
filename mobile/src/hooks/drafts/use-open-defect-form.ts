import { MAX_DEFECT_COUNT, type Defect } from '@lotmark/domain';
import { randomUUID } from 'expo-crypto';

import { useDraft, useDraftEditor } from '../../context/draft-scope';
import { useShowToast } from '../../context/toast-context';
import { DEFECT_LIMIT_MESSAGE } from '../../lib/inspection/describe-draft-error';
import { useStackNavigation } from '../common/use-stack-navigation';

/** Opens the form for a saved defect, or for a new one if `prefill` has no id. */
export function useOpenDefectForm(): (prefill: Partial<Defect>) => void {
  const editor = useDraftEditor();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const draftId = useDraft((draft) => draft.id);
  const hasUnfinishedForm = useDraft((draft) => draft.defectForm !== null);
  const isAtLimit = useDraft((draft) => draft.inspection.defects.length >= MAX_DEFECT_COUNT);

  return (prefill) => {
    if (isAtLimit && !prefill.id) {
      showToast({ kind: 'warning', message: DEFECT_LIMIT_MESSAGE });
      return;
    }
    if (hasUnfinishedForm)
      showToast({ kind: 'warning', message: 'Save or discard this unfinished defect first' });
    editor.openDefectForm({ id: randomUUID(), ...prefill });
    navigation.navigate('DefectForm', { draftId });
  };
}
