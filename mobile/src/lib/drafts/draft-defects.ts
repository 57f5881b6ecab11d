import {
  formatMoneyInput,
  type ChecklistItemKey,
  type Defect,
  type DefectFormInput,
  type DefectFormOutput,
} from '@lotmark/domain';

import type { DefectForm, Draft } from './draft';
import { deletePhoto } from './draft-photos';

export type DefectPrefill = Pick<Defect, 'id'> & Partial<Defect>;

export function createDefectForm(defect: DefectPrefill): DefectForm {
  const estimatedCostCents = defect.estimatedCostCents ?? null;
  return {
    defectId: defect.id,
    checklistItemKeys: defect.checklistItemKeys ?? [],
    values: {
      location: defect.location ?? null,
      type: defect.type ?? null,
      severity: defect.severity ?? null,
      description: defect.description ?? '',
      photoKeys: defect.photoKeys ?? [],
      estimatedCostCents: estimatedCostCents === null ? '' : formatMoneyInput(estimatedCostCents),
    },
  };
}

/** Has no effect while another form is unfinished, so that its text and photos are never overwritten. */
export function openDefectForm(draft: Draft, defect: DefectPrefill): Draft {
  return draft.defectForm ? draft : { ...draft, defectForm: createDefectForm(defect) };
}

export function updateDefectForm(draft: Draft, changes: Partial<DefectFormInput>): Draft {
  if (!draft.defectForm) return draft;
  return {
    ...draft,
    defectForm: { ...draft.defectForm, values: { ...draft.defectForm.values, ...changes } },
  };
}

export function attachDefectPhoto(draft: Draft, photoKey: string): Draft {
  return deleteUnusedDefectPhotos(
    updateDefectForm(draft, { photoKeys: [...listFormPhotoKeys(draft), photoKey] }),
  );
}

/** A photo of a saved defect stays in the draft until the form is saved. */
export function detachDefectPhoto(draft: Draft, photoKey: string): Draft {
  const photoKeys = listFormPhotoKeys(draft).filter((key) => key !== photoKey);
  return deleteUnusedDefectPhotos(updateDefectForm(draft, { photoKeys }));
}

export function saveDefectForm(draft: Draft, values: DefectFormOutput): Draft {
  if (!draft.defectForm) return draft;

  const { defectId, checklistItemKeys } = draft.defectForm;
  const defectsById = new Map(draft.inspection.defects.map((defect) => [defect.id, defect]));
  defectsById.set(defectId, { ...values, id: defectId, checklistItemKeys });
  return closeDefectForm(setDefects(draft, [...defectsById.values()]));
}

export function closeDefectForm(draft: Draft): Draft {
  return deleteUnusedDefectPhotos({ ...draft, defectForm: null });
}

export function deleteOpenDefect(draft: Draft): Draft {
  const defects = draft.inspection.defects.filter((defect) => defect.id !== draft.defectForm?.defectId);
  return closeDefectForm(setDefects(draft, defects));
}

export function linkDefect(draft: Draft, defectId: string, itemKey: ChecklistItemKey): Draft {
  function addLink<Linkable extends Defect | DefectForm>(linkable: Linkable): Linkable {
    return { ...linkable, checklistItemKeys: [...new Set([...linkable.checklistItemKeys, itemKey])] };
  }

  const defects = draft.inspection.defects.map((defect) =>
    defect.id === defectId ? addLink(defect) : defect,
  );
  const defectForm = draft.defectForm?.defectId === defectId ? addLink(draft.defectForm) : draft.defectForm;
  return { ...setDefects(draft, defects), defectForm };
}

function setDefects(draft: Draft, defects: Defect[]): Draft {
  return { ...draft, inspection: { ...draft.inspection, defects } };
}

function listFormPhotoKeys(draft: Draft): string[] {
  return draft.defectForm?.values.photoKeys ?? [];
}

function deleteUnusedDefectPhotos(draft: Draft): Draft {
  const { defects, photos } = draft.inspection;
  const usedKeys = new Set([...defects.flatMap((defect) => defect.photoKeys), ...listFormPhotoKeys(draft)]);
  const unusedPhotos = photos.filter(({ slot, key }) => slot === 'defect' && !usedKeys.has(key));
  return unusedPhotos.reduce((result, photo) => deletePhoto(result, photo.key), draft);
}
