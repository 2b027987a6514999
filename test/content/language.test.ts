import {
  checkExercise,
  checkLesson,
  oneMessageWith,
  createChoice,
  createFillBlank,
  createLessonWithIntro,
  createOrder,
} from './lessonBuilders';

describe('notation', () => {
  test.each([
    ['Ana \u015Fi Dan.', 'cedilla'],
    ['Scriem 12 ÷ 3.', 'write division'],
    ['Scriem "da".', 'quotation marks'],
    ['Am 20 mere.', 'missing „de”'],
    ['Am 1 000 lei.', 'missing „de”'],
    ['Am 112 de lei.', 'superfluous „de”'],
  ])('%s is reported', (text, expectedMessage) => {
    expect(checkLesson(createLessonWithIntro(text))).toEqual(
      oneMessageWith(expectedMessage),
    );
  });

  test.each(['Am 120 de lei.', 'Am 101 lei.', 'Am 0 lei.', '20 este par.'])(
    '%s is accepted',
    text => {
      expect(checkLesson(createLessonWithIntro(text))).toEqual([]);
    },
  );

  test('an answer that needs „de” in its sentence is reported', () => {
    expect(checkExercise(createFillBlank('Am ___ mere.', 25, [15]))).toEqual(
      oneMessageWith('missing „de”'),
    );
  });
});

describe('spelling', () => {
  const dictionaries = {
    unknownWords: ['înpărat', 'apple', 'uleț', 'stru', 'ărat'],
    unknownEnglishWords: ['aple'],
  };

  test.each([
    [
      'a misspelled prompt',
      createChoice({prompt: 'Un înpărat.'}),
      'Romanian word "înpărat"',
    ],
    [
      'a misspelled spoken distractor',
      createChoice({distractors: ['înpărat']}),
      'Romanian word "înpărat"',
    ],
    [
      'a misspelled silent answer',
      createChoice({answer: 'înpărat', silent: true}),
      'Romanian word "înpărat"',
    ],
    [
      'English without its mark',
      createChoice({prompt: 'Spune apple.'}),
      'Romanian word "apple"',
    ],
    [
      'misspelled English',
      createChoice({prompt: 'Spune <en:aple>.'}),
      'English word "aple"',
    ],
  ])('%s is reported', (_name, exercise, expectedMessage) => {
    expect(checkExercise(exercise, dictionaries)).toEqual(
      oneMessageWith(expectedMessage),
    );
  });

  test.each([
    ['marked English', createChoice({prompt: 'Spune <en:apple>.'})],
    [
      'a silent distractor',
      createChoice({distractors: ['înpărat'], silent: true}),
    ],
    [
      'the shown text of a say mark',
      createChoice({prompt: 'Un <say:înpărat|împărat>.'}),
    ],
    ['a suffix', createChoice({prompt: 'Adaugă -uleț.'})],
    ['a syllable tile', createOrder(['stru', 'gu', 're'])],
    ['the letters around a blank', createFillBlank('î___ărat', 'mp', ['np'])],
  ])('%s is accepted', (_name, exercise) => {
    expect(checkExercise(exercise, dictionaries)).toEqual([]);
  });
});
