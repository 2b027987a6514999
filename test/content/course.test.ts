import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {findMissingClips} from '../../tools/content/checks/checkClips';
import {
  findRemovedIds,
  findRepeatedExercises,
  recordLessonIds,
  scanLessonIds,
} from '../../tools/content/checks/checkCourse';
import {
  compileContent,
  listContentLines,
} from '../../tools/content/compileContent';
import {computeStatistics} from '../../tools/content/statistics';
import {
  createChoice,
  createLesson,
  createLessonWithIntro,
  readValidUnit,
  writeFile,
  writeLesson,
} from './lessonBuilders';

const readLessons = (...lessons) =>
  lessons.map(lesson => readValidUnit(writeLesson(lesson)));

describe('repeated exercises', () => {
  test('an exercise is repeated whatever its hint and option order', () => {
    const first = createChoice({distractors: ['morcov', 'cartof']});
    const second = createChoice({
      distractors: ['cartof', 'morcov'],
      hint: 'Crește în pom.',
    });
    const lesson = createLesson(first);
    lesson.exercises.push(second);
    expect(findRepeatedExercises(readLessons(lesson))).toHaveLength(1);
  });

  test('a repeat in another file is reported', () => {
    expect(
      findRepeatedExercises(readLessons(createLesson(), createLesson())),
    ).toHaveLength(5);
  });

  test('the same question about another passage is not a repeat', () => {
    const units = readLessons(
      createLesson(),
      createLesson(undefined, {passage: 'Ana are mere.'}),
    );
    expect(findRepeatedExercises(units)).toEqual([]);
  });
});

describe('lesson ids', () => {
  test('an id is found in an invalid file', () => {
    expect(
      scanLessonIds([writeFile('lessons: [\n  - id: g4-test\n')]),
    ).toMatchObject([{lessonId: 'g4-test', line: 2}]);
  });

  test('a removed id is reported', () => {
    expect(
      findRemovedIds(writeFile('a\nb\n', 'ids.txt'), ['a', 'c']),
    ).toMatchObject([
      {line: 2, message: expect.stringContaining('b was removed')},
    ]);
  });

  test('recording adds new ids and keeps the old ones', () => {
    const idListPath = writeFile('b\n', 'ids.txt');
    recordLessonIds(idListPath, ['a']);
    expect(readFileSync(idListPath, 'utf8')).toBe('a\nb\n');
  });
});

describe('clips and statistics', () => {
  const content = compileContent(writeLesson(createLesson()));
  const clipIds = new Set(
    listContentLines(content)
      .filter(line => line.text !== 'morcov')
      .map(line => line.audioId),
  );

  test('a missing clip of a required grade is reported', () => {
    expect(findMissingClips(content, [4], clipIds)).toMatchObject([
      {message: expect.stringContaining('morcov')},
    ]);
  });

  test('a missing clip of another grade is accepted', () => {
    expect(findMissingClips(content, [0], clipIds)).toEqual([]);
  });

  test('the statistics count lessons and shares', () => {
    expect(computeStatistics(content.units, new Set())).toMatchObject({
      lessons: '1',
      exercises: '5',
      mean: '5.0',
      countTap: '40%',
      illustrated: '40%',
      true: '100%',
      distinctHints: '20%',
      clips: '0%',
    });
  });
});

describe('the check command', () => {
  const runCheck = inputPath =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', 'tools/content/check.ts', inputPath],
      {encoding: 'utf8'},
    );

  test('accepts the fixture lessons', () => {
    expect(runCheck('test/fixtures/lessons')).toMatchObject({
      status: 0,
      stderr: '',
    });
  });

  test('fails on a word that lacks its diacritics', () => {
    expect(
      runCheck(writeLesson(createLessonWithIntro('Azi invatam.'))),
    ).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(
        /01-adunarea\.yaml:7: unknown Romanian word "invatam"/,
      ),
    });
  });
});
