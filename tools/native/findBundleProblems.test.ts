import {findBundleProblems, type BundleReport} from './findBundleProblems';

const REPORT_AT_LIMITS: BundleReport = {
  modulePaths: [
    'src/device/createStorage.ts',
    'node_modules/library/dev/index.js',
  ],
  bytecodeBytes: 4_000_000,
  assetBytes: 170_000_000,
  assetFileCount: 65_535,
  unlinkedLibraryNames: [],
};

it('accepts a bundle that is exactly at the limits', () => {
  expect(findBundleProblems(REPORT_AT_LIMITS)).toEqual([]);
});

it.each([
  [{modulePaths: ['dev/main.tsx']}, 'dev/main.tsx'],
  [{modulePaths: ['node_modules/react-dom/index.js']}, 'react-dom'],
  [
    {modulePaths: ['node_modules/react-native-web/dist/index.js']},
    'react-native-web',
  ],
  [{bytecodeBytes: 4_100_000}, 'bytecode is 4.10 MB'],
  [{assetBytes: 171_000_000}, 'assets are 171.00 MB'],
  [{assetFileCount: 65_536}, '65536 files'],
  [{unlinkedLibraryNames: ['react-native-tts']}, 'omits react-native-tts'],
])('reports %j', (changes, expectedText) => {
  expect(findBundleProblems({...REPORT_AT_LIMITS, ...changes})).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
