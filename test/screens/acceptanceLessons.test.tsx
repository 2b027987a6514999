import {fireEvent, screen} from '@testing-library/react-native';
import {getFixtureLesson} from '../support/fixturePack';
import {playLesson, queryStat} from '../support/playLesson';
import {pressButton, renderApp} from '../support/renderApp';
import {takePlayedIds} from '../support/speech';

test('check 3: nine first attempts and one miss give score 90, 3 stars and 90 XP', async () => {
  await renderApp({profiles: [{name: 'Ana'}]});

  await playLesson('g1-ten-exercises', [0]);

  expect(queryStat('scor 90')).toBeOnTheScreen();
  expect(queryStat('3 stele')).toBeOnTheScreen();
  expect(queryStat('+90 XP')).toBeOnTheScreen();
});

test('check 4: six first attempts, two second attempts and two misses give score 70, 2 stars and 70 XP', async () => {
  await renderApp({profiles: [{name: 'Ana'}]});

  await playLesson('g1-ten-exercises', [0.5, 0.5, 0, 0]);

  expect(queryStat('scor 70')).toBeOnTheScreen();
  expect(queryStat('2 stele')).toBeOnTheScreen();
  expect(queryStat('+70 XP')).toBeOnTheScreen();
});

test('check 5: a lesson on the day after a streak of 4 makes it 5', async () => {
  await renderApp({
    profiles: [
      {name: 'Ana', stats: {streakCount: 4, lastActiveDate: '2027-01-10'}},
    ],
  });

  await playLesson('g1-fourth');

  expect(queryStat('5 zile la rând')).toBeOnTheScreen();
});

test('check 6: a lesson three days after the last one makes the streak 1', async () => {
  await renderApp({
    profiles: [
      {name: 'Ana', stats: {streakCount: 4, lastActiveDate: '2027-01-08'}},
    ],
  });

  await playLesson('g1-fourth');

  expect(queryStat('1 zi la rând')).toBeOnTheScreen();
});

describe('check 7', () => {
  const {title} = getFixtureLesson('g1-second').lesson;
  const profiles = [
    {name: 'Ana', results: {'g1-ten-exercises': {bestStars: 0, lastScore: 20}}},
  ];

  test('lesson 2 is locked while lesson 1 has 0 stars', async () => {
    await renderApp({profiles});

    await pressButton(/^Matematică, /);

    expect(
      screen.getByRole('button', {name: `${title}, încuiată`}),
    ).toBeOnTheScreen();
  });

  test('one star on lesson 1 opens lesson 2', async () => {
    await renderApp({profiles});

    await playLesson('g1-ten-exercises', [1, 1, 1, 1], 0);
    await pressButton('Acasă');
    await pressButton(/^Matematică, /);

    expect(
      screen.getByRole('button', {name: /^Adunăm până la 10, 1 stea$/}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: `${title}, 0 stele`}),
    ).toBeOnTheScreen();
  });
});

describe('check 8', () => {
  const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalValues = Object.fromEntries(
    networkGlobals.map(name => [name, global[name]]),
  );
  afterEach(() => Object.assign(global, originalValues));

  test('a fresh install narrates and finishes a lesson without a network call or an error', async () => {
    const useNetwork = jest.fn();
    networkGlobals.forEach(name => Object.assign(global, {[name]: useNetwork}));
    const logError = jest.spyOn(console, 'error');
    const {audio} = await renderApp();

    await pressButton('Creează primul profil');
    fireEvent.changeText(screen.getByLabelText('Numele copilului'), 'Ana');
    fireEvent.press(screen.getByRole('radio', {name: 'Clasa I'}));
    await pressButton('Salvează');
    const exercises = await playLesson('g1-ten-exercises');

    expect(queryStat('3 stele')).toBeOnTheScreen();
    expect(takePlayedIds(audio)).toContain(exercises[9].promptAudioId);
    expect(useNetwork).not.toHaveBeenCalled();
    expect(logError).not.toHaveBeenCalled();
  });
});
