import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a TypeScript file in a child process. Rejects with `code` and `stderr` if its exit code is not 0. */
export function runNodeScript(scriptPath, scriptArguments = [], options = {}) {
  // Jest gives each test file a copy of `process.env`, which a child process does not inherit.
  return promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], {
    env: process.env,
    ...options,
  });
}
