import type { CrashReporter } from '@lotmark/mobile/src/services/crash-reporter/crash-reporter';

export const consoleCrashReporter: CrashReporter = {
  reportError: (error, source) => console.error(`Error reported by ${source}:`, error),
};
