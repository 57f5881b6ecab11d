import { getJobTitle, getVisibleNotes } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { useDraft } from '../../context/draft-scope';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { formatJobSubtitle } from '../../lib/format/format-job';
import { listDraftVehicleDetails } from '../../lib/report/vehicle-details';
import { Banner } from '../common/feedback/banner';
import { StackScreen } from '../common/layout/stack-screen';
import { DetailsCard } from '../common/ui/details-card';
import { ChecklistResults } from '../report/checklist-results';
import { DefectsCard } from '../report/defects-card';
import { PhotosCard } from '../report/photos-card';
import { UploadStatus } from '../uploads/upload-status';

/** A queued or blocked draft. */
export function ReadOnlyDraft(): ReactElement {
  const navigation = useStackNavigation();
  const { id: draftId, job, inspection, defectForm } = useDraft((draft) => draft);

  function openPhoto(photoKey: string): void {
    navigation.navigate('DraftPhotos', { draftId, photoKey });
  }

  return (
    <StackScreen title={getJobTitle(job)} subtitle={formatJobSubtitle(job)}>
      <UploadStatus />
      <DetailsCard title="Vehicle" details={listDraftVehicleDetails(inspection)} />
      {defectForm && (
        <Banner
          tone="info"
          icon="create"
          title="An unfinished defect"
          message={defectForm.values.description}
        />
      )}
      {(!defectForm || inspection.defects.length > 0) && (
        <DefectsCard defects={inspection.defects} currency={job.currency} onPhotoPress={openPhoto} />
      )}
      <ChecklistResults checklist={inspection.checklist} notes={getVisibleNotes(inspection)} />
      <PhotosCard inspection={inspection} onPhotoPress={openPhoto} />
    </StackScreen>
  );
}
