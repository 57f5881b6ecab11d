import { Linking } from 'react-native';

import { nativeSystemSettings } from './native-system-settings';

it("opens the app's page in the system Settings", async () => {
  await nativeSystemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
