import {screen} from '@testing-library/react-native';
import {getFixtureLesson} from '../support/fixturePack';
import {queryStat} from '../support/playLesson';
import {pressButton, renderApp, setAppState} from '../support/renderApp';

const GRADE_1_LESSON_IDS = [
  'g1-ten-exercises',
  'g1-second',
  'g1-third',
  'g1-fourth',
  'g1-story',
  'g1-religion',
];

describe('Home', () => {
  test('Continue opens the next lesson of the subject played last', async () => {
    await renderApp({
      profiles: [{name: 'Ana', results: {'g1-ten-exercises': {}}}],
    });

    await pressButton(/^Continuă: /);

    expect(
      screen.getByRole('heading', {
        name: getFixtureLesson('g1-second').lesson.title,
      }),
    ).toBeOnTheScreen();
  });

  test('celebrates when every lesson has 3 stars', async () => {
    await renderApp({
      profiles: [
        {
          name: 'Ana',
          results: Object.fromEntries(GRADE_1_LESSON_IDS.map(id => [id, {}])),
        },
      ],
    });

    expect(screen.getByText('Ai toate stelele!')).toBeOnTheScreen();
  });

  test('drops the streak when it returns to the foreground two days later', async () => {
    await renderApp({
      profiles: [
        {name: 'Ana', stats: {streakCount: 4, lastActiveDate: '2027-01-11'}},
      ],
    });
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 13, 10));

    await setAppState('active');

    expect(queryStat('0 zile la rând')).toBeOnTheScreen();
  });

  test('shows a streak of 0 when the last lesson was before yesterday', async () => {
    await renderApp({
      profiles: [
        {name: 'Ana', stats: {streakCount: 4, lastActiveDate: '2027-01-09'}},
      ],
    });

    expect(queryStat('0 zile la rând')).toBeOnTheScreen();
  });
});
