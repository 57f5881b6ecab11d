import {
  getMediaKeyJobId,
  MAX_DEFECT_COUNT,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_SHORT_TEXT_LENGTH,
  validateInspection,
  type InspectionError,
  type InspectionInput,
} from '@lotmark/domain';

import { createRefusal } from '../api/create-refusal';

const LIMITS_BY_ERROR_CODE: Partial<Record<InspectionError['code'], number>> = {
  plateTooLong: MAX_SHORT_TEXT_LENGTH,
  colourTooLong: MAX_SHORT_TEXT_LENGTH,
  noteTooLong: MAX_LONG_TEXT_LENGTH,
  invalidDefectDescription: MAX_LONG_TEXT_LENGTH,
  tooManyDefects: MAX_DEFECT_COUNT,
  tooManyPhotos: MAX_PHOTO_COUNT,
};

export function assertValidInspection(input: InspectionInput, jobId: string): void {
  const errors = validateInspection(input).map((error) => ({
    ...error,
    limit: LIMITS_BY_ERROR_CODE[error.code],
  }));
  if (errors.length > 0) {
    throw createRefusal('invalidInspection', `Invalid inspection of job ${jobId}: ${JSON.stringify(errors)}`);
  }

  const foreignPhoto = input.photos.find((photo) => getMediaKeyJobId(photo.key) !== jobId);
  if (foreignPhoto) {
    throw createRefusal('invalidInspection', `Photo ${foreignPhoto.key} does not belong to job ${jobId}`);
  }
}
