import { DEFECT_TYPE_LABELS, PHOTO_SLOT_LABELS, REQUIRED_PHOTO_SLOTS } from '@lotmark/domain';

/** The file in dev/sample-vehicle, without its extension, that shows the subject with this label. */
export function getSamplePictureName(subjectLabel: string): string {
  const slot = REQUIRED_PHOTO_SLOTS.find((candidate) => PHOTO_SLOT_LABELS[candidate] === subjectLabel);
  if (slot) return slot;

  switch (subjectLabel) {
    case PHOTO_SLOT_LABELS.other:
      return 'right';
    case DEFECT_TYPE_LABELS.dent:
      return 'defect-dent';
    case DEFECT_TYPE_LABELS.rust:
    case DEFECT_TYPE_LABELS.mechanical:
      return 'defect-rust';
    case DEFECT_TYPE_LABELS.crack:
    case DEFECT_TYPE_LABELS.missingPart:
      return 'defect-crack';
    default:
      return 'defect-scratch';
  }
}
