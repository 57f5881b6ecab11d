import {
  CHECKLIST_ITEM_KEYS,
  listMissingPhotoSlots,
  REQUIRED_PHOTO_SLOTS,
  validateChecklist,
  validateGrade,
  validateVehicle,
} from '@lotmark/domain';

import { EDITOR_SECTIONS, type Draft, type EditorSection } from '../drafts/draft';

export const SECTION_LABELS: Record<EditorSection, string> = {
  vehicle: 'Vehicle',
  checklist: 'Checklist',
  defects: 'Defects',
  photos: 'Photos',
  grade: 'Grade',
};

/** The VIN and the odometer. */
const REQUIRED_VEHICLE_FIELD_COUNT = 2;
/** Keeps the bar visibly short of full while a failed item lacks its note or defect. */
const MAX_INCOMPLETE_FRACTION = 0.9;

/** From 0 to 1, where 1 means complete. */
export function getSectionProgress(draft: Draft, section: EditorSection): number {
  const { inspection } = draft;

  switch (section) {
    case 'vehicle':
      return Math.max(0, 1 - validateVehicle(inspection).length / REQUIRED_VEHICLE_FIELD_COUNT);
    case 'checklist':
      if (validateChecklist(inspection).length === 0) return 1;
      return Math.min(
        MAX_INCOMPLETE_FRACTION,
        Object.keys(inspection.checklist).length / CHECKLIST_ITEM_KEYS.length,
      );
    case 'defects':
      return getDefectsProgress(draft);
    case 'photos':
      return 1 - listMissingPhotoSlots(inspection.photos).length / REQUIRED_PHOTO_SLOTS.length;
    case 'grade':
      return validateGrade(inspection).length === 0 ? 1 : 0;
  }
}

/** A car can have no defects, so the section also counts as complete once a later section has content. */
function getDefectsProgress({ defectForm, inspection }: Draft): number {
  if (defectForm) return 0.5;
  const hasLaterContent = inspection.photos.length > 0 || inspection.grade !== null;
  return inspection.defects.length > 0 || hasLaterContent ? 1 : 0;
}

export function formatDraftProgress(draft: Draft): string {
  const completeCount = EDITOR_SECTIONS.filter((section) => getSectionProgress(draft, section) === 1).length;
  return `${completeCount} of ${EDITOR_SECTIONS.length} sections`;
}
