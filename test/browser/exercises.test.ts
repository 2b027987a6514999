import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import {getFixtureLesson} from '../support/fixturePack';
import {
  getSlot,
  getTile,
  mapStrokesToPage,
  openLesson,
  playExercise,
  submitAnswer,
  tapButton,
} from '../support/playExercise';
import {openApp, startPreview} from '../support/preview';
import {createTouchscreen, getElementCenter} from '../support/touchscreen';

const LESSON_TIMEOUT_MS = 180000;

let preview;
let player;

beforeAll(async () => {
  preview = await startPreview();
}, LESSON_TIMEOUT_MS);

afterAll(() => preview.close());

afterEach(async () => {
  await player.page.context().close();
  expect(player.problems).toEqual([]);
});

async function startLesson(lessonId, viewport = {}) {
  const fixtureLesson = getFixtureLesson(lessonId);
  const {page, problems} = await openApp(preview, {
    ...viewport,
    storageEntries: createStorageEntries([
      {name: 'Ana', grade: fixtureLesson.unit.grade},
    ]),
    // The fixture lessons have no clips, and Chromium logs each missing file as an error.
    previewSettings: {failsClips: true},
  });
  player = {page, problems, touchscreen: await createTouchscreen(page)};
  await openLesson(player, fixtureLesson);
  return fixtureLesson.exercises;
}

async function solveExercises(exercises) {
  for (const exercise of exercises) {
    await playExercise(player, exercise, true);
    await submitAnswer(player, exercise);
    await tapButton(player, 'Mai departe');
  }
}

/** Solves the exercises before the first one of `type`, and returns that one. */
async function advanceToExercise(type) {
  const exercises = await startLesson('g0-all-types');
  const index = exercises.findIndex(exercise => exercise.type === type);
  await solveExercises(exercises.slice(0, index));
  return exercises[index];
}

async function getFeedbackText() {
  return player.page.getByTestId('feedback-panel').innerText();
}

test.each([
  ['all eight types', 'g0-all-types', {width: 390, height: 844}, 80],
  [
    'the largest payloads on a small phone',
    'g2-largest-payloads',
    {width: 360, height: 640},
    100,
  ],
])(
  'touch input solves %s',
  async (_name, lessonId, viewport, expectedXp) => {
    await solveExercises(await startLesson(lessonId, viewport));
    const xpChip = player.page.getByLabel(`+${expectedXp} XP`);
    await xpChip.waitFor();
    expect(await xpChip.isVisible()).toBe(true);
  },
  LESSON_TIMEOUT_MS,
);

test(
  'a second finger during a drag is ignored and no tile is lost',
  async () => {
    const {pairs} = (await advanceToExercise('dragMatch')).payload;
    const {page, touchscreen} = player;
    const [start, otherStart, target, otherTarget] = await Promise.all(
      [
        getTile(page, pairs[0].right),
        getTile(page, pairs[1].right),
        getSlot(page, 'Lângă avion'),
        getSlot(page, 'Lângă măr'),
      ].map(getElementCenter),
    );

    await touchscreen.pressFinger(start);
    await touchscreen.moveFinger(otherTarget);
    // The second finger drags another tile, then lands on the dragged one.
    for (const secondStart of [
      otherStart,
      {x: otherTarget.x + 10, y: otherTarget.y},
    ]) {
      await touchscreen.pressFinger(secondStart, 1);
      await touchscreen.moveFinger(
        {x: otherTarget.x, y: otherTarget.y + 120},
        1,
      );
      await touchscreen.liftFinger(1);
    }
    await touchscreen.moveFinger(target);
    await touchscreen.liftFinger();

    await page.getByRole('button', {name: 'Lângă avion, A'}).waitFor();
    const labels = await Promise.all(
      pairs.map(pair => getTile(page, pair.right).getAttribute('aria-label')),
    );
    expect(labels).toEqual(['Lângă avion, A', 'M', 'U']);
    expect(await getElementCenter(getTile(page, pairs[1].right))).toEqual(
      otherStart,
    );
  },
  LESSON_TIMEOUT_MS,
);

test(
  'a second finger during a stroke draws nothing',
  async () => {
    const exercise = await advanceToExercise('trace');
    const {page, touchscreen} = player;
    const [[firstPoint, ...laterPoints], ...laterStrokes] =
      await mapStrokesToPage(page, exercise.payload.strokePaths);
    const [[secondStart, secondEnd]] = await mapStrokesToPage(page, [
      [
        {x: 0.95, y: 0.1},
        {x: 0.95, y: 0.9},
      ],
    ]);

    await touchscreen.pressFinger(firstPoint);
    await touchscreen.pressFinger(secondStart, 1);
    await touchscreen.moveFinger(secondEnd, 1);
    for (const point of laterPoints) {
      await touchscreen.moveFinger(point);
    }
    await touchscreen.liftFinger(1);
    await touchscreen.liftFinger();
    for (const stroke of laterStrokes) {
      await touchscreen.drawPath(stroke);
    }
    await submitAnswer(player, exercise);

    expect(await page.getByTestId('ink-stroke').count()).toBe(3);
    expect(await getFeedbackText()).toContain('+10 XP');
  },
  LESSON_TIMEOUT_MS,
);
