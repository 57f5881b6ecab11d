import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';
import { z } from 'zod';

export interface Configuration {
  firebaseOptions: FirebaseOptions;
  googleClientId: string;
}

type ConfigurationResult =
  { success: true; configuration: Configuration } | { success: false; missingSettings: string[] };

const settingSchema = z.string().trim().min(1);

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: settingSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: settingSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: settingSchema,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: settingSchema,
});

export function readConfiguration(): ConfigurationResult {
  // Expo inlines a setting at build time only where it is written out as `process.env.EXPO_PUBLIC_<NAME>`.
  const { data: settings, error } = settingsSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  if (error) return { success: false, missingSettings: error.issues.map((issue) => issue.path.join('.')) };

  return {
    success: true,
    configuration: {
      firebaseOptions: {
        apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
        projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      },
      googleClientId:
        Platform.OS === 'ios'
          ? settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
          : settings.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    },
  };
}
