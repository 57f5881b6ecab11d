import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the one value that app.json cannot hold, because the file belongs to the operator's Firebase project. */
export default function addGoogleServicesFile({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE } };
}
