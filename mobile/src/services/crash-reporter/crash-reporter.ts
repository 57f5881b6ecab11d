export interface CrashReporter {
  /** Never throws. `source` names the operation that failed, for example "loadDrafts". */
  reportError: (error: unknown, source: string) => void;
}
