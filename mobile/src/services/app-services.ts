import type { CallFunction } from '@lotmark/domain';

import type { Camera } from './camera/camera';
import type { Connectivity } from './connectivity/connectivity';
import type { CrashReporter } from './crash-reporter/crash-reporter';
import type { DatePicker } from './date-picker/date-picker';
import type { FirebaseClients } from './firebase/firebase-clients';
import type { GoogleSignIn } from './google-sign-in/google-sign-in';
import type { MediaStore } from './media-store/media-store';
import type { PhotoFileStore } from './photo-file-store/photo-file-store';
import type { PushService } from './push/push-service';
import type { ReportExporter } from './report-exporter/report-exporter';
import type { SystemSettings } from './system-settings/system-settings';

/** Everything that an entry point builds and passes to `App`. */
export interface AppServices {
  firebase: FirebaseClients;
  callFunction: CallFunction;
  camera: Camera;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  googleSignIn: GoogleSignIn;
  mediaStore: MediaStore;
  photoFileStore: PhotoFileStore;
  pushService: PushService;
  reportExporter: ReportExporter;
  systemSettings: SystemSettings;
}
