const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': 'babel-jest' },
};

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    // These suites are slow and have no platform-specific path, so one preset runs them.
    testPathIgnorePatterns: platform === 'ios' ? ['(readFaults|writeFaults|privacy)\\.test'] : [],
    testEnvironment: './test/phoneEnvironment.js',
    setupFiles: ['./test/nativeModuleMocks.js'],
    setupFilesAfterEnv: ['./test/screenTestSetup.ts'],
    transform: {
      // Source files pass through React Compiler, as they do in the app.
      '^(?!.*(node_modules|__tests__)).*/src/.*\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|gifted-charts-core))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...nodeProject, displayName: 'logic', testMatch: ['**/__tests__/**/*.test.ts', '!**/*.database.test.ts'] },
    { ...nodeProject, displayName: 'database', testMatch: ['**/__tests__/**/*.database.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
