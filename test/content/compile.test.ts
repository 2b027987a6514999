import {readFileSync} from 'node:fs';
import {
  compileContent,
  listContentLines,
} from '../../tools/content/compileContent';
import {
  compileExercise,
  createChoice,
  createCountTap,
  createDragMatch,
  createFillBlank,
  createLesson,
  createOrder,
  createStatement,
  formatUnit,
  writeFile,
  writeLesson,
} from './lessonBuilders';

const listAnswerTexts = exercise =>
  compileExercise(exercise).answerLines.map(line => line.text);
const getAnswer = ({payload}) => payload.options[payload.correctIndex];
const compileAnswer = (answer, fields = {}) =>
  getAnswer(compileExercise(createChoice({answer, ...fields})));

describe('items', () => {
  test('correctIndex points at the answer', () => {
    expect(
      compileAnswer('măr', {distractors: ['pară', 'prună', 'nucă']}).label,
    ).toBe('măr');
  });

  test('a YAML number is a label', () => {
    expect(compileAnswer(12).label).toBe('12');
  });

  test.each(['007', '1.50', '0x10'])(
    'the scalar %s keeps its typed text',
    typedText => {
      const text = formatUnit(
        createLesson(createChoice({silent: true})),
      ).replace('morcov', typedText);
      const [exercise] = compileContent(writeFile(text)).units[0].exercises;
      expect(exercise.payload.options.map(option => option.label)).toContain(
        typedText,
      );
    },
  );

  test('a label is shown without its speech marks', () => {
    expect(compileAnswer('<en:apple>').label).toBe('apple');
  });

  test('a silent item has no clip', () => {
    expect(compileAnswer('măr', {silent: true}).audioId).toBeUndefined();
  });

  test.each([
    [{image: 'red_apple', text: 'fruct', say: 'măr'}, 'fruct'],
    [{image: 'red_apple', say: 'măr'}, 'măr'],
    [{image: 'red_apple'}, 'măr roșu'],
    [{image: 'flag_romania'}, 'steag: România'],
  ])('%j is described as "%s"', (item, description) => {
    expect(compileAnswer(item).description).toBe(description);
  });

  test('a glyph figure gets its template', () => {
    const {figure} = compileAnswer({
      image: {kind: 'glyph', glyph: 'A', style: 'cursive'},
    });
    expect(figure.strokePaths.length).toBeGreaterThan(0);
  });

  test('a memory card pairs with itself', () => {
    const {payload} = compileExercise({
      type: 'memory',
      prompt: 'Caută.',
      cards: [1, 2, 3],
    });
    expect(
      payload.pairs.map(({left, right}) => left.label + right.label),
    ).toEqual(['11', '22', '33']);
  });

  test('fillBlank has a default prompt', () => {
    expect(
      compileExercise(createFillBlank('Am un ___.', 'măr', ['pară']))
        .promptText,
    ).toBe('Alege ce lipsește.');
  });
});

describe('answer lines', () => {
  test('a choice reuses the clip of its answer', () => {
    const exercise = compileExercise(createChoice());
    expect(exercise.answerLines).toEqual([
      {text: 'măr', audioId: getAnswer(exercise).audioId},
    ]);
  });

  test('a silent answer is still voiced', () => {
    expect(listAnswerTexts(createChoice({silent: true}))).toEqual(['măr']);
  });

  test('an order voices every item in order', () => {
    expect(listAnswerTexts(createOrder([1, 2, 3]))).toEqual(['1', '2', '3']);
  });

  test('a dragMatch voices both items of each pair', () => {
    expect(
      listAnswerTexts(
        createDragMatch([
          [1, 'unu'],
          [2, 'doi'],
        ]),
      ),
    ).toEqual(['1', 'unu', '2', 'doi']);
  });

  test('a countTap voices its count', () => {
    expect(listAnswerTexts(createCountTap(7))).toEqual(['7']);
  });

  test('a false statement voices the common line for false', () => {
    const {units, common} = compileContent(
      writeLesson(createLesson(createStatement('1 = 2', false))),
    );
    expect(units[0].exercises[0].answerLines).toEqual([
      common.content.namedLines.falseOption,
    ]);
  });
});

describe('invalid sources', () => {
  test.each([
    ['an unknown key', createChoice({hnit: 'x'}), /unknown key "hnit"/],
    ['a missing key', createChoice({hint: undefined}), /missing key "hint"/],
    [
      'an unknown picture',
      createChoice({image: 'apple'}),
      /unknown picture "apple"; near names: .*red_apple/,
    ],
    [
      'an unknown picture in a figure',
      createChoice({image: {kind: 'group', image: 'qqq', count: 2}}),
      /unknown picture "qqq"/,
    ],
    [
      'an unknown county',
      createChoice({image: {kind: 'countyMap', counties: ['Bucharest']}}),
      /Bucharest/,
    ],
    [
      'an unknown glyph',
      {type: 'trace', prompt: 'Scrie.', hint: 'Încet.', glyph: 'AB'},
      /unknown glyph "AB"/,
    ],
    ['no blank', createFillBlank('Am un măr.', 1, [2]), /exactly one blank/],
    ['two blanks', createFillBlank('___ și ___', 1, [2]), /exactly one blank/],
    [
      'fewer objects than the count',
      createCountTap(5, {shown: 4}),
      /shown is less than count/,
    ],
    [
      'a memory without cards',
      {type: 'memory', prompt: 'Caută.'},
      /either pairs or cards/,
    ],
    [
      'an unknown speech mark',
      createChoice({prompt: 'Spune <fr:oui>.'}),
      /Unknown mark/,
    ],
    [
      'a line without a spoken word',
      createChoice({answer: '<say:?|>'}),
      /spoken|spoke/,
    ],
  ])('%s is rejected', (_name, exercise, expectedMessage) => {
    expect(() => compileExercise(exercise)).toThrow(expectedMessage);
  });

  test('a problem names its file and line', () => {
    const filePath = writeLesson(createLesson(createChoice({image: 'qqq'})));
    const line =
      readFileSync(filePath, 'utf8')
        .split('\n')
        .findIndex(text => text.includes('qqq')) + 1;
    expect(() => compileContent(filePath)).toThrow(
      `01-adunarea.yaml:${line}: unknown picture`,
    );
  });

  test('every problem is reported in one run', () => {
    expect(() =>
      compileExercise(createChoice({image: 'qqq', answer: {image: 'yyy'}})),
    ).toThrow(/yyy.*\n.*qqq/);
  });

  test('a YAML syntax error names its line', () => {
    expect(() =>
      compileContent(writeFile('title: A\nlessons: a: b\n')),
    ).toThrow(':2: invalid YAML');
  });

  test('a duplicate lesson id is rejected', () => {
    expect(() =>
      compileContent(writeFile(formatUnit(createLesson(), createLesson()))),
    ).toThrow('duplicate lesson id g4-test');
  });

  test.each([
    ['grade-4/math/adunarea.yaml', /expected the path/],
    ['grade-1/history/01-dacii.yaml', /history is not taught in grade 1/],
  ])('the path %s is rejected', (unitPath, expectedMessage) => {
    expect(() => compileContent(writeLesson(createLesson(), unitPath))).toThrow(
      expectedMessage,
    );
  });
});

describe('listContentLines', () => {
  const content = compileContent('test/fixtures/lessons');
  const lines = listContentLines(content);
  const findLine = text => lines.find(line => line.text === text);

  test('a line has the lowest grade that uses it', () => {
    expect(findLine('Calculează, apoi compară.').grade).toBe(1);
  });

  test('a common line has no grade, even when a lesson uses it', () => {
    expect(findLine('3').grade).toBeNull();
  });

  test('praise is bright and names its assistant', () => {
    const {phrases, displayName} = content.assistants[0].content;
    expect(
      lines.find(line => line.audioId === phrases.praise[0].audioId),
    ).toMatchObject({tone: 'bright', assistantName: displayName});
  });
});
