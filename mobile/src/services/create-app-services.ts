import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import type { AppServices } from './app-services';
import type { Configuration } from './configuration/read-configuration';
import { createCallableCrashReporter } from './crash-reporter/callable-crash-reporter';
import { installGlobalErrorHandler } from './crash-reporter/install-global-error-handler';
import { createDeviceServices } from './device-services';
import { createCallFunction } from './firebase/call-function';
import { createFirebaseClients } from './firebase/firebase-clients';
import { createExpoGoogleSignIn } from './google-sign-in/expo-google-sign-in';
import { expoFileUploader } from './media-store/expo-file-uploader';
import { createSignedUrlMediaStore } from './media-store/signed-url-media-store';
import { createExpoPushService } from './push/expo-push-service';

/** Builds the production services and starts reporting uncaught errors. Call once. */
export function createAppServices({ firebaseOptions, googleClientId }: Configuration): AppServices {
  const firebase = createFirebaseClients(
    initializeApp(firebaseOptions),
    getReactNativePersistence(AsyncStorage),
  );
  const callFunction = createCallFunction(firebase);
  const crashReporter = createCallableCrashReporter(callFunction);
  installGlobalErrorHandler(crashReporter);

  return {
    ...createDeviceServices(),
    firebase,
    callFunction,
    crashReporter,
    googleSignIn: createExpoGoogleSignIn(googleClientId),
    mediaStore: createSignedUrlMediaStore(callFunction, expoFileUploader),
    pushService: createExpoPushService(),
  };
}
