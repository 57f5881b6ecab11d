import type { AppServices } from '@lotmark/mobile/src/services/app-services';
import { browserLocalPersistence } from 'firebase/auth';

import { createEmulatorServices } from './emulator-services';
import { setMissingSettings } from './missing-settings-store';
import { accountChooserSignIn } from '../fakes/account-chooser/account-chooser-store';
import { browserConnectivity } from '../fakes/browser/browser-connectivity';
import { BrowserDatePickerDialog } from '../fakes/browser/browser-date-picker-dialog';
import {
  createBrowserReportExporter,
  type BrowserReportExporter,
} from '../fakes/browser/browser-report-exporter';
import { openIndexedDbPhotoFileStore } from '../fakes/browser/indexed-db-photo-file-store';
import { loadSamplePictures } from '../fakes/browser/load-sample-pictures';
import { consoleCrashReporter } from '../fakes/console-crash-reporter';
import { createFakePushService, type FakePushService } from '../fakes/fake-push-service';
import { createFakeSystemSettings } from '../fakes/fake-system-settings';
import { createFetchFileUploader } from '../fakes/fetch-file-uploader';
import { createSampleCamera, type SampleCamera } from '../fakes/sample-camera/sample-camera';

declare global {
  interface Window {
    /** The stand-ins' controls, for Playwright and the browser console. A reload resets them. */
    lotmarkFakes: {
      camera: SampleCamera;
      /** What the camera shows and captures, by the file names of dev/sample-vehicle. */
      pictureUris: Record<string, string>;
      pushService: FakePushService;
      reportExporter: BrowserReportExporter;
      setMissingSettings: typeof setMissingSettings;
    };
  }
}

export async function createBrowserServices(): Promise<AppServices> {
  const [pictureUris, photoFileStore] = await Promise.all([
    loadSamplePictures(),
    openIndexedDbPhotoFileStore(),
  ]);
  const camera = createSampleCamera((pictureName) => pictureUris[pictureName] ?? '');
  const pushService = createFakePushService();
  const reportExporter = createBrowserReportExporter();
  window.lotmarkFakes = { camera, pictureUris, pushService, reportExporter, setMissingSettings };

  return {
    ...createEmulatorServices({
      host: window.location.hostname,
      persistence: browserLocalPersistence,
      fileUploader: createFetchFileUploader(readObjectUrl),
    }),
    camera,
    connectivity: browserConnectivity,
    crashReporter: consoleCrashReporter,
    datePicker: { Dialog: BrowserDatePickerDialog },
    googleSignIn: accountChooserSignIn,
    photoFileStore,
    pushService,
    reportExporter,
    systemSettings: createFakeSystemSettings([camera, pushService], emitAppForeground),
  };
}

async function readObjectUrl(objectUrl: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(objectUrl);
  return response.bytes();
}

/** Sends the app to the background and back. react-native-web derives `AppState` from the page's visibility. */
function emitAppForeground(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}
