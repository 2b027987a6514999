import {compileContent} from '../../tools/content/compileContent';
import {
  compareAnswers,
  formatReviewSheet,
  listReviewLessons,
} from '../../tools/content/review/reviewLessons';
import {
  createChoice,
  createDragMatch,
  createLesson,
  createOrder,
  writeFile,
  writeLesson,
} from './lessonBuilders';

const createReview = exercise =>
  listReviewLessons(compileContent(writeLesson(createLesson(exercise))).units);

/** Answers the first exercise with the letters printed before `labels`, and the others rightly. */
function answerFirstExercise(exercise, labels, note = '') {
  const lessons = createReview(exercise);
  const [first, ...others] = lessons[0].questions;
  const options = [...first.text.matchAll(/([a-e])\) (\S+)/g)];
  const letters = labels.map(
    label =>
      options.splice(
        options.findIndex(option => option[2] === label),
        1,
      )[0][1],
  );
  const rows = [
    `${first.shortId} ${letters.join('')} ${note}`,
    ...['2', '3', 'T', others[3].key].map(
      (answer, index) => `${others[index].shortId} ${answer}`,
    ),
  ];
  return compareAnswers(lessons, writeFile(rows.join('\n'), 'answers.txt')).map(
    problem => problem.message,
  );
}

describe('the review sheet', () => {
  test('omits hints and explanations', () => {
    const lessons = createReview(
      createChoice({
        hint: 'Crește în pom.',
        explanation: 'Mărul crește în pom.',
      }),
    );
    expect(formatReviewSheet(lessons)).not.toContain('în pom');
  });

  test('is the same on every run', () => {
    const exercise = createOrder([1, 2, 3, 4, 5]);
    expect(formatReviewSheet(createReview(exercise))).toBe(
      formatReviewSheet(createReview(exercise)),
    );
  });

  test('does not print an order already solved', () => {
    expect(
      formatReviewSheet(createReview(createOrder([1, 2, 3]))),
    ).not.toContain('a) 1 b) 2 c) 3');
  });

  test('prints the spoken text of a picture whose clip another line shares', () => {
    const lessons = createReview(
      createChoice({
        answer: {image: 'delivery_truck', say: 'camion'},
        explanation: '<say:___mion|camion>',
      }),
    );
    expect(formatReviewSheet(lessons)).toContain('[delivery_truck] (camion)');
  });

  test('prints memory pairs', () => {
    const memory = {
      type: 'memory',
      prompt: 'Caută.',
      pairs: [
        [1, 'unu'],
        [2, 'doi'],
        [3, 'trei'],
      ],
    };
    expect(formatReviewSheet(createReview(memory))).toContain(
      '1 ↔ unu | 2 ↔ doi | 3 ↔ trei',
    );
  });
});

describe('comparing answers', () => {
  test.each([
    ['choice', createChoice(), ['măr']],
    ['order', createOrder([1, 2, 3]), ['1', '2', '3']],
    [
      'order with identical tiles',
      createOrder(['MA', 'RE', 'MA']),
      ['MA', 'RE', 'MA'],
    ],
    [
      'dragMatch',
      createDragMatch([
        [1, 'unu'],
        [2, 'doi'],
        [3, 'trei'],
      ]),
      ['unu', 'doi', 'trei'],
    ],
  ])('a right answer to a %s agrees', (_name, exercise, labels) => {
    expect(answerFirstExercise(exercise, labels)).toEqual([]);
  });

  test('a wrong answer is a disagreement', () => {
    expect(answerFirstExercise(createChoice(), ['morcov'])).toEqual([
      expect.stringMatching(/reader [ab], key [ab]/),
    ]);
  });

  test('a missing answer is listed', () => {
    expect(answerFirstExercise(createChoice(), [])).toEqual([
      expect.stringContaining('unanswered'),
    ]);
  });

  test('a note is listed beside a right answer', () => {
    expect(answerFirstExercise(createChoice(), ['măr'], '# too easy')).toEqual([
      expect.stringContaining('note: too easy'),
    ]);
  });

  test('an unknown id is listed', () => {
    expect(
      compareAnswers([], writeFile('abc.1 a', 'answers.txt')),
    ).toMatchObject([{line: 1, message: 'unknown exercise id abc.1'}]);
  });
});
