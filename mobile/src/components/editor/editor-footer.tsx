import { listMissingPhotoSlots, REQUIRED_PHOTO_SLOTS } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { useDraft } from '../../context/draft-scope';
import { useCameraPermission } from '../../hooks/camera/use-camera-permission';
import { useIsNewlyMounted } from '../../hooks/common/use-is-newly-mounted';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import type { DraftSubmission } from '../../hooks/drafts/use-draft-submission';
import { useOpenDefectForm } from '../../hooks/drafts/use-open-defect-form';
import { EDITOR_SECTIONS } from '../../lib/drafts/draft';
import { SECTION_LABELS } from '../../lib/inspection/section-progress';
import { Row } from '../common/layout/row';
import { Button } from '../common/ui/button';

export function EditorFooter({ submission }: { submission: DraftSubmission }): ReactElement {
  const navigation = useStackNavigation();
  const openDefectForm = useOpenDefectForm();
  const isCameraDenied = useCameraPermission().status === 'denied';
  const { draftId, section } = useDraft((draft) => ({ draftId: draft.id, section: draft.section }));
  const missingSlots = useDraft((draft) => listMissingPhotoSlots(draft.inspection.photos));
  const [firstMissingSlot] = missingSlots;
  const nextSection = EDITOR_SECTIONS[EDITOR_SECTIONS.indexOf(section) + 1];

  if (!nextSection) return <SubmitButton onPress={submission.submit} />;

  if (section === 'photos' && firstMissingSlot && !isCameraDenied) {
    const label =
      missingSlots.length === REQUIRED_PHOTO_SLOTS.length
        ? `Take all ${missingSlots.length} photos`
        : `Take the remaining ${missingSlots.length}`;
    return (
      <Button
        label={label}
        icon="camera"
        onPress={() => navigation.navigate('Camera', { draftId, slot: firstMissingSlot })}
      />
    );
  }

  return (
    <Row align="stretch">
      {section === 'defects' && (
        <Button label="Add" icon="add" variant="secondary" onPress={() => openDefectForm({})} />
      )}
      <Button
        label={`Next: ${SECTION_LABELS[nextSection]}`}
        trailingIcon="arrow-forward"
        isFlexible
        onPress={() => submission.openSection(nextSection)}
      />
    </Row>
  );
}

function SubmitButton({ onPress }: { onPress: () => void }): ReactElement {
  const isNewlyMounted = useIsNewlyMounted();
  return (
    <Button label="Submit inspection" icon="paper-plane" isDisabled={isNewlyMounted} onPress={onPress} />
  );
}
