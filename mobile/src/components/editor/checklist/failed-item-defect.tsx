import { CHECKLIST_ITEM_LABELS, type ChecklistItemKey } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { useDraft, useDraftEditor } from '../../../context/draft-scope';
import { useOpenDefectForm } from '../../../hooks/drafts/use-open-defect-form';
import { formatDefectTitle } from '../../../lib/inspection/photo-captions';
import { Banner } from '../../common/feedback/banner';
import { Sheet } from '../../common/layout/sheet';
import { ListCard } from '../../common/ui/card';
import { TextButton } from '../../common/ui/text-button';
import { DefectRow } from '../../inspection/defect-row';

/** The defect that a failed item is linked to, or the ways to give it one. */
export function FailedItemDefect({
  itemKey,
  note,
}: {
  itemKey: ChecklistItemKey;
  note: string;
}): ReactElement {
  const editor = useDraftEditor();
  const openDefectForm = useOpenDefectForm();
  const { defects, currency } = useDraft((draft) => ({
    defects: draft.inspection.defects,
    currency: draft.job.currency,
  }));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const linkedDefect = defects.find((defect) => defect.checklistItemKeys.includes(itemKey));

  function linkDefect(defectId: string): void {
    setIsPickerOpen(false);
    editor.linkDefect(defectId, itemKey);
  }

  if (linkedDefect)
    return (
      <Banner
        tone="neutral"
        icon="link"
        title={formatDefectTitle(linkedDefect)}
        onPress={() => openDefectForm(linkedDefect)}
      />
    );

  return (
    <>
      <Banner
        tone="danger"
        icon="add-circle"
        title="Add the defect for this item"
        onPress={() => openDefectForm({ description: note, checklistItemKeys: [itemKey] })}
      />
      {defects.length > 0 && (
        <TextButton label="Link an existing defect" onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <Sheet
          title="Link a defect"
          message={`Which defect explains “${CHECKLIST_ITEM_LABELS[itemKey]}”?`}
          hasCloseButton
          onClose={() => setIsPickerOpen(false)}
        >
          <ListCard>
            {defects.map((defect, index) => (
              <DefectRow
                key={defect.id}
                defect={defect}
                index={index}
                currency={currency}
                onPress={() => linkDefect(defect.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
