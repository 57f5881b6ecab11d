import { getPhotoFileNames } from './photo-file-names';
import { CAPTURE_URI, setUpEditor } from '../../../../tests/support/drafts/set-up-editor';
import { BLOCKED, QUEUED, SUBMITTING } from '../../../../tests/support/factories/draft';
import { buildInspection } from '../../../../tests/support/factories/inspection';

it.each([QUEUED, SUBMITTING, BLOCKED])('ignores an edit in state $state', (queue) => {
  const { editor, getDraft, initialDraft } = setUpEditor({ queue });

  editor.setFields({ plate: 'AB 123 CD' });

  expect(getDraft()).toEqual(initialDraft);
});

it('keeps a mark that was changed after "Mark the rest OK" on Undo', () => {
  const { editor, getDraft } = setUpEditor({ inspection: buildInspection({ checklist: {} }) });
  editor.markItems(['paint', 'mirrors'], 'ok');
  editor.markItems(['paint'], 'attention');

  editor.clearOkMarks(['paint', 'mirrors']);

  expect(getDraft().inspection.checklist).toEqual({ paint: 'attention' });
});

it('returns false from submit when validation fails', () => {
  const { editor } = setUpEditor({ inspection: buildInspection({ grade: null }) });

  expect(editor.submit()).toBe(false);
});

it.each([{ state: 'editing' }, QUEUED, SUBMITTING])('ignores discard in state $state', (queue) => {
  const { editor, getDraft, initialDraft } = setUpEditor({ queue });

  editor.discard();

  expect(getDraft()).toEqual(initialDraft);
});

describe('addCapture', () => {
  it('moves the capture out of the cache directory', async () => {
    const { editor, photoFileStore } = setUpEditor();

    const photoKey = await editor.addCapture(CAPTURE_URI, 'other');

    expect(await photoFileStore.listFileNames()).toEqual([getPhotoFileNames(photoKey).original]);
  });

  it('records the photo as captured', async () => {
    const { editor, getDraft } = setUpEditor();

    const photoKey = await editor.addCapture(CAPTURE_URI, 'other');

    expect(getDraft().photoStates[photoKey]).toBe('captured');
  });

  it('records no photo when the move fails', async () => {
    const { editor, getDraft, initialDraft, photoFileStore } = setUpEditor();
    jest.spyOn(photoFileStore, 'importCapture').mockRejectedValue(new Error('No space left on device'));

    await expect(editor.addCapture(CAPTURE_URI, 'other')).rejects.toThrow('No space left on device');

    expect(getDraft()).toEqual(initialDraft);
  });

  it('rejects when the draft became read-only during the move', async () => {
    const { editor } = setUpEditor();

    const capture = editor.addCapture(CAPTURE_URI, 'other');
    editor.submit();

    await expect(capture).rejects.toThrow('no longer accepts a photo');
  });
});

describe('deletePhoto', () => {
  it('does not remove the photo of a submitted revision from the bucket', () => {
    const { editor, getDraft, initialDraft } = setUpEditor({ photoState: 'inherited' });
    const [deletedPhoto, ...otherPhotos] = initialDraft.inspection.photos;

    editor.deletePhoto(deletedPhoto.key);

    expect(getDraft()).toMatchObject({ inspection: { photos: otherPhotos }, deletedPhotoKeys: [] });
  });
});
