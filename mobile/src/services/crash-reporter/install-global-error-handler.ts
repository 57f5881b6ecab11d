import pTimeout from 'p-timeout';

import type { CallableCrashReporter } from './callable-crash-reporter';

export const UNCAUGHT_ERROR_REPORT_TIMEOUT_MS = 2_000;

/** Reports errors that no error boundary sees, such as those of event handlers and timers. */
export function installGlobalErrorHandler(crashReporter: CallableCrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error: unknown, isFatal) => {
    // The default handler ends the process on a fatal error, so the report must be sent first.
    await pTimeout(crashReporter.reportError(error, 'globalErrorHandler'), {
      milliseconds: UNCAUGHT_ERROR_REPORT_TIMEOUT_MS,
      message: false,
    });
    defaultHandler(error, isFatal);
  });
}
