import { CHECKLIST_ITEM_LABELS } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/common/feedback/confirmation-sheet';
import { FormScreen } from '../../components/common/forms/form-screen';
import { IconButton } from '../../components/common/ui/icon-button';
import { DEFECT_FIELD_LABELS, DefectFields } from '../../components/editor/defects/defect-fields';
import { SaveFailureBanner } from '../../components/editor/save-status';
import { DraftScope, useDraft, useDraftEditor } from '../../context/draft-scope';
import { useDraftManager } from '../../context/drafts-context';
import { useDefectForm } from '../../hooks/drafts/use-defect-form';
import type { DefectForm } from '../../lib/drafts/draft';
import { joinDetails } from '../../lib/format/format-text';
import { hasDefectFormChanges } from '../../lib/inspection/defect-form-changes';
import type { ScreenProps } from '../../lib/navigation/routes';

export function DefectFormScreen({ route }: ScreenProps<'DefectForm'>): ReactElement {
  const { draftId } = route.params;
  const { store } = useDraftManager();
  // Fixed at opening: saving removes the form from the draft while this screen is still closing.
  const [openedForm] = useState(() => store.getDraft(draftId)?.defectForm);

  return (
    <DraftScope draftId={draftId}>{openedForm && <DefectFormContent openedForm={openedForm} />}</DraftScope>
  );
}

function DefectFormContent({ openedForm }: { openedForm: DefectForm }): ReactElement {
  const editor = useDraftEditor();
  const form = useDefectForm(openedForm.values);
  const defects = useDraft((draft) => draft.inspection.defects);
  const isClosed = useDraft((draft) => draft.defectForm === null || draft.queue.state !== 'editing');
  const hasChanges = useDraft(hasDefectFormChanges);
  const [isExisting] = useState(() => defects.some(({ id }) => id === openedForm.defectId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <FormScreen
      title={isExisting ? 'Edit defect' : 'Add defect'}
      subtitle={joinDetails(...openedForm.checklistItemKeys.map((itemKey) => CHECKLIST_ITEM_LABELS[itemKey]))}
      headerTrailing={
        isExisting && (
          <IconButton
            icon="trash-outline"
            label="Delete defect"
            color="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      form={form}
      fieldLabels={DEFECT_FIELD_LABELS}
      action={{ send: editor.saveDefectForm, isFinished: isClosed }}
      submitLabel="Save defect"
      hasOtherInput={hasChanges}
      onLeave={editor.discardDefectForm}
    >
      <SaveFailureBanner />
      <DefectFields />
      {isConfirmingDelete && !isClosed && (
        <ConfirmationSheet
          icon="trash"
          tone="danger"
          title="Delete this defect?"
          message="Its photos are deleted with it."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={editor.deleteOpenDefect}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}
