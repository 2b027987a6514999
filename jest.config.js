// The streak tests cross a Romanian daylight-saving change.
process.env.TZ = 'Europe/Bucharest';

const modulePathIgnorePatterns = ['<rootDir>/(assets|build|content)/'];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns,
  // These tool libraries are published as ES modules only.
  transformIgnorePatterns: ['node_modules/(?!(n2words|p-limit|yocto-queue)/)'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,test/screens}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
      modulePathIgnorePatterns,
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@svg-maps|react-error-boundary))',
      ],
    },
    {
      ...nodeProject,
      displayName: 'tools',
      testMatch: ['<rootDir>/{tools,test/content,test/native}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
  ],
};
