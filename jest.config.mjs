import { nodeProjects } from './tests/support/jest/node-projects.mjs';
import { reactNativeProjects } from './tests/support/jest/react-native-projects.mjs';

export default {
  projects: [...nodeProjects, ...reactNativeProjects],
  testTimeout: 60_000,
  // On a busy machine a worker needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5_000,
};
