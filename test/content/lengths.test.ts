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

const createText = length => 'a '.repeat(length).slice(0, length - 1) + '.';

describe('lengths', () => {
  const PICTURE = 'red_apple';

  describe.each([
    ['a title', 44, text => createLesson(undefined, {title: text})],
    ['an intro card', 190, text => createLessonWithIntro(text)],
    ['a passage', 600, text => createLesson(undefined, {passage: text})],
    ['a hint', 100, text => createLesson(createChoice({hint: text}))],
    [
      'an explanation',
      110,
      text => createLesson(createChoice({explanation: text})),
    ],
    [
      'a prompt with short options',
      160,
      text => createLesson(createChoice({prompt: text})),
    ],
    [
      'a prompt with a picture option',
      90,
      text =>
        createLesson(createChoice({prompt: text, answer: {image: PICTURE}})),
    ],
    ['a statement', 120, text => createLesson(createStatement(text, true))],
    [
      'a sentence',
      86,
      text => createLesson(createFillBlank(`___ ${text}`, 1, [2])),
    ],
    [
      'another prompt',
      75,
      text => createLesson(createCountTap(1, {prompt: text})),
    ],
    ['an option', 44, text => createLesson(createChoice({answer: text}))],
    [
      'an option under an image',
      20,
      text => createLesson(createChoice({answer: {text, image: PICTURE}})),
    ],
    [
      'a fillBlank option',
      16,
      text => createLesson(createFillBlank('Am ___.', text, [2])),
    ],
    [
      'a dragMatch item',
      24,
      text =>
        createLesson(
          createDragMatch([
            [text, 1],
            ['b', 2],
          ]),
        ),
    ],
    [
      'a dragMatch word',
      12,
      text =>
        createLesson(
          createDragMatch([
            [text.replaceAll(' ', 'a'), 1],
            ['b', 2],
          ]),
        ),
    ],
    ['an order item', 40, text => createLesson(createOrder([text, 1, 2]))],
    [
      'a memory card',
      9,
      text =>
        createLesson(
          createMemory([
            [text, 1],
            ['b', 2],
            ['c', 3],
          ]),
        ),
    ],
  ])('%s', (_name, limit, createLessonWithText) => {
    test(`fits ${limit} characters`, () => {
      expect(checkLesson(createLessonWithText(createText(limit)))).toEqual([]);
    });

    test(`is reported above ${limit} characters`, () => {
      expect(checkLesson(createLessonWithText(createText(limit + 1)))).toEqual(
        oneMessageWith('too long'),
      );
    });
  });

  test('speech marks do not count', () => {
    expect(
      checkExercise(createChoice({answer: `<en:${createText(44)}>`})),
    ).toEqual([]);
  });

  test('four picture options under an image are reported', () => {
    expect(
      checkExercise(
        createChoice({
          image: PICTURE,
          answer: {image: PICTURE},
          distractors: [1, 2, 3],
        }),
      ),
    ).toEqual(oneMessageWith('at most 3 options'));
  });
});
