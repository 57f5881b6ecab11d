import type { AppServices } from '@lotmark/mobile/src/services/app-services';
import { createDeviceServices } from '@lotmark/mobile/src/services/device-services';
import { expoFileUploader } from '@lotmark/mobile/src/services/media-store/expo-file-uploader';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createEmulatorServices } from './emulator-services';
import { LOOPBACK_HOST } from '../emulator-settings';
import { accountChooserSignIn } from '../fakes/account-chooser/account-chooser-store';
import { consoleCrashReporter } from '../fakes/console-crash-reporter';
import { createFakePushService } from '../fakes/fake-push-service';

/** The phone's own camera, files and pickers, with the emulators on the machine that runs Metro. */
export async function createPhoneServices(): Promise<AppServices> {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? LOOPBACK_HOST}`);

  return {
    ...createDeviceServices(),
    ...createEmulatorServices({
      host: metroUrl.hostname,
      persistence: getReactNativePersistence(AsyncStorage),
      fileUploader: expoFileUploader,
    }),
    crashReporter: consoleCrashReporter,
    googleSignIn: accountChooserSignIn,
    pushService: createFakePushService(),
  };
}
