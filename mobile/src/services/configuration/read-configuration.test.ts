import { Platform } from 'react-native';

import { readConfiguration } from './read-configuration';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'lotmark',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  });
});

describe('readConfiguration', () => {
  it('reads the Firebase options', () => {
    expect(readConfiguration().configuration.firebaseOptions).toEqual({
      apiKey: 'api-key',
      projectId: 'lotmark',
    });
  });

  it.each(['ios', 'android'])('chooses the Google client of %s', (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(readConfiguration().configuration.googleClientId).toBe(`${platform}-client`);
  });

  it('names each setting that is absent or blank', () => {
    Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_FIREBASE_API_KEY');
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = ' ';

    expect(readConfiguration()).toEqual({
      success: false,
      missingSettings: ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'],
    });
  });
});
