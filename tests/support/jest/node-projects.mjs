const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

export const nodeProjects = [
  { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/{domain,functions}/src/**/*.test.ts'] },
  {
    ...nodeProject,
    displayName: 'server',
    globalSetup: '<rootDir>/tests/support/emulator/global-setup.ts',
    testMatch: ['<rootDir>/tests/{server,rules}/**/*.test.ts'],
  },
  { ...nodeProject, displayName: 's3', testMatch: ['<rootDir>/tests/s3/**/*.test.ts'] },
];
