import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';
import {MAXIMUM_SPOKEN_STREAK} from '../../src/domain/content/assistant';
import {GRADES} from '../../src/domain/grade';
import {normalizeSpeech} from '../../tools/narration/normalizeSpeech';

function readSource(fileName) {
  return parse(
    readFileSync(
      path.join(__dirname, '../../content/assistants', fileName),
      'utf8',
    ),
  );
}

function listPhrases(grade) {
  return Object.values(readSource(`grade-${grade}.yaml`).phrases).flat();
}

test.each(GRADES)(
  'the assistant of grade %i has at least 80 distinct lines',
  grade => {
    expect(new Set(listPhrases(grade)).size).toBeGreaterThanOrEqual(80);
  },
);

test('no line occurs twice among the assistants', () => {
  const spokenLines = GRADES.flatMap(listPhrases).map(line =>
    normalizeSpeech(line).toLowerCase(),
  );

  expect(
    spokenLines.filter((line, index) => spokenLines.indexOf(line) !== index),
  ).toEqual([]);
});

test('every streak up to the maximum has a line', () => {
  expect(readSource('common.yaml').streakLines).toHaveLength(
    MAXIMUM_SPOKEN_STREAK,
  );
});

test.each([
  [2, 'două zile'],
  [12, 'douăsprezece zile'],
  [21, 'douăzeci și una de zile'],
  [100, 'o sută de zile'],
])('a streak of %i days is spoken as "%s"', (dayCount, expected) => {
  expect(
    normalizeSpeech(readSource('common.yaml').streakLines[dayCount - 1]),
  ).toContain(expected);
});
