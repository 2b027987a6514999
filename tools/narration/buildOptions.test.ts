import {parseBuildOptions} from './buildOptions';

test('builds every grade by default', () => {
  expect(parseBuildOptions([]).grades).toEqual([0, 1, 2, 3, 4]);
});

test('reads a list of grades', () => {
  expect(parseBuildOptions(['--grades', '0,2']).grades).toEqual([0, 2]);
});

test.each([
  [['--grades', '0,5'], '"5" is not a grade'],
  [['--jobs', '0'], '--jobs must be a positive integer'],
  [['--lessons-directory', 'other'], 'needs --output-directory'],
])('rejects %j', (commandArguments, message) => {
  expect(() => parseBuildOptions(commandArguments)).toThrow(message);
});
