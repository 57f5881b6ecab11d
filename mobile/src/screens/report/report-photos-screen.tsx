import type { ReactElement } from 'react';

import { PhotoViewer } from '../../components/photos/photo-viewer';
import { useInspection } from '../../hooks/report/use-inspection';
import { listCaptionedPhotos } from '../../lib/inspection/photo-captions';
import type { ScreenProps } from '../../lib/navigation/routes';

export function ReportPhotosScreen({ route }: ScreenProps<'ReportPhotos'>): ReactElement | null {
  const { jobId, revision, photoKey } = route.params;
  // The report that opened this screen has already loaded the inspection.
  const inspection = useInspection(jobId, revision).data;

  return inspection ? (
    <PhotoViewer photos={listCaptionedPhotos(inspection)} initialPhotoKey={photoKey} />
  ) : null;
}
