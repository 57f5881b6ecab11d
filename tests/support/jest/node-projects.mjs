const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

const emulatorProject = { ...nodeProject, globalSetup: '<rootDir>/tests/support/emulator/global-setup.ts' };

export const nodeProjects = [
  { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/{domain,functions}/src/**/*.test.ts'] },
  { ...emulatorProject, displayName: 'server', testMatch: ['<rootDir>/tests/{server,rules}/**/*.test.ts'] },
  { ...emulatorProject, displayName: 's3', testMatch: ['<rootDir>/tests/s3/**/*.test.ts'] },
];
