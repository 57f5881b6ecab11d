import type { CallFunction } from '@lotmark/domain';
import type { AppServices } from '@lotmark/mobile/src/services/app-services';
import { createCallFunction } from '@lotmark/mobile/src/services/firebase/call-function';
import { createFirebaseClients } from '@lotmark/mobile/src/services/firebase/firebase-clients';
import type { FileUploader } from '@lotmark/mobile/src/services/media-store/file-uploader';
import type { MediaStore } from '@lotmark/mobile/src/services/media-store/media-store';
import { createSignedUrlMediaStore } from '@lotmark/mobile/src/services/media-store/signed-url-media-store';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulator-settings';

interface EmulatorOptions {
  /** The address at which this device reaches the machine that runs the emulators. */
  host: string;
  persistence: Persistence;
  fileUploader: FileUploader;
  /** Distinguishes several simulated devices in one process. */
  appName?: string;
}

/** The production Firebase and media clients, connected to the emulators and the in-memory bucket. */
export function createEmulatorServices({
  host,
  persistence,
  fileUploader,
  appName,
}: EmulatorOptions): Pick<AppServices, 'firebase' | 'callFunction' | 'mediaStore'> {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const firebase = createFirebaseClients(app, persistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, PORTS.functions);

  const callFunction = createCallFunction(firebase);
  return { firebase, callFunction, mediaStore: createMediaStoreForHost(host, callFunction, fileUploader) };
}

/** The functions sign URLs for their own loopback address, which on a phone would be the phone. */
function createMediaStoreForHost(
  host: string,
  callFunction: CallFunction,
  fileUploader: FileUploader,
): MediaStore {
  const replaceHost = (url: string): string => url.replace(LOOPBACK_HOST, host);
  const mediaStore = createSignedUrlMediaStore(callFunction, {
    getByteLength: (uri) => fileUploader.getByteLength(uri),
    putFile: (uri, request) => fileUploader.putFile(uri, { ...request, url: replaceHost(request.url) }),
  });

  return {
    upload: (key, uri, options) => mediaStore.upload(key, uri, options).then(replaceHost),
    getUrl: (key) => mediaStore.getUrl(key).then(replaceHost),
    remove: mediaStore.remove,
  };
}
