import {
  checkExercise,
  checkLesson,
  oneMessageWith,
  createChoice,
  createCountTap,
  createDragMatch,
  createFillBlank,
  createLesson,
  createLessonWithIntro,
  createMemory,
  createOrder,
  createStatement,
} from './lessonBuilders';

const createFraction = (numerator, denominator) => ({
  image: {kind: 'fraction', numerator, denominator},
});

describe('structure', () => {
  test('a lesson of two types is reported', () => {
    const exercises = [
      createChoice(),
      ...[1, 2, 3, 4].map(count => createCountTap(count)),
    ];
    expect(checkLesson(createLesson(undefined, {exercises}))).toEqual(
      oneMessageWith('2 exercise types'),
    );
  });

  test('a third true/false exercise is reported', () => {
    const statements = ['1 < 2', '1 < 3', '1 < 4'].map(text =>
      createStatement(text, true),
    );
    const exercises = [createChoice(), createCountTap(1), ...statements];
    expect(checkLesson(createLesson(undefined, {exercises}))).toEqual(
      oneMessageWith('3 trueFalse'),
    );
  });

  test('a false statement without an explanation is reported', () => {
    expect(
      checkExercise({
        ...createStatement('2 < 1', false),
        explanation: undefined,
      }),
    ).toEqual(oneMessageWith('needs an explanation'));
  });
});

describe('items', () => {
  test.each([
    [
      'a duplicate option',
      createChoice({distractors: ['măr']}),
      'duplicate option',
    ],
    [
      'an equal expression',
      createChoice({answer: '3 + 4', distractors: ['4 + 3']}),
      'value of the answer',
    ],
    [
      'an equal measure',
      createChoice({answer: '1 m', distractors: ['100 cm']}),
      'value of the answer',
    ],
    [
      'an equal fraction figure',
      createChoice({
        answer: createFraction(1, 2),
        distractors: [createFraction(2, 4)],
      }),
      'value of the answer',
    ],
    [
      'a repeated fixed item',
      createDragMatch([
        ['cal', 'mânz'],
        ['cal', 'iapă'],
      ]),
      'ambiguous pair',
    ],
    [
      'a card in two pairs',
      createMemory([
        ['a', 'A'],
        ['b', 'B'],
        ['c', 'A'],
      ]),
      'ambiguous pair',
    ],
    [
      'an order of identical tiles',
      createOrder(['LA', 'LA', 'LA']),
      'all the same',
    ],
  ])('%s is reported', (_name, exercise, expectedMessage) => {
    expect(checkExercise(exercise)).toEqual(oneMessageWith(expectedMessage));
  });

  test.each([
    [
      'one number with different units',
      createChoice({answer: '2 m', distractors: ['2 l']}),
    ],
    [
      'options that differ in case',
      createChoice({answer: 'Ana', distractors: ['ana']}),
    ],
    [
      'a repeated dragged item',
      createDragMatch([
        [2, 'par'],
        [4, 'par'],
        [3, 'impar'],
      ]),
    ],
    ['a repeated order tile', createOrder(['MA', 'MA', 'RE'])],
  ])('%s is accepted', (_name, exercise) => {
    expect(checkExercise(exercise)).toEqual([]);
  });
});

describe('hints', () => {
  test.each([
    [
      'names the answer',
      createChoice({hint: 'Este un Măr.'}),
      'contains the answer',
    ],
    [
      'names the count',
      createCountTap(7, {hint: 'Sunt 7.'}),
      'contains the answer',
    ],
    ['gives no clue', createChoice({hint: 'Mai încearcă!'}), 'no method'],
  ])('a hint that %s is reported', (_name, exercise, expectedMessage) => {
    expect(checkExercise(exercise)).toEqual(oneMessageWith(expectedMessage));
  });

  test.each([
    [
      'has the answer inside a longer word',
      createChoice({hint: 'Numără literele.'}),
    ],
    [
      'has the answer inside a longer number',
      createChoice({answer: 2, distractors: [3], hint: 'Pornește de la 12.'}),
    ],
    [
      'repeats the question',
      createChoice({prompt: 'Alege un măr.', hint: 'Un măr e rotund.'}),
    ],
    [
      'names a distractor too',
      createChoice({hint: 'Ce crește în pom: un măr sau un morcov?'}),
    ],
    [
      'uses the answer as a function word',
      createFillBlank('Ceai ___ lapte?', 'sau', ['s-au'], {
        hint: 'Leagă sau desparte?',
      }),
    ],
  ])('a hint that %s is accepted', (_name, exercise) => {
    expect(checkExercise(exercise)).toEqual([]);
  });
});

describe('figures', () => {
  test.each([
    [{kind: 'fraction', numerator: 1, denominator: 100}, 'at most 12 parts'],
    [{kind: 'fraction', numerator: 9, denominator: 2}, 'more than 3 wholes'],
    [{kind: 'grid', rows: ['rr', 'r']}, 'differ in length'],
    [
      {kind: 'numberLine', from: 0, to: 10, step: 2, hidden: [3]},
      'not on a tick',
    ],
    [{kind: 'money'}, 'no note or coin'],
    [{kind: 'text', text: '<en:cat>'}, 'no speech mark'],
  ])('%j is reported', (figure, expectedMessage) => {
    expect(checkLesson(createLessonWithIntro('Privește.', figure))).toEqual(
      oneMessageWith(expectedMessage),
    );
  });
});
