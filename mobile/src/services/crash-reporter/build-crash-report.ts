import { MAX_CRASH_MESSAGE_LENGTH, MAX_CRASH_STACK_LENGTH, type CrashReport } from '@lotmark/domain';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';

const REDACTED = '[redacted]';

export function buildCrashReport(error: unknown, source: string): CrashReport {
  const stack = error instanceof Error ? (error.stack ?? '') : '';
  return {
    source,
    // Redacted before truncation, because a truncated token no longer matches its pattern.
    message: redactSecrets(String(error)).slice(0, MAX_CRASH_MESSAGE_LENGTH),
    stack: redactSecrets(stack).slice(0, MAX_CRASH_STACK_LENGTH),
    platform: `${Platform.OS} ${Platform.Version}`,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  };
}

function redactSecrets(text: string): string {
  return text
    .replace(/\?[\w-]+=\S*/g, `?${REDACTED}`) // Query strings, which hold a signed URL's credential.
    .replace(/Bearer \S+/gi, `Bearer ${REDACTED}`)
    .replace(/eyJ[\w.-]+/g, REDACTED) // JSON Web Tokens.
    .replace(/[\w:-]{64,}/g, REDACTED); // Refresh tokens and push tokens.
}
