import {
  CHECKLIST_ITEM_LABELS,
  formatCount,
  formatInteger,
  MAX_DEFECT_COUNT,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_SHORT_TEXT_LENGTH,
  PHOTO_SLOT_LABELS,
} from '@lotmark/domain';

import type { EditorSection } from '../drafts/draft';
import type { DraftError } from '../drafts/validate-draft';

export const DEFECT_LIMIT_MESSAGE = `An inspection holds at most ${MAX_DEFECT_COUNT} defects`;
export const PHOTO_LIMIT_MESSAGE = `An inspection holds at most ${MAX_PHOTO_COUNT} photos`;

export interface DraftErrorDescription {
  section: EditorSection;
  message: string;
  actionLabel: string;
}

export function describeDraftError(error: DraftError): DraftErrorDescription {
  switch (error.code) {
    case 'invalidVin':
    case 'invalidOdometer':
      return createDescription('vehicle', error.message);
    case 'vinCheckDigitFailed':
      return createDescription('vehicle', "The VIN's check digit doesn't match", 'Check');
    case 'plateTooLong':
      return createDescription('vehicle', `The plate is over ${MAX_SHORT_TEXT_LENGTH} characters`);
    case 'colourTooLong':
      return createDescription('vehicle', `The colour is over ${MAX_SHORT_TEXT_LENGTH} characters`);
    case 'checklistIncomplete':
      return createDescription(
        'checklist',
        `${formatCount(error.unsetCount, 'item')} unmarked under ${error.groupKey}`,
        'Mark',
      );
    case 'failNoteMissing':
      return createDescription(
        'checklist',
        `${CHECKLIST_ITEM_LABELS[error.itemKey]}: a Fail needs a note`,
        'Add it',
      );
    case 'failDefectMissing':
      return createDescription(
        'checklist',
        `${CHECKLIST_ITEM_LABELS[error.itemKey]}: a Fail needs a defect`,
        'Add it',
      );
    case 'noteTooLong':
      return createDescription(
        'checklist',
        `${CHECKLIST_ITEM_LABELS[error.itemKey]}: the note is over ${formatInteger(MAX_LONG_TEXT_LENGTH)} characters`,
      );
    case 'invalidDefectDescription':
      return createDescription('defects', "A defect's description is too short or too long");
    case 'defectPhotoMissing':
      return createDescription('defects', 'A defect has no photo');
    case 'unsavedDefect':
      return createDescription('defects', "A defect isn't saved yet", 'Finish');
    case 'tooManyDefects':
      return createDescription('defects', DEFECT_LIMIT_MESSAGE);
    case 'photoMissing':
      return createDescription('photos', `${PHOTO_SLOT_LABELS[error.slot]} photo is missing`, 'Take it');
    case 'photoFileMissing':
      return createDescription(
        'photos',
        `${PHOTO_SLOT_LABELS[error.photo.slot]} photo is no longer on this phone`,
        'Retake',
      );
    case 'tooManyPhotos':
      return createDescription('photos', PHOTO_LIMIT_MESSAGE);
    case 'duplicatePhoto':
      return createDescription('photos', 'A photo is used twice');
    case 'gradeMissing':
      return createDescription('grade', 'No grade is chosen', 'Choose');
    case 'gradeAWithMajorDefect':
      return createDescription('grade', "Grade A isn't allowed with a major defect", 'Change');
  }
}

function createDescription(
  section: EditorSection,
  message: string,
  actionLabel = 'Fix',
): DraftErrorDescription {
  return { section, message, actionLabel };
}
