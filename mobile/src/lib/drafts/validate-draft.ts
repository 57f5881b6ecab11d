import { validateInspection, type InspectionError, type Photo } from '@lotmark/domain';

import type { Draft } from './draft';

export type DraftError =
  InspectionError | { code: 'unsavedDefect' } | { code: 'photoFileMissing'; photo: Photo };

/** `validateInspection`, plus the errors that depend on device-only state. */
export function validateDraft({ inspection, defectForm, photoStates }: Draft): DraftError[] {
  const errors: DraftError[] = validateInspection(inspection);

  if (defectForm) errors.push({ code: 'unsavedDefect' });
  for (const photo of inspection.photos) {
    if (photoStates[photo.key] === 'fileMissing') errors.push({ code: 'photoFileMissing', photo });
  }
  return errors;
}
