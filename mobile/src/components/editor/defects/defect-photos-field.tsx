import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useCameraPermission } from '../../../hooks/camera/use-camera-permission';
import { Field, type FormFieldProps } from '../../common/forms/field';
import { PhotoGrid } from '../../photos/photo-grid';
import { CameraDeniedBanner } from '../camera-denied-banner';
import { AddPhotoTile } from '../photos/add-photo-tile';
import { DraftPhotoTile } from '../photos/draft-photo-tile';

export function DefectPhotosField({ name, label }: FormFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string[]>>({ name });
  const isCameraDenied = useCameraPermission().status === 'denied';

  return (
    <Field label={label} error={fieldState.error?.message}>
      <PhotoGrid columnCount={3}>
        {field.value.map((photoKey, index) => (
          <DraftPhotoTile key={photoKey} photoKey={photoKey} label={`Defect photo ${index + 1}`} />
        ))}
        {!isCameraDenied && (
          <AddPhotoTile
            slot="defect"
            caption="Add"
            label="Take a photo of the defect"
            isInvalid={fieldState.invalid}
          />
        )}
      </PhotoGrid>
      {isCameraDenied && <CameraDeniedBanner message="A defect needs at least one photo." />}
    </Field>
  );
}
