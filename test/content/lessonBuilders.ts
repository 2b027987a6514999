import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {stringify} from 'yaml';
import {checkUnit} from '../../tools/content/checks/checkUnit';
import {compileContent} from '../../tools/content/compileContent';
import {assertNoProblems} from '../../tools/content/problem';
import {readUnit} from '../../tools/content/source/readUnit';

const UNIT_PATH = 'grade-4/math/01-adunarea.yaml';
const HINT = 'Socotește pe rând.';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'cubulici-content-'));
afterAll(() => rmSync(rootDirectory, {recursive: true}));

export function createDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'case-'));
}

export function writeFile(text, relativePath = UNIT_PATH) {
  const filePath = path.join(createDirectory(), relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, text);
  return filePath;
}

export function createChoice(fields = {}) {
  return {
    type: 'choice',
    prompt: 'Alege fructul.',
    hint: HINT,
    answer: 'măr',
    distractors: ['morcov'],
    ...fields,
  };
}

export function createStatement(prompt, answer) {
  return {type: 'trueFalse', prompt, hint: HINT, answer, explanation: HINT};
}

export function createFillBlank(sentence, answer, distractors, fields = {}) {
  return {
    type: 'fillBlank',
    sentence,
    hint: HINT,
    answer,
    distractors,
    ...fields,
  };
}

export function createDragMatch(pairs, fields = {}) {
  return {
    type: 'dragMatch',
    prompt: 'Potrivește.',
    hint: HINT,
    pairs,
    ...fields,
  };
}

export function createOrder(items, fields = {}) {
  return {
    type: 'order',
    prompt: 'Așază în ordine.',
    hint: HINT,
    items,
    ...fields,
  };
}

export function createCountTap(count, fields = {}) {
  return {
    type: 'countTap',
    prompt: 'Numără merele.',
    hint: HINT,
    image: 'red_apple',
    count,
    ...fields,
  };
}

/** Returns a valid lesson whose first exercise is `exercise`. */
export function createLesson(exercise = createChoice(), fields = {}) {
  return {
    id: 'g4-test',
    title: 'Numărăm',
    image: 'abacus',
    intro: [{text: 'Azi numărăm.', image: 'abacus'}],
    exercises: [
      exercise,
      createCountTap(2),
      createCountTap(3),
      createStatement('1 + 1 = 2', true),
      createFillBlank('1 + ___ = 3', 2, [1]),
    ],
    ...fields,
  };
}

export function createLessonWithIntro(text, image = 'abacus') {
  return createLesson(undefined, {intro: [{text, image}]});
}

export function formatUnit(...lessons) {
  return stringify(
    {title: 'Adunarea', lessons},
    {aliasDuplicateObjects: false},
  );
}

export function writeLesson(lesson, relativePath = UNIT_PATH) {
  return writeFile(formatUnit(lesson), relativePath);
}

export function compileExercise(exercise) {
  return compileContent(writeLesson(createLesson(exercise))).units[0]
    .exercises[0];
}

export function readValidUnit(filePath) {
  const problems = [];
  const unit = readUnit(filePath, problems);
  assertNoProblems(problems);
  return unit;
}

/** Returns the messages of the checks, with dictionaries that lack only `unknownWords`. */
export function checkLesson(
  lesson,
  {unitPath = UNIT_PATH, unknownWords = [], unknownEnglishWords = []} = {},
) {
  return checkUnit(readValidUnit(writeLesson(lesson, unitPath)), {
    isRomanianWord: word => !unknownWords.includes(word),
    isEnglishWord: word => !unknownEnglishWords.includes(word),
  }).map(problem => problem.message);
}

export function checkExercise(exercise, options = {}) {
  return checkLesson(createLesson(exercise), options);
}

export function createMemory(pairs) {
  return {type: 'memory', prompt: 'Caută.', pairs};
}

/** Matches a list of exactly one message, which contains `text`. */
export function oneMessageWith(text) {
  return [expect.stringContaining(text)];
}
