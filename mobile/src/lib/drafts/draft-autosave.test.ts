import { getPhotoFileNames } from './photo-file-names';
import { FAULT_DELAY_MS } from '../../../../tests/support/drafts/fault-injector';
import { flushDeviceCalls, setUpInspection } from '../../../../tests/support/drafts/set-up-device';
import { buildDraft } from '../../../../tests/support/factories/draft';

jest.useFakeTimers();

it('writes the draft on every change', async () => {
  const { device, editor, draftId } = await setUpInspection({ isOnline: false });

  editor.setFields({ plate: 'KX 482 TD' });
  await flushDeviceCalls();

  expect(device.readStoredDraft(draftId).inspection.plate).toBe('KX 482 TD');
});

it('reports saved only after the write has succeeded', async () => {
  const { device, editor, draftId } = await setUpInspection({ isOnline: false });
  device.injectFault('setItem', 'delay');

  editor.setFields({ plate: 'KX 482 TD' });
  await jest.advanceTimersByTimeAsync(FAULT_DELAY_MS - 1);
  const statusDuringWrite = device.getSaveStatus(draftId);
  await jest.advanceTimersByTimeAsync(1);

  expect(statusDuringWrite).toBe('saving');
  expect(device.getSaveStatus(draftId)).toBe('saved');
});

it('does not report saved while a change made during the write is unwritten', async () => {
  const { device, editor, draftId } = await setUpInspection({ isOnline: false });
  device.injectFault('setItem', 'delay', { count: 2 });
  editor.setFields({ plate: 'KX' });
  await flushDeviceCalls();

  editor.setFields({ plate: 'KX 482' });
  await jest.advanceTimersByTimeAsync(FAULT_DELAY_MS);

  expect(device.getSaveStatus(draftId)).toBe('saving');
});

it('reports a failed write', async () => {
  const { device, editor, draftId } = await setUpInspection({ isOnline: false });
  device.storage.isFull = true;

  editor.setFields({ plate: 'KX 482 TD' });
  await flushDeviceCalls();

  expect(device.getSaveStatus(draftId)).toBe('failed');
});

it('repeats a failed write within 5 seconds', async () => {
  const { device, editor, draftId } = await setUpInspection({ isOnline: false });
  device.injectFault('setItem', 'fail');

  editor.setFields({ plate: 'KX 482 TD' });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(device.getSaveStatus(draftId)).toBe('saved');
  expect(device.readStoredDraft(draftId).inspection.plate).toBe('KX 482 TD');
});

it('clears the failed status of a draft that is deleted before its first write succeeds', async () => {
  const { device } = await setUpInspection({ isOnline: false });
  const draft = buildDraft({ jobId: 'job-2' });
  device.storage.isFull = true;
  device.manager.store.addDraft(draft);
  await flushDeviceCalls();

  device.manager.store.deleteDraft(draft.id);
  await flushDeviceCalls();

  expect(device.getSaveStatus(draft.id)).toBe('saved');
});

it('coalesces a burst of changes into one write', async () => {
  const { device, editor } = await setUpInspection({ isOnline: false });
  const previousWriteCount = device.listCalls('setItem').length;

  for (const plate of ['K', 'KX', 'KX 4']) editor.setFields({ plate });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.listCalls('setItem')).toHaveLength(previousWriteCount + 1);
});

it('keeps the files of a deleted photo while the stored draft refers to them', async () => {
  const { device, editor, photoKeys } = await setUpInspection({ isOnline: false });
  device.storage.isFull = true;

  editor.deletePhoto(photoKeys[0]);
  await flushDeviceCalls();

  expect(device.listFileNames()).toContain(getPhotoFileNames(photoKeys[0]).full);
});

it('deletes the files of a deleted photo once the draft is stored without it', async () => {
  const { device, editor, photoKeys } = await setUpInspection({ isOnline: false });
  const { full, thumbnail } = getPhotoFileNames(photoKeys[0]);

  editor.deletePhoto(photoKeys[0]);
  await flushDeviceCalls();

  expect(device.listFileNames()).not.toContain(full);
  expect(device.listFileNames()).not.toContain(thumbnail);
});

it('writes an unsaved change at sign-out', async () => {
  const { device, editor, draftId } = await setUpInspection({ isOnline: false });
  device.injectFault('setItem', 'fail');
  editor.setFields({ plate: 'KX 482 TD' });
  await flushDeviceCalls();

  await device.signOut();

  expect(device.readStoredDraft(draftId, 'agent-1').inspection.plate).toBe('KX 482 TD');
});
