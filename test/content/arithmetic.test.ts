import {
  checkExercise,
  checkLesson,
  createChoice,
  createDragMatch,
  createFillBlank,
  createLessonWithIntro,
  createOrder,
  createStatement,
} from './lessonBuilders';

const ASCENDING = {prompt: 'Ordonează crescător.'};
const DESCENDING = {prompt: 'Așază de la cel mai mare la cel mai mic.'};

const createQuestion = (prompt, answer, distractors) =>
  createChoice({prompt, answer, distractors});

describe('a stated calculation', () => {
  test.each([
    'Calculăm: 3 + 4 = 8.',
    'Știm că 2 + 3 × 4 = 20.',
    '[2 + (8 − 2) : 3] × 2 = 9',
    'Deci 12 + 30 = 43 de lei.',
    '3 + 4 = 7 + 2 = 9',
    '10 000 < 9 999',
    '1/4 + 1/4 = 2/8',
    '1/4 din 20 = 4',
    '50% = 1/4',
    '1 m = 10 cm',
    '3 × 5 = 16 cm',
    'Adunăm (3 + 4 = 8).',
    '17 : 5 = 3 rest 1',
    '17 : 5 = 2, rest 7',
    '17 : 5 = 3',
  ])('"%s" is reported', text => {
    expect(checkLesson(createLessonWithIntro(text))).toEqual([
      expect.stringContaining('wrong arithmetic'),
    ]);
  });

  test.each([
    'Adunăm 2: 3 + 2 = 5.',
    '2 + 3 × 4 = 2 + 12 = 14',
    '1/10 + 2/10 = 3/10',
    '25% din 200 = 50',
    '1 km = 1 000 m',
    '2 m = 2 × 100 = 200 cm',
    '1 m 20 cm = 120 cm',
    '1 oră = 60 de minute',
    '34 = 3 zeci și 4 unități',
    '30 + 20 = 5 zeci',
    'Completăm 4 ___ 2 = 6.',
    'Completăm 4 ? 2 = 6.',
    'Dublul lui 4 = 8.',
    'Jumătate din 6 + 2 = 4.',
    'Ora 15 = 3 după-amiaza.',
    'a + 3 = 7, deci a = 7 − 3 = 4',
    '17 : 5 = 3 (rest 2)',
    '17 : 5 = 3 și rămân 2',
    'Ana a greșit: 3 + 4 = 8.',
    'Suma numerelor 3 și 4 este mai mare decât 5.',
  ])('"%s" is accepted', text => {
    expect(checkLesson(createLessonWithIntro(text))).toEqual([]);
  });
});

describe('the key of an exercise', () => {
  test.each([
    [
      'a false equation marked true',
      createStatement('3 + 4 = 8', true),
      'wrong arithmetic',
    ],
    [
      'a true equation marked false',
      createStatement('3 + 4 = 7.', false),
      'answer is false',
    ],
    [
      'a false comparison in words',
      createStatement('5 este mai mare decât 7.', true),
      'wrong arithmetic',
    ],
    [
      'a wrong answer for a blank',
      createFillBlank('3 + ___ = 7', 5, [6]),
      'wrong arithmetic',
    ],
    [
      'a distractor that fits the blank',
      createFillBlank('5 < ___', 6, [7]),
      'also right',
    ],
    [
      'a second sign that fits the blank',
      createFillBlank('4 ___ 2 = 2', '−', [':']),
      'also right',
    ],
    [
      'a wrong product',
      createQuestion('Cât este 7 × 8?', 54, [48]),
      'wrong arithmetic',
    ],
    [
      'a wrong unknown',
      createQuestion('Ce lipsește? 3 + ? = 7', 5, [6]),
      'wrong arithmetic',
    ],
    [
      'a wrong remainder',
      createQuestion('Cât este 17 : 5?', '3 rest 1', ['3 rest 4']),
      'wrong arithmetic',
    ],
    [
      'a false equation as the answer',
      createQuestion('Alege egalitatea.', '2 + 2 = 5', ['2 + 2 = 6']),
      'wrong arithmetic',
    ],
    [
      'an unequal pair',
      createDragMatch([
        ['2 × 3', 6],
        ['2 × 4', 9],
      ]),
      'wrong arithmetic',
    ],
    [
      'two pairs of one value',
      createDragMatch([
        ['2 × 3', '3 + 3'],
        ['5 + 1', 6],
      ]),
      'ambiguous pair',
    ],
    [
      'a wrong ascending order',
      createOrder([1, 3, 2], ASCENDING),
      'wrong order',
    ],
    [
      'a wrong descending order',
      createOrder([9, 3, 4], DESCENDING),
      'wrong order',
    ],
    [
      'a tie in an order',
      createOrder(['1 + 1', 2, 3], ASCENDING),
      'wrong order',
    ],
  ])('%s is reported', (_name, exercise, expectedMessage) => {
    expect(checkExercise(exercise)).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  test.each([
    [
      'a false claim about a true equation',
      createStatement('În 12 : 3 = 4, numărul 3 este câtul.', false),
    ],
    [
      'a blank outside the equation',
      createFillBlank('3 + 4 = 7 este o ___.', 'adunare', ['scădere']),
    ],
    [
      'a condition in the prompt',
      createFillBlank('5 < ___', 6, [7], {prompt: 'Alege numărul par.'}),
    ],
    ['a right product', createQuestion('Cât este 7 × 8?', 56, [54])],
    [
      'a question about a wrong equation',
      createQuestion('Care este greșită?', '2 + 2 = 5', ['2 + 2 = 4']),
    ],
    [
      'pairs of a division and its remainder',
      createDragMatch([
        ['17 : 5', 2],
        ['9 : 2', 1],
      ]),
    ],
    ['an order of measures', createOrder(['90 cm', '1 m', '1 km'], ASCENDING)],
    [
      'an order that is not by value',
      createOrder([3, 1, 2], {prompt: 'Scrie numărul 312.'}),
    ],
  ])('%s is accepted', (_name, exercise) => {
    expect(checkExercise(exercise)).toEqual([]);
  });
});

describe('the number range', () => {
  const GRADE_ONE_MATH = {unitPath: 'grade-1/math/01-numere.yaml'};

  test('a number above the limit of the grade is reported', () => {
    expect(
      checkLesson(createLessonWithIntro('Scriem 101.'), GRADE_ONE_MATH),
    ).toEqual(['101 is above 100, the limit of grade 1']);
  });

  test('a year is accepted', () => {
    expect(
      checkLesson(createLessonWithIntro('Este anul 2020.'), GRADE_ONE_MATH),
    ).toEqual([]);
  });

  test('a distractor is accepted', () => {
    expect(
      checkExercise(
        createChoice({answer: 23, distractors: [203]}),
        GRADE_ONE_MATH,
      ),
    ).toEqual([]);
  });

  test('another subject has no limit', () => {
    expect(
      checkLesson(createLessonWithIntro('Sunăm la 112.'), {
        unitPath: 'grade-1/romanian/01-ajutor.yaml',
      }),
    ).toEqual([]);
  });
});
