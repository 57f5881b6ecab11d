import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, render, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { AppState } from 'react-native';

import { APP_HOST, createNetwork } from './network';
import { createEmulatorServices } from '../../../dev/app/emulator-services';
import { App } from '../../../mobile/src/app';
import { createFakeDevice } from '../fake-device';

/** A device whose storage, files, permissions and connection outlast the app's process. */
export function createPhone() {
  const device = createFakeDevice();
  const network = createNetwork();
  const appStateListeners = new Set();
  let firebase = null;

  AppState.addEventListener.mockImplementation((_eventType, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  async function readStorageEntries() {
    return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  }

  async function launchApp() {
    const services = createEmulatorServices({
      host: APP_HOST,
      persistence: getReactNativePersistence(AsyncStorage),
      fileUploader: device.fileUploader,
    });
    firebase = services.firebase;
    await network.attachApp(firebase.firestore);
    await render(<App services={{ ...device, ...services }} />);
  }

  /** A killed process runs no clean-up, so whatever the app stores while it unmounts is reverted. */
  async function killApp() {
    if (!firebase) return;
    const storageEntries = await readStorageEntries();
    await cleanup();
    network.detachApp();
    await terminate(firebase.firestore);
    await deleteApp(firebase.auth.app);
    firebase = null;
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(storageEntries);
  }

  async function relaunchApp() {
    await killApp();
    await launchApp();
  }

  function returnToApp() {
    for (const status of ['background', 'active']) appStateListeners.forEach((listener) => listener(status));
  }

  /** Everything that the app has stored, except drafts. */
  async function readCacheText() {
    const entries = await readStorageEntries();
    return entries.filter(([key]) => !key.startsWith('lotmark/drafts/')).join();
  }

  function waitUntilCached(text) {
    return waitFor(async () => expect(await readCacheText()).toContain(text));
  }

  return { ...device, network, launchApp, killApp, relaunchApp, returnToApp, readCacheText, waitUntilCached };
}
