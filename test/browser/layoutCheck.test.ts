import {spawnSync} from 'node:child_process';
import path from 'node:path';

const CHECK_TIMEOUT_MS = 180000;

function runLayoutCheck(lessonsDirectory, ...unitIdPrefixes) {
  return spawnSync(
    'npm',
    [
      'run',
      '-s',
      'layout:check',
      '--',
      '--lessons-directory',
      lessonsDirectory,
      ...unitIdPrefixes,
    ],
    {
      cwd: path.join(__dirname, '../..'),
      env: {...process.env, NODE_ENV: 'production'},
      encoding: 'utf8',
      timeout: CHECK_TIMEOUT_MS,
    },
  );
}

test(
  'every fixture exercise, the largest payloads included, fits 360 × 640 dp',
  () => {
    const {stdout, status} = runLayoutCheck('test/fixtures/lessons');
    expect(stdout).toMatch(
      /^Checked \d+ exercises at 360 × 640 dp\. Problems: 0\.\n$/,
    );
    expect(status).toBe(0);
  },
  CHECK_TIMEOUT_MS,
);

test('a prefix that matches no unit is an error', () => {
  const {stderr, status} = runLayoutCheck('test/fixtures/lessons', 'g9');
  expect(stderr).toContain('No valid unit has an id that starts with "g9"');
  expect(status).toBe(1);
});

describe('for exercises beyond the text limits', () => {
  let result;
  beforeAll(() => {
    result = runLayoutCheck('test/fixtures/overflowing-lessons', 'g2-math');
  }, CHECK_TIMEOUT_MS);

  test.each([
    ['scrolling', /g2-overflowing-2: the body needs \d+ dp of scrolling/],
    ['a broken word', /g2-overflowing-3: the word "supercali\w+\?" is broken/],
    ['reduced text', /g2-overflowing-4: "\S+" is reduced to \d+ dp/],
  ])('it reports %s', (_name, expectedLine) => {
    expect(result.stdout).toMatch(expectedLine);
  });

  test('it fails', () => {
    expect(result.status).toBe(1);
  });
});
