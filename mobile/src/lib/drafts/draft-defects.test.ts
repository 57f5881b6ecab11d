import { defectFormSchema } from '@lotmark/domain';

import { CAPTURE_URI, setUpEditor } from '../../../../tests/support/drafts/set-up-editor';
import { buildDefect, buildInspection } from '../../../../tests/support/factories/inspection';

/** An editor with two saved defects and the form of the first one open. */
function setUpOpenDefect() {
  const [defect, otherDefect] = [buildDefect(), buildDefect()];
  const { editor, getDraft } = setUpEditor({
    inspection: buildInspection({ defects: [defect, otherDefect] }),
  });
  editor.openDefectForm(defect);

  return {
    editor,
    getDraft,
    defect,
    otherDefect,
    saveForm: () => editor.saveDefectForm(defectFormSchema.parse(getDraft().defectForm.values)),
    listPhotoKeys: () => getDraft().inspection.photos.map((photo) => photo.key),
  };
}

it('saves an edited defect at its index', () => {
  const { editor, getDraft, defect, otherDefect, saveForm } = setUpOpenDefect();
  editor.updateDefectForm({ severity: 'major' });

  saveForm();

  expect(getDraft().inspection.defects).toEqual([{ ...defect, severity: 'major' }, otherDefect]);
});

it('keeps an unfinished form when another defect is opened', () => {
  const { editor, getDraft, otherDefect } = setUpOpenDefect();
  editor.updateDefectForm({ description: 'Deep scr' });

  editor.openDefectForm(otherDefect);

  expect(getDraft().defectForm.values.description).toBe('Deep scr');
});

it('adds a defect capture to the open form', async () => {
  const { editor, getDraft, defect } = setUpOpenDefect();

  const photoKey = await editor.addCapture(CAPTURE_URI, 'defect');

  expect(getDraft().defectForm.values.photoKeys).toEqual([...defect.photoKeys, photoKey]);
});

it('restores the photos of a saved defect when its form is discarded', async () => {
  const { editor, defect, listPhotoKeys } = setUpOpenDefect();
  const initialPhotoKeys = listPhotoKeys();
  editor.deletePhoto(defect.photoKeys[0]);
  await editor.addCapture(CAPTURE_URI, 'defect');

  editor.discardDefectForm();

  expect(listPhotoKeys()).toEqual(initialPhotoKeys);
});

it('deletes a replaced photo when the form is saved', async () => {
  const { editor, defect, listPhotoKeys, saveForm } = setUpOpenDefect();
  editor.deletePhoto(defect.photoKeys[0]);
  await editor.addCapture(CAPTURE_URI, 'defect');

  saveForm();

  expect(listPhotoKeys()).not.toContain(defect.photoKeys[0]);
});

it('deletes the open defect with its photos', () => {
  const { editor, getDraft, defect, otherDefect, listPhotoKeys } = setUpOpenDefect();

  editor.deleteOpenDefect();

  expect(getDraft().inspection.defects).toEqual([otherDefect]);
  expect(listPhotoKeys()).not.toContain(defect.photoKeys[0]);
});

it('keeps a checklist link that was added while the form was unfinished', () => {
  const { editor, getDraft, defect, saveForm } = setUpOpenDefect();
  editor.linkDefect(defect.id, 'paint');

  saveForm();

  expect(getDraft().inspection.defects[0].checklistItemKeys).toEqual(['paint']);
});
