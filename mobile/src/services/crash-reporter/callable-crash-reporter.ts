import type { CallFunction } from '@lotmark/domain';

import { buildCrashReport } from './build-crash-report';
import type { CrashReporter } from './crash-reporter';

export const MAX_REPORTS_PER_LAUNCH = 20;

export interface CallableCrashReporter extends CrashReporter {
  /** Resolves once the report has been sent or dropped. */
  reportError: (error: unknown, source: string) => Promise<void>;
}

/** Sends each distinct error once to the `reportCrash` function, which writes it to the server's log. */
export function createCallableCrashReporter(callFunction: CallFunction): CallableCrashReporter {
  const reportedErrorKeys = new Set<string>();

  async function sendReport(error: unknown, source: string): Promise<void> {
    const report = buildCrashReport(error, source);
    const errorKey = `${report.source}: ${report.message}`;
    if (reportedErrorKeys.has(errorKey) || reportedErrorKeys.size >= MAX_REPORTS_PER_LAUNCH) return;

    reportedErrorKeys.add(errorKey);
    await callFunction('reportCrash', report);
  }

  return {
    // A report that fails, offline or signed out, is dropped: there is nowhere to report that failure.
    reportError: (error, source) => sendReport(error, source).catch(() => undefined),
  };
}
