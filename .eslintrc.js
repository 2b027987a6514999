/** The other directories of src/ that each directory may import. */
const ALLOWED_IMPORTS = {
  screens: [
    'exercises',
    'assistant',
    'components',
    'theme',
    'store',
    'services',
    'domain',
  ],
  exercises: ['components', 'theme', 'services', 'domain'],
  assistant: ['components', 'theme', 'store', 'services', 'domain'],
  components: ['theme', 'services', 'domain'],
  theme: ['domain'],
  store: ['services', 'domain'],
  services: ['domain'],
  device: ['services', 'domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: Object.keys(ALLOWED_IMPORTS)
    .filter(other => other !== layer && !allowed.includes(other))
    .map(other => `./src/${other}`),
}));

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  'react-native-sound',
  'react-native-tts',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/build/', '/assets/', '/android/', '/ios/'],
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.{ts,tsx}'],
      settings: {'import/ignore': ['node_modules']},
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: './src', from: ['./dev', './tools', './test']},
            ],
          },
        ],
        'no-restricted-imports': ['error', {paths: DEVICE_LIBRARIES}],
      },
    },
    {
      files: ['src/device/**/*.ts'],
      excludedFiles: ['*.test.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: '@react-native-async-storage/async-storage',
            importNames: ['default'],
            message:
              'Use createAsyncStorage: the default export does not write batches atomically on iOS.',
          },
        ],
      },
    },
    {
      files: ['src/domain/**/*.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-native*', '@react-*']},
        ],
      },
    },
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['tools/**'], env: {node: true}},
    {files: ['dev/**', 'test/browser/**'], env: {browser: true}},
  ],
};
