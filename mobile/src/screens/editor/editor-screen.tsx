import { getJobTitle } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/feedback/empty-state';
import { StackScreen } from '../../components/common/layout/stack-screen';
import { Button } from '../../components/common/ui/button';
import { ChecklistSection } from '../../components/editor/checklist/checklist-section';
import { DefectsSection } from '../../components/editor/defects/defects-section';
import { EditorBanners } from '../../components/editor/editor-banners';
import { EditorFooter } from '../../components/editor/editor-footer';
import { GradeSection } from '../../components/editor/grade/grade-section';
import { PhotosSection } from '../../components/editor/photos/photos-section';
import { ReadOnlyDraft } from '../../components/editor/read-only-draft';
import { SaveStatusChip } from '../../components/editor/save-status';
import { SectionTabs } from '../../components/editor/section-tabs';
import { VehicleSection } from '../../components/editor/vehicle/vehicle-section';
import { DraftScope, useDraft } from '../../context/draft-scope';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useDraftSubmission } from '../../hooks/drafts/use-draft-submission';
import { useDrafts } from '../../hooks/drafts/use-drafts';
import { formatJobSubtitle } from '../../lib/format/format-job';
import type { ScreenProps } from '../../lib/navigation/routes';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { draftId } = route.params;
  const isDeleted = useDrafts((drafts) => !(draftId in drafts));
  const isEditable = useDrafts((drafts) => drafts[draftId]?.queue.state === 'editing');
  const content = isEditable ? <EditableDraft /> : <ReadOnlyDraft />;

  return <DraftScope draftId={draftId}>{isDeleted ? <DeletedDraft /> : content}</DraftScope>;
}

function EditableDraft(): ReactElement {
  const { job, section } = useDraft((draft) => ({ job: draft.job, section: draft.section }));
  const submission = useDraftSubmission();

  return (
    <StackScreen
      title={getJobTitle(job)}
      subtitle={formatJobSubtitle(job)}
      contentKey={section}
      headerTrailing={<SaveStatusChip />}
      headerBottom={<SectionTabs onSelect={submission.openSection} />}
      footer={<EditorFooter submission={submission} />}
    >
      <EditorBanners />
      {section === 'vehicle' && <VehicleSection submission={submission} />}
      {section === 'checklist' && <ChecklistSection submission={submission} />}
      {section === 'defects' && <DefectsSection />}
      {section === 'photos' && <PhotosSection submission={submission} />}
      {section === 'grade' && <GradeSection submission={submission} />}
    </StackScreen>
  );
}

/** A draft is deleted when the server confirms its submit, or when the user discards it. */
function DeletedDraft(): ReactElement {
  const navigation = useStackNavigation();
  const { job, wasSubmitted } = useDraft((draft) => ({
    job: draft.job,
    wasSubmitted: draft.queue.state === 'submitting',
  }));

  return (
    <StackScreen
      title={getJobTitle(job)}
      subtitle={formatJobSubtitle(job)}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {wasSubmitted ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Inspection submitted"
          message="Every photo is stored. The local manager reviews it next."
        />
      ) : (
        <EmptyState
          icon="trash"
          tone="neutral"
          title="Draft discarded"
          message="It is no longer on this phone."
        />
      )}
    </StackScreen>
  );
}
