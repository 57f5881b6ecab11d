import { deleteOrphanedFiles } from './delete-orphaned-files';
import { getPhotoFileNames } from './photo-file-names';
import { createMemoryPhotoFileStore } from '../../../../dev/fakes/memory-photo-file-store';
import { createMemoryStorage } from '../../../../tests/support/drafts/memory-storage';
import { buildDraft } from '../../../../tests/support/factories/draft';

/** Runs `deleteOrphanedFiles` on a device with one stored draft and one file. */
async function listKeptFileNames({ userId = 'agent-1', storedValue, fileName }) {
  const storage = createMemoryStorage();
  const photoFileStore = createMemoryPhotoFileStore();
  await storage.setItem(`lotmark/drafts/${userId}/job-1/1`, storedValue);
  await photoFileStore.importCapture('memory://cache/capture.jpg', fileName);

  await deleteOrphanedFiles(storage, photoFileStore);
  return photoFileStore.listFileNames();
}

it('deletes a file that no draft refers to', async () => {
  const storedValue = JSON.stringify(buildDraft());

  expect(await listKeptFileNames({ storedValue, fileName: 'photo-1.original.jpg' })).toEqual([]);
});

it('keeps the files of every user', async () => {
  const draft = buildDraft();
  const storedValue = JSON.stringify(draft);
  const fileName = getPhotoFileNames(draft.inspection.photos[0].key).thumbnail;

  expect(await listKeptFileNames({ userId: 'agent-2', storedValue, fileName })).toEqual([fileName]);
});

it('keeps the files of an unreadable draft', async () => {
  const storedValue = '{"inspection":{"photos":[{"key":"jobs/job-1/photo-1.jpg"';

  expect(await listKeptFileNames({ storedValue, fileName: 'photo-1.jpg' })).toEqual(['photo-1.jpg']);
});
