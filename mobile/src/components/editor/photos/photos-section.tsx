import {
  listMissingPhotoSlots,
  PHOTO_SLOT_LABELS,
  REQUIRED_PHOTO_SLOTS,
  type RequiredPhotoSlot,
} from '@lotmark/domain';
import type { ReactElement } from 'react';

import { AddPhotoTile } from './add-photo-tile';
import { DraftPhotoTile } from './draft-photo-tile';
import { useDraft } from '../../../context/draft-scope';
import { useCameraPermission } from '../../../hooks/camera/use-camera-permission';
import { useDeferredItems } from '../../../hooks/common/use-deferred-items';
import type { DraftSubmission } from '../../../hooks/drafts/use-draft-submission';
import { joinDetails } from '../../../lib/format/format-text';
import { SectionTitle } from '../../common/layout/section-title';
import { Caption } from '../../common/ui/app-text';
import { PhotoGrid } from '../../photos/photo-grid';
import { CameraDeniedBanner } from '../camera-denied-banner';

export function PhotosSection({ submission }: { submission: DraftSubmission }): ReactElement {
  const photos = useDraft((draft) => draft.inspection.photos);
  const isCameraDenied = useCameraPermission().status === 'denied';
  const filledCount = REQUIRED_PHOTO_SLOTS.length - listMissingPhotoSlots(photos).length;
  const otherPhotos = useDeferredItems(photos.filter((photo) => photo.slot === 'other'));

  function renderSlot(slot: RequiredPhotoSlot): ReactElement | null {
    const label = PHOTO_SLOT_LABELS[slot];
    const [firstPhoto, ...extraPhotos] = photos.filter((photo) => photo.slot === slot);

    if (firstPhoto)
      return (
        <DraftPhotoTile
          key={slot}
          photoKey={firstPhoto.key}
          label={`${label} photo`}
          caption={joinDetails(label, extraPhotos.length > 0 && `+${extraPhotos.length}`)}
        />
      );
    return (
      <AddPhotoTile
        key={slot}
        slot={slot}
        caption={label}
        label={`Take photo: ${label}`}
        isDisabled={isCameraDenied}
        isInvalid={submission.refusalCount > 0}
      />
    );
  }

  return (
    <>
      <SectionTitle title="Required photos" detail={`${filledCount} of ${REQUIRED_PHOTO_SLOTS.length}`} />
      {isCameraDenied && <CameraDeniedBanner message="An inspection needs the six photos below." />}
      <PhotoGrid columnCount={2}>{REQUIRED_PHOTO_SLOTS.map(renderSlot)}</PhotoGrid>
      {(!isCameraDenied || otherPhotos.length > 0) && (
        <>
          <SectionTitle title="Other photos" />
          <Caption>Service book, keys, anything the buyer should see.</Caption>
          <PhotoGrid columnCount={3}>
            {otherPhotos.map((photo, index) => (
              <DraftPhotoTile key={photo.key} photoKey={photo.key} label={`Other photo ${index + 1}`} />
            ))}
            {!isCameraDenied && <AddPhotoTile slot="other" caption="Add" label="Take another photo" />}
          </PhotoGrid>
        </>
      )}
    </>
  );
}
