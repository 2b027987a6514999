import path from 'node:path';
import metroConfig from '../../metro.config';

function isBlocked(relativePath: string) {
  return metroConfig.resolver.blockList.some((pattern: RegExp) =>
    pattern.test(path.resolve(relativePath)),
  );
}

it.each([
  'assets/audio/ab/ab12.mp3',
  'assets/pack/catalog.json',
  'build',
  'content/clips',
])('keeps Metro out of %s', relativePath => {
  expect(isBlocked(relativePath)).toBe(true);
});

it.each(['src/domain/content/pack.ts', 'node_modules/library/build/index.js'])(
  'lets Metro read %s',
  relativePath => {
    expect(isBlocked(relativePath)).toBe(false);
  },
);
