import type { Photo } from '@lotmark/domain';
import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import { useOpenDefectForm } from './use-open-defect-form';
import { useDraft, useDraftEditor } from '../../context/draft-scope';
import { useDraftManager } from '../../context/drafts-context';
import { useShowToast } from '../../context/toast-context';
import { playRefusalHaptic, playSuccessHaptic } from '../../lib/device/haptics';
import type { EditorSection } from '../../lib/drafts/draft';
import type { DraftError } from '../../lib/drafts/validate-draft';
import { describeDraftError } from '../../lib/inspection/describe-draft-error';
import { useStackNavigation } from '../common/use-stack-navigation';

export interface DraftSubmission {
  /** How often Submit was refused. Empty fields are outlined only after the first refusal. */
  refusalCount: number;
  /** The error that the user jumped to, whose field takes the focus. */
  focusedError: DraftError | null;
  submit: () => void;
  jumpToError: (error: DraftError) => void;
  openSection: (section: EditorSection) => void;
}

export function useDraftSubmission(): DraftSubmission {
  const editor = useDraftEditor();
  const { syncEngine } = useDraftManager();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const openDefectForm = useOpenDefectForm();
  const { draftId, jobId, defects, hasUnfinishedForm } = useDraft((draft) => ({
    draftId: draft.id,
    jobId: draft.job.id,
    defects: draft.inspection.defects,
    hasUnfinishedForm: draft.defectForm !== null,
  }));
  const [refusalCount, setRefusalCount] = useState(0);
  const [focusedError, setFocusedError] = useState<DraftError | null>(null);

  function submit(): void {
    if (!editor.submit()) {
      playRefusalHaptic();
      setFocusedError(null);
      setRefusalCount(refusalCount + 1);
      return;
    }
    syncEngine.retry();
    playSuccessHaptic();
    showToast({
      kind: 'success',
      message: onlineManager.isOnline()
        ? 'Done. The inspection is on its way.'
        : "Done. It's safe on this phone until you're online.",
    });
    navigation.popTo('JobDetail', { jobId });
  }

  function retakePhoto({ key, slot }: Photo): void {
    const defect = defects.find(({ photoKeys }) => photoKeys.includes(key));
    if (slot === 'defect') openDefectForm(defect ?? {});
    // The capture would join the unfinished form, which may belong to another defect.
    if (slot === 'defect' && hasUnfinishedForm) return;

    editor.deletePhoto(key);
    navigation.navigate('Camera', { draftId, slot });
  }

  function jumpToError(error: DraftError): void {
    switch (error.code) {
      case 'unsavedDefect':
        return navigation.navigate('DefectForm', { draftId });
      case 'photoMissing':
        return navigation.navigate('Camera', { draftId, slot: error.slot });
      case 'photoFileMissing':
        return retakePhoto(error.photo);
      case 'invalidDefectDescription':
      case 'defectPhotoMissing':
        return openDefectForm(defects.find((defect) => defect.id === error.defectId) ?? {});
      default:
        setFocusedError(error);
        editor.openSection(describeDraftError(error).section);
    }
  }

  function openSection(section: EditorSection): void {
    setFocusedError(null);
    editor.openSection(section);
  }

  return { refusalCount, focusedError, submit, jumpToError, openSection };
}
