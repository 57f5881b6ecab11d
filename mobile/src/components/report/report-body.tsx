import type { Inspection, Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { ChecklistResults } from './checklist-results';
import { DefectsCard } from './defects-card';
import { PhotosCard } from './photos-card';
import { ReportHero } from './report-hero';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { listVehicleDetails, VIN_OVERRIDE_NOTICE } from '../../lib/report/vehicle-details';
import { Banner } from '../common/feedback/banner';
import { DetailsCard } from '../common/ui/details-card';

export function ReportBody({ job, inspection }: { job: Job; inspection: Inspection }): ReactElement {
  const navigation = useStackNavigation();

  function openPhoto(photoKey: string): void {
    navigation.navigate('ReportPhotos', { jobId: job.id, revision: inspection.revision, photoKey });
  }

  return (
    <>
      {job.revision > inspection.revision && (
        <Banner
          tone="warning"
          icon="arrow-undo"
          title="This revision was returned to the agent"
          message={job.returnReason}
        />
      )}
      {job.status === 'submitted' && inspection.revision > 1 && (
        <Banner
          tone="info"
          icon="arrow-undo"
          title={`Why revision ${inspection.revision - 1} was returned`}
          message={job.returnReason}
        />
      )}
      <ReportHero inspection={inspection} currency={job.currency} onPhotoPress={openPhoto} />
      {inspection.isVinOverridden && <Banner tone="warning" icon="barcode" {...VIN_OVERRIDE_NOTICE} />}
      <DefectsCard defects={inspection.defects} currency={job.currency} onPhotoPress={openPhoto} />
      <DetailsCard title="Vehicle" details={listVehicleDetails(inspection)} />
      <ChecklistResults checklist={inspection.checklist} notes={inspection.checklistNotes} />
      <PhotosCard inspection={inspection} onPhotoPress={openPhoto} />
    </>
  );
}
