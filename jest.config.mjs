import { nodeProjects } from './tests/support/jest/node-projects.mjs';

export default { projects: [...nodeProjects], testTimeout: 60_000 };
