import { nodeProjects } from './tests/support/jest/node-projects.mjs';
import { reactNativeProjects } from './tests/support/jest/react-native-projects.mjs';

export default { projects: [...nodeProjects, ...reactNativeProjects], testTimeout: 60_000 };
