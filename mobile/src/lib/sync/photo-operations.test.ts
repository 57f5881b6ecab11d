import { getThumbnailKey, listMediaKeys } from '@lotmark/domain';

import { FAULT_DELAY_MS } from '../../../../tests/support/drafts/fault-injector';
import {
  flushDeviceCalls,
  setUpInspection,
  waitForSync,
} from '../../../../tests/support/drafts/set-up-device';
import { CAPTURE_URI } from '../../../../tests/support/drafts/set-up-editor';
import { REQUEST_LATENCY_MS } from '../../../../tests/support/drafts/simulated-services';
import { getPhotoFileNames } from '../drafts/photo-file-names';
import { validateDraft } from '../drafts/validate-draft';

jest.useFakeTimers();

describe('compressPhoto', () => {
  it('records the compressed size', async () => {
    const { device, draftId } = await setUpInspection({ isOnline: false });

    expect(device.readStoredDraft(draftId).inspection.photos[0]).toMatchObject({ width: 1600, height: 1200 });
  });

  it('deletes the original', async () => {
    const { device, photoKeys } = await setUpInspection({ isOnline: false });

    expect(device.listFileNames()).not.toContain(getPhotoFileNames(photoKeys[0]).original);
  });

  it('keeps a capture whose compression kills the process, and resumes at launch', async () => {
    const { device, editor, draftId } = await setUpInspection({ isOnline: false });
    device.injectFault('setItem', 'delay');
    device.injectFault('compress', 'killBefore');
    const photoKey = await editor.addCapture(CAPTURE_URI, 'other');
    await jest.advanceTimersByTimeAsync(FAULT_DELAY_MS);

    await device.restart();
    await flushDeviceCalls();

    expect(device.getDraft(draftId).photoStates[photoKey]).toBe('compressed');
  });

  it('reports a failing compression as a device storage failure', async () => {
    const { device, editor } = await setUpInspection();
    device.injectFault('compress', 'fail', { count: Infinity });

    const photoKey = await editor.addCapture(CAPTURE_URI, 'other');
    await waitForSync();

    expect(device.listFailures()).toMatchObject([{ task: { photoKey }, reason: 'deviceStorage' }]);
  });
});

describe('uploadPhoto', () => {
  it('uploads from the current document directory after its path has changed', async () => {
    const { device, photoKeys } = await setUpInspection({ isOnline: false });
    const { contentsByFileName } = device.photoFileStore;
    device.photoFileStore.getUri = (fileName) => `memory://new-container/${fileName}`;
    device.photoFileStore.readUri = (uri) =>
      contentsByFileName.get(uri.replace('memory://new-container/', ''));

    await device.restart();
    device.setOnline(true);
    await waitForSync();

    expect(new Set(device.server.objectsByKey.keys())).toEqual(new Set(photoKeys.flatMap(listMediaKeys)));
  });

  it('does not send the full photo again when only its thumbnail failed', async () => {
    const { device, draftId, photoKeys } = await setUpInspection();
    device.injectFault('putFile', 'fail', { target: getThumbnailKey(photoKeys[0]) });

    await waitForSync();

    expect(device.getDraft(draftId).photoStates[photoKeys[0]]).toBe('uploaded');
    expect(device.listCalls('putFile').filter((call) => call.target.includes(photoKeys[0]))).toHaveLength(1);
  });

  it('ignores the result for a photo that was deleted during its upload', async () => {
    const { device, editor, draftId, photoKeys } = await setUpInspection();
    await jest.advanceTimersByTimeAsync(2 * REQUEST_LATENCY_MS);

    editor.deletePhoto(photoKeys[0]);
    await waitForSync();

    expect(Object.keys(device.getDraft(draftId).photoStates)).toEqual(photoKeys.slice(1));
  });

  it('asks for a retake of a photo whose file is missing', async () => {
    const { device, draftId, photoKeys } = await setUpInspection();
    await device.photoFileStore.remove(getPhotoFileNames(photoKeys[0]).full);

    await waitForSync();

    expect(validateDraft(device.getDraft(draftId))).toMatchObject([
      { code: 'photoFileMissing', photo: { key: photoKeys[0] } },
    ]);
  });

  it('blocks a queued draft for a retake of a photo whose file is empty', async () => {
    const { device, editor, draftId, photoKeys } = await setUpInspection();
    device.photoFileStore.contentsByFileName.set(getPhotoFileNames(photoKeys[0]).full, '');

    editor.submit();
    await waitForSync();

    expect(device.getDraft(draftId).queue).toEqual({ state: 'blocked', reason: 'photoFileMissing' });
  });

  it('blocks a submitting draft for a retake of a photo that neither bucket nor device has', async () => {
    const { device, editor, draftId, photoKeys } = await setUpInspection();
    await waitForSync();
    device.server.objectsByKey.delete(photoKeys[0]);
    await device.photoFileStore.remove(getPhotoFileNames(photoKeys[0]).full);

    editor.submit();
    await waitForSync();

    expect(device.getDraft(draftId).queue).toEqual({ state: 'blocked', reason: 'photoFileMissing' });
  });
});

describe('removePhoto', () => {
  it('removes both objects of a deleted photo from the bucket', async () => {
    const { device, editor, photoKeys } = await setUpInspection();
    await waitForSync();

    editor.deletePhoto(photoKeys[0]);
    await waitForSync();

    const expectedKeys = photoKeys.slice(1).flatMap(listMediaKeys);
    expect(new Set(device.server.objectsByKey.keys())).toEqual(new Set(expectedKeys));
  });

  it('removes nothing while the stored draft still has the photo', async () => {
    const { device, editor, photoKeys } = await setUpInspection();
    await waitForSync();
    device.storage.isFull = true;

    editor.deletePhoto(photoKeys[0]);
    await waitForSync();

    expect(device.listCalls('removeMedia')).toEqual([]);
  });
});
