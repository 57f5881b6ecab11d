import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';

import spawn from 'cross-spawn';

import { checkPortIsFree, checkProgramRuns } from './check-prerequisites';
import loopbackConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulator-settings';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'] as const;

/** Each of these tools otherwise waits for a server on the internet that development does not need. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
  npm_config_offline: 'true',
};

/**
 * Builds the dev functions and runs `firebase emulators:exec` from the repository root. The last of `execArgs`
 * is the shell command to run. Resolves with its exit code once the emulators have stopped.
 */
export async function runWithEmulators(execArgs: string[], host = LOOPBACK_HOST): Promise<number> {
  checkProgramRuns(
    'java',
    ['-version'],
    'Java is not installed. The Firestore emulator needs it: see README.md.',
  );
  checkProgramRuns('firebase', ['--version'], 'The Firebase CLI is not installed: see README.md.');
  for (const name of EMULATOR_NAMES) await checkPortIsFree(host, PORTS[name], `${name} emulator`);

  const buildExitCode = await runProgram('npm', ['run', '--silent', 'build:functions', '--workspace', 'dev']);
  if (buildExitCode !== 0) return buildExitCode;

  const configPath = host === LOOPBACK_HOST ? 'firebase.dev.json' : await writeConfigForHost(host);
  // Ctrl-C reaches the CLI through the process group. A forwarded copy would count as a second Ctrl-C, on
  // which the CLI exits and leaves Firestore running, so this process only waits.
  process.on('SIGINT', () => undefined);
  return runProgram('firebase', [
    'emulators:exec',
    `--config=${configPath}`,
    `--project=${PROJECT_ID}`,
    // The functions log a line for every call. To see their log, pass --log-verbosity=QUIET in `execArgs`.
    '--log-verbosity=SILENT',
    ...execArgs,
  ]);
}

/** The CLI has no host option: it reads each emulator's address from its configuration file. */
async function writeConfigForHost(host: string): Promise<string> {
  const config = structuredClone(loopbackConfig);
  for (const name of EMULATOR_NAMES) config.emulators[name].host = host;

  const configPath = 'firebase.lan.json';
  await writeFile(configPath, JSON.stringify(config));
  return configPath;
}

async function runProgram(command: string, args: string[]): Promise<number> {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...OFFLINE_ENVIRONMENT } });
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
