import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import {EXERCISE_TYPES} from '../../src/domain/content/exercise';
import {getFixtureLesson} from '../support/fixturePack';
import {
  openLesson,
  playExercise,
  submitAnswer,
  tapButton,
} from '../support/playExercise';

const RESULT_ANIMATION_MS = 1500;

function createChild(profile = {}) {
  const assistantHistory = {
    introducedGrades: [0, 1, 2, 3, 4],
    demonstratedTypes: EXERCISE_TYPES,
  };
  return {
    storageEntries: createStorageEntries([
      {name: 'Ana', avatarColor: 'pink', assistantHistory, ...profile},
    ]),
  };
}

async function attemptExercise(player, exercise, isCorrect) {
  await playExercise(player, exercise, isCorrect);
  await submitAnswer(player, exercise);
}

/** Plays a lesson from Home to its result, with the first `missCount` exercises wrong twice. */
async function playLesson(player, lessonId, missCount) {
  const fixtureLesson = getFixtureLesson(lessonId);
  await openLesson(player, fixtureLesson);
  for (const [index, exercise] of fixtureLesson.exercises.entries()) {
    await attemptExercise(player, exercise, index >= missCount);
    if (index < missCount) {
      await tapButton(player, 'Încă o dată');
      await attemptExercise(player, exercise, false);
    }
    await tapButton(player, /^(Mai departe|Am înțeles)$/);
  }
  await player.page.waitForTimeout(RESULT_ANIMATION_MS);
}

/** Launches the app again with the pack files that match `urlPattern` served by `handleRoute`. */
async function relaunchWithRoute({page}, urlPattern, handleRoute) {
  await page.route(urlPattern, handleRoute);
  await page.reload();
}

export const childScenarios = {
  async home({launchApp, capture}) {
    await launchApp({
      ...createChild({grade: 0, assistantHistory: {}}),
      previewSettings: {isMuted: true, failsClips: true},
    });
    await capture('first-visit-muted-voiceless');
    await launchApp(
      createChild({
        name: 'MaximilianConstantin',
        grade: 3,
        stats: {xp: 12860},
        results: {'g3-math': {}},
      }),
    );
    await capture('all-completed');
    const player = await launchApp(
      createChild({
        allGrades: true,
        stats: {xp: 860},
        results: {'g1-ten-exercises': {bestStars: 2}},
      }),
    );
    await capture('returning');
    await tapButton(player, 'Alte clase');
    await capture('grade-browser');
    await player.page.getByRole('button', {name: /^Clasa a IV-a/}).click();
    await capture('browsing');
  },

  async subject({launchApp, capture}) {
    const player = await launchApp(
      createChild({results: {'g1-ten-exercises': {bestStars: 2}}}),
    );
    await tapButton(player, /^Matematică, /);
    await capture('lessons');
    await tapButton(player, /încuiată$/);
    await capture('locked-lesson');
  },

  async story({launchApp, capture}) {
    const player = await launchApp(createChild());
    await tapButton(player, /^Începe: /);
    for (const pageNumber of [1, 2, 3]) {
      await capture(`intro-${pageNumber}`);
      await tapButton(player, 'Mai departe');
    }
    await capture('intro-passage');
    await tapButton(player, /^Începe$/);
    await tapButton(player, 'Citește textul');
    await capture('passage-dialog');
    await tapButton(player, 'Înapoi la exercițiu');
    await tapButton(player, 'Ieși din lecție');
    await capture('exit-dialog');
  },

  async correct({launchApp, capture}) {
    const player = await launchApp(
      createChild({grade: 0, assistantHistory: {}}),
    );
    const fixtureLesson = getFixtureLesson('g0-all-types');
    await openLesson(player, fixtureLesson);
    for (const exercise of fixtureLesson.exercises) {
      await capture(`${exercise.type}-demonstration`);
      await attemptExercise(player, exercise, true);
      await capture(exercise.type);
      await tapButton(player, 'Mai departe');
    }
    await player.page.waitForTimeout(RESULT_ANIMATION_MS);
    await capture('result-three-stars');
  },

  async wrong({launchApp, capture}) {
    const player = await launchApp(createChild({grade: 0}));
    const fixtureLesson = getFixtureLesson('g0-all-types');
    await openLesson(player, fixtureLesson);
    for (const exercise of fixtureLesson.exercises) {
      await attemptExercise(player, exercise, false);
      if (exercise.type !== 'memory') {
        await capture(`${exercise.type}-hint`);
        await tapButton(player, 'Încă o dată');
        await attemptExercise(player, exercise, false);
        await capture(`${exercise.type}-answer`);
      }
      await tapButton(player, /^(Mai departe|Am înțeles)$/);
    }
    await capture('result-zero-stars');
  },

  async result({launchApp, capture}) {
    await playLesson(await launchApp(createChild()), 'g1-ten-exercises', 4);
    await capture('one-star');
    await playLesson(
      await launchApp(createChild({results: {'g1-fourth': {bestStars: 1}}})),
      'g1-fourth',
      1,
    );
    await capture('two-stars-new-best-last-lesson');
  },

  async contentFailure({launchApp, capture}) {
    const player = await launchApp(createChild());
    await relaunchWithRoute(player, '**/units/*', route =>
      route.fulfill({body: '{'}),
    );
    await tapButton(player, /^Începe: /);
    await capture('unreadable-lesson');
    await relaunchWithRoute(player, '**/catalog.json', async route =>
      route.fulfill({
        json: {...(await (await route.fetch()).json()), subjects: []},
      }),
    );
    await capture('unexpected-error');
    await relaunchWithRoute(player, '**/catalog.json', route =>
      route.fulfill({body: '{'}),
    );
    await capture('unreadable-catalog');
    await relaunchWithRoute(player, '**/catalog.json', () => {});
    await capture('loading');
  },
};
