import { createFakeDatePicker } from '../../dev/fakes/fake-date-picker';
import { createFakeGoogleSignIn } from '../../dev/fakes/fake-google-sign-in';
import { createFakePushService } from '../../dev/fakes/fake-push-service';
import { createFakeSystemSettings } from '../../dev/fakes/fake-system-settings';
import { createFetchFileUploader } from '../../dev/fakes/fetch-file-uploader';
import { createMemoryPhotoFileStore } from '../../dev/fakes/memory-photo-file-store';
import { createSampleCamera } from '../../dev/fakes/sample-camera/sample-camera';
import { netInfoConnectivity } from '../../mobile/src/services/connectivity/netinfo-connectivity';

/** Every app service that `createEmulatorServices` does not build, and the `fileUploader` that it takes. */
export function createFakeDevice() {
  const camera = createSampleCamera((pictureName) => `memory://cache/${pictureName}.jpg`);
  const photoFileStore = createMemoryPhotoFileStore();
  const pushService = createFakePushService();

  return {
    camera,
    connectivity: netInfoConnectivity,
    crashReporter: { reportError: jest.fn() },
    datePicker: createFakeDatePicker(),
    fileUploader: createFetchFileUploader(async (uri) => Buffer.from(photoFileStore.readUri(uri))),
    googleSignIn: createFakeGoogleSignIn(),
    photoFileStore,
    pushService,
    reportExporter: {
      fetchImageDataUri: jest.fn(async () => 'data:image/jpeg;base64,'),
      sharePdf: jest.fn(async () => undefined),
    },
    systemSettings: createFakeSystemSettings([camera, pushService]),
  };
}
