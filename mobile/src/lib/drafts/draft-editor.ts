import {
  createPhotoKey,
  type ChecklistItemKey,
  type ChecklistMark,
  type DefectFormInput,
  type DefectFormOutput,
  type InspectionInput,
  type Job,
  type PhotoSlot,
} from '@lotmark/domain';

import type { Draft, EditorSection } from './draft';
import * as defects from './draft-defects';
import { addPhoto, deletePhoto } from './draft-photos';
import { dequeueDraft, queueDraft, unblockDraft } from './draft-queue';
import type { DraftStore } from './draft-store';
import { getPhotoFileNames } from './photo-file-names';
import type { PhotoFileStore } from '../../services/photo-file-store/photo-file-store';

type InspectionFields = Omit<InspectionInput, 'checklist' | 'checklistNotes' | 'defects' | 'photos'>;

/** Everything that the user can do to one draft. Edits have no effect unless the draft is in `editing`. */
export interface DraftEditor {
  openSection: (section: EditorSection) => void;
  setFields: (fields: Partial<InspectionFields>) => void;
  markItems: (itemKeys: ChecklistItemKey[], mark: ChecklistMark) => void;
  /** Undoes "Mark the rest OK". An item that was changed since keeps its mark. */
  clearOkMarks: (itemKeys: ChecklistItemKey[]) => void;
  setNote: (itemKey: ChecklistItemKey, note: string) => void;

  openDefectForm: (defect: defects.DefectPrefill) => void;
  updateDefectForm: (changes: Partial<DefectFormInput>) => void;
  saveDefectForm: (values: DefectFormOutput) => void;
  discardDefectForm: () => void;
  deleteOpenDefect: () => void;
  linkDefect: (defectId: string, itemKey: ChecklistItemKey) => void;

  /** Resolves with the photo key once the draft holds it. A `defect` photo joins the open defect form. */
  addCapture: (captureUri: string, slot: PhotoSlot) => Promise<string>;
  deletePhoto: (photoKey: string) => void;

  /** Returns false, and leaves the draft in `editing`, if `validateDraft` finds an error. */
  submit: () => boolean;
  dequeue: () => void;
  unblock: (reloadedJob: Job) => void;
  /** Deletes a blocked draft. */
  discard: () => void;
}

interface DraftEditorDependencies {
  store: DraftStore;
  photoFileStore: PhotoFileStore;
  createId: () => string;
}

export function createDraftEditor(
  draftId: string,
  { store, photoFileStore, createId }: DraftEditorDependencies,
): DraftEditor {
  function editDraft(edit: (draft: Draft) => Draft): void {
    store.updateDraft(draftId, (draft) => (draft.queue.state === 'editing' ? edit(draft) : draft));
  }

  function editInspection(getChanges: (inspection: InspectionInput) => Partial<InspectionInput>): void {
    editDraft((draft) => ({
      ...draft,
      inspection: { ...draft.inspection, ...getChanges(draft.inspection) },
    }));
  }

  function markItems(itemKeys: ChecklistItemKey[], mark: ChecklistMark): void {
    const marks = Object.fromEntries(itemKeys.map((itemKey) => [itemKey, mark]));
    editInspection(({ checklist }) => ({ checklist: { ...checklist, ...marks } }));
  }

  function clearOkMarks(itemKeys: ChecklistItemKey[]): void {
    editInspection((inspection) => {
      const checklist = { ...inspection.checklist };
      for (const itemKey of itemKeys) {
        if (checklist[itemKey] === 'ok') delete checklist[itemKey];
      }
      return { checklist };
    });
  }

  async function addCapture(captureUri: string, slot: PhotoSlot): Promise<string> {
    const jobId = store.getDraft(draftId)?.job.id;
    if (!jobId) throw new Error(`Draft ${draftId} does not exist`);

    const key = createPhotoKey(jobId, createId());
    const fileName = getPhotoFileNames(key).original;
    await photoFileStore.importCapture(captureUri, fileName);

    // Compression supplies the size.
    const photo = { key, slot, takenAt: new Date().toISOString(), width: 0, height: 0 };
    editDraft((draft) =>
      slot === 'defect' ? defects.attachDefectPhoto(addPhoto(draft, photo), key) : addPhoto(draft, photo),
    );
    if (store.getDraft(draftId)?.photoStates[key]) return key;

    await photoFileStore.remove(fileName);
    throw new Error(`Draft ${draftId} no longer accepts a photo in slot ${slot}`);
  }

  function deleteAnyPhoto(photoKey: string): void {
    editDraft((draft) => {
      const slot = draft.inspection.photos.find(({ key }) => key === photoKey)?.slot;
      return slot === 'defect' ? defects.detachDefectPhoto(draft, photoKey) : deletePhoto(draft, photoKey);
    });
  }

  function submit(): boolean {
    store.updateDraft(draftId, (draft) => queueDraft(draft, new Date()));
    return store.getDraft(draftId)?.queue.state !== 'editing';
  }

  function discard(): void {
    if (store.getDraft(draftId)?.queue.state === 'blocked') store.deleteDraft(draftId);
  }

  return {
    openSection: (section) => editDraft((draft) => ({ ...draft, section })),
    setFields: (fields) => editInspection(() => fields),
    markItems,
    clearOkMarks,
    setNote: (itemKey, note) =>
      editInspection(({ checklistNotes }) => ({ checklistNotes: { ...checklistNotes, [itemKey]: note } })),
    openDefectForm: (defect) => editDraft((draft) => defects.openDefectForm(draft, defect)),
    updateDefectForm: (changes) => editDraft((draft) => defects.updateDefectForm(draft, changes)),
    saveDefectForm: (values) => editDraft((draft) => defects.saveDefectForm(draft, values)),
    discardDefectForm: () => editDraft(defects.closeDefectForm),
    deleteOpenDefect: () => editDraft(defects.deleteOpenDefect),
    linkDefect: (defectId, itemKey) => editDraft((draft) => defects.linkDefect(draft, defectId, itemKey)),
    addCapture,
    deletePhoto: deleteAnyPhoto,
    submit,
    dequeue: () => store.updateDraft(draftId, dequeueDraft),
    unblock: (reloadedJob) => store.updateDraft(draftId, (draft) => unblockDraft(draft, reloadedJob)),
    discard,
  };
}
