import {
  getFixtureAssistant,
  getFixtureCommonLines,
  getFixtureLesson,
} from '../../test/support/fixturePack';
import {matchPhrase} from '../../test/support/speech';
import {EMPTY_ASSISTANT_HISTORY} from '../domain/assistantHistory';
import {planSpeech} from './planSpeech';

const commonLines = getFixtureCommonLines();
const [choice] = getFixtureLesson('g0-all-types').exercises;

function createPlan(event, {grade = 3, history = {}, hour = 10} = {}) {
  return planSpeech(event, {
    assistant: getFixtureAssistant(grade),
    commonLines,
    history: {...EMPTY_ASSISTANT_HISTORY, ...history},
    currentTime: new Date(2027, 0, 11, hour),
    randomNumber: 0.5,
  });
}

function planAudioIds(event, options) {
  return createPlan(event, options).steps.map(step => step.line.audioId);
}

describe('the greeting', () => {
  const homeShown = {
    type: 'homeShown',
    isVisitStart: true,
    isAllCompleted: false,
  };
  const history = {introducedGrades: [3], lastVisitDate: '2027-01-09'};

  test("is an introduction for each grade's assistant that the child has not met", () => {
    expect(planAudioIds(homeShown, {grade: 4, history})).toEqual([
      matchPhrase(4, 'introduction'),
    ]);
  });

  test.each([
    [2, 'greetingEvening'],
    [7, 'greetingMorning'],
    [11, 'greetingAfternoon'],
    [18, 'greetingEvening'],
  ])('at hour %i is %s', (hour, expectedPhrase) => {
    expect(planAudioIds(homeShown, {history, hour})).toEqual([
      matchPhrase(3, expectedPhrase),
    ]);
  });

  test('welcomes back after 3 days away', () => {
    expect(
      planAudioIds(homeShown, {
        history: {...history, lastVisitDate: '2027-01-08'},
      }),
    ).toEqual([matchPhrase(3, 'welcomeBack')]);
  });

  test('comes again when Home stayed open into another day', () => {
    expect(
      planAudioIds({...homeShown, isVisitStart: false}, {history}),
    ).toEqual([matchPhrase(3, 'greetingMorning')]);
  });
});

describe('an exercise', () => {
  const exerciseShown = {
    type: 'exerciseShown',
    exercise: choice,
    displayOrder: [2, 0, 1],
  };
  const history = {demonstratedTypes: ['choice']};
  const {options} = choice.payload;

  test('of a new type is demonstrated and recorded in the history', () => {
    expect(createPlan(exerciseShown)).toMatchObject({
      showsGesture: true,
      history,
    });
  });

  test('of a known type is not demonstrated', () => {
    expect(createPlan(exerciseShown, {history}).showsGesture).toBe(false);
  });

  test('with options displayed as C, A, B has them read as C, A, B in grade I', () => {
    expect(planAudioIds(exerciseShown, {grade: 1, history})).toEqual([
      choice.promptAudioId,
      options[2].audioId,
      options[0].audioId,
      options[1].audioId,
    ]);
  });

  test('has only its prompt read from grade II', () => {
    const exercise = {
      ...choice,
      payload: {...choice.payload, areLabelsHidden: false},
    };
    expect(
      planAudioIds({...exerciseShown, exercise}, {grade: 2, history}),
    ).toEqual([choice.promptAudioId]);
  });

  test('leaves the current speech running when a silent item is pressed', () => {
    expect(
      createPlan({type: 'itemPressed', item: {description: 's-a'}})
        .replacesSpeech,
    ).toBe(false);
  });
});

test.each([
  [1, [1], 'praise'],
  [2, [1, 1, 0.5], 'praiseSecondAttempt'],
  [1, [0, 1, 1, 1], 'praiseThreeInARow'],
  [1, [1, 1, 1, 1], 'praise'],
  [1, [1, 0.5, 1], 'praise'],
])(
  'a right answer at attempt %i with scores %j gets %s',
  (attemptCount, exerciseScores, expectedPhrase) => {
    expect(
      planAudioIds({type: 'answerCorrect', attemptCount, exerciseScores}),
    ).toEqual([matchPhrase(3, expectedPhrase)]);
  },
);

describe('the result', () => {
  function planResult(outcome) {
    const defaults = {
      score: 100,
      starCount: 3,
      xp: 60,
      previousBestStars: null,
      streakCount: 1,
      hasStreakChanged: false,
    };
    return planAudioIds({
      type: 'resultShown',
      outcome: {...defaults, ...outcome},
      isUnitFinished: false,
      hasMistakes: false,
      hasNextLesson: true,
    });
  }

  test.each([
    [0, 'resultZeroStars'],
    [1, 'resultOneStar'],
    [2, 'resultTwoStars'],
    [3, 'resultThreeStars'],
  ])('with %i stars is %s', (starCount, expectedPhrase) => {
    expect(planResult({starCount})).toEqual([matchPhrase(3, expectedPhrase)]);
  });

  test('announces a new best', () => {
    expect(planResult({previousBestStars: 2})[1]).toEqual(
      matchPhrase(3, 'newBest'),
    );
  });

  test('says the number of a streak of 100', () => {
    expect(planResult({hasStreakChanged: true, streakCount: 100})[1]).toBe(
      commonLines.streakLines[99].audioId,
    );
  });

  test('announces a streak of 101 without its number', () => {
    expect(planResult({hasStreakChanged: true, streakCount: 101})[1]).toBe(
      commonLines.namedLines.longStreak.audioId,
    );
  });
});
