import {screen} from '@testing-library/react-native';
import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';
import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import packageJson from '../../package.json';
import {
  openParentArea,
  pressControl,
  querySubjectTile,
  returnToHome,
} from '../support/adultActions';
import {answerExercise} from '../support/answerExercise';
import {getFixtureCommonLines} from '../support/fixturePack';
import {pressButton, renderApp, startLesson} from '../support/renderApp';

const ana = {
  id: 'ana',
  name: 'Ana',
  stats: {xp: 140, streakCount: 4, bestStreak: 4, lastActiveDate: '2027-01-10'},
  results: {
    'g1-ten-exercises': {bestStars: 3, lastScore: 90},
    'g1-second': {bestStars: 1, lastScore: 50},
    'removed-lesson': {bestStars: 2, lastScore: 70},
  },
};
const SAVE_NOTICE = 'Progresul nu a putut fi salvat.';

async function renderParentArea(options: object = {profiles: [ana]}) {
  const app = await renderApp(options);
  await openParentArea();
  return app;
}

function createStorageWithText(key, text) {
  return createMemoryStorage([...createStorageEntries([ana]), [key, text]]);
}

describe('the card of a child', () => {
  it('shows stars of known lessons, XP and streak', async () => {
    await renderParentArea();
    for (const label of ['4 stele', '140 XP', '4 zile la rând']) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it.each([
    [null, 'Nicio lecție încă'],
    ['2027-01-11', 'Ultima lecție: azi'],
    ['2027-01-10', 'Ultima lecție: ieri'],
    ['2026-12-24', 'Ultima lecție: 24 dec 2026'],
  ])('shows lastActiveDate %s as "%s"', async (lastActiveDate, text) => {
    await renderParentArea({
      profiles: [{name: 'Ana', stats: {lastActiveDate}}],
    });
    expect(screen.getByText(text)).toBeVisible();
  });

  it('shows the completion of each subject once expanded', async () => {
    await renderParentArea({profiles: [ana, {name: 'Matei'}]});
    await pressButton('Progres și opțiuni: Ana');
    expect(
      screen.getByRole('progressbar', {name: 'Matematică'}),
    ).toHaveAccessibilityValue({now: 50});
  });

  it('lists a lesson with a low score for practice', async () => {
    await renderParentArea();
    expect(screen.getByText('Adunăm cu 4')).toBeVisible();
    expect(screen.queryByText('Adunăm până la 10')).toBeNull();
  });

  it('resets the progress after a confirmation', async () => {
    await renderParentArea();
    await pressButton('Resetează progresul');
    await pressButton('Resetează');
    for (const label of ['0 stele', '0 XP', '0 zile la rând']) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('keeps the progress when the reset is cancelled', async () => {
    await renderParentArea();
    await pressButton('Resetează progresul');
    await pressButton('Păstrează');
    expect(screen.getByLabelText('140 XP')).toBeVisible();
  });
});

describe('the options of a child', () => {
  async function switchOption(label) {
    await renderParentArea({profiles: [{name: 'Ana'}]});
    await pressControl('switch', label);
    await returnToHome('Ana');
  }

  it('offer the Grade Browser', async () => {
    await switchOption('Are acces la toate clasele');
    expect(screen.getByRole('button', {name: 'Alte clase'})).toBeVisible();
  });

  it('open every lesson', async () => {
    await switchOption('Toate lecțiile sunt deschise');
    await pressButton(/^Matematică, /);
    expect(screen.getByLabelText('Adunăm cu 5, 0 stele')).toBeVisible();
  });

  it('hide Religion', async () => {
    await switchOption('Ascunde Religia');
    expect(querySubjectTile('Matematică')).toBeVisible();
    expect(querySubjectTile('Religie')).toBeNull();
  });
});

describe('the sound settings', () => {
  it('speak a sample at the chosen rate, even with the narrator off', async () => {
    const {audio} = await renderParentArea({
      profiles: [{name: 'Ana', narratorOn: false}],
    });
    await pressControl('radio', '0,8×, Rar');
    const {audioId} = getFixtureCommonLines().namedLines.rateSample;
    expect(audio.playedClips).toEqual([{audioId, rate: 0.8}]);
  });

  it('silence the sound effects', async () => {
    const {audio} = await renderParentArea();
    await pressControl('switch', 'Efecte sonore');
    const effectCount = audio.playedEffects.length;
    await returnToHome('Ana');
    expect(audio.playedEffects).toHaveLength(effectCount);
  });
});

describe('storage failures', () => {
  it('show the lesson result, then a notice in the Parent Area', async () => {
    const {storage} = await renderApp({profiles: [{name: 'Ana'}]});
    storage.failsWrites = true;
    for (const exercise of await startLesson('g1-ten-exercises')) {
      await answerExercise(exercise, true);
      await pressButton('Mai departe');
    }
    expect(screen.getByText('Lecție terminată!')).toBeVisible();

    await pressButton('Acasă');
    await openParentArea();
    expect(screen.getByText(SAVE_NOTICE)).toBeVisible();
  });

  it('drop the notice after a successful retry', async () => {
    const {storage} = await renderParentArea();
    storage.failsWrites = true;
    await pressControl('switch', 'Efecte sonore');
    storage.failsWrites = false;
    await pressButton('Încearcă din nou');
    expect(screen.queryByText(SAVE_NOTICE)).toBeNull();
  });

  it('show a retry screen, not Welcome, when a read fails', async () => {
    const storage = createMemoryStorage(createStorageEntries([ana]));
    storage.failsReads = true;
    await renderApp({storage});
    expect(screen.getByText('Progresul nu poate fi citit')).toBeVisible();

    storage.failsReads = false;
    await pressButton('Încearcă din nou');
    expect(screen.getByText('Bună, Ana!')).toBeVisible();
  });

  it('name the child whose data was damaged', async () => {
    await renderParentArea({
      storage: createStorageWithText('results:ana', '{'),
    });
    expect(screen.getByText(/o parte din progres la: Ana\./)).toBeVisible();
  });

  it('treat an impossible stored date as damage', async () => {
    await renderParentArea({
      profiles: [{name: 'Ana', stats: {lastActiveDate: '2026-02-31'}}],
    });
    expect(screen.getByText('Unele date nu au putut fi citite.')).toBeVisible();
  });

  it('ask for an update when progress has a newer format', async () => {
    await renderParentArea({
      storage: createStorageWithText('stats:ana', '{"formatVersion":2}'),
    });
    expect(screen.getByText(/^Actualizați aplicația\./)).toBeVisible();
  });

  it('ask for an update at launch when the profiles have a newer format', async () => {
    await renderApp({
      storage: createStorageWithText('profiles', '{"formatVersion":2}'),
    });
    expect(screen.getByText('Actualizați aplicația')).toBeVisible();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await renderParentArea();
    await pressButton('Despre aplicație');
  });

  it('shows the version', () => {
    expect(screen.getByText(`Versiunea ${packageJson.version}`)).toBeVisible();
  });

  it('says that uninstalling erases progress', () => {
    expect(screen.getByText('Dezinstalarea șterge progresul')).toBeVisible();
  });

  it('has no control but the back button', () => {
    expect(screen.getAllByRole(/button|link/)).toHaveLength(1);
  });
});
