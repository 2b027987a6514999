import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import {splitDisplayedWords} from '../../src/domain/content/narration';
import {packPaths} from '../../src/domain/content/pack';
import {
  COURSE_PACK_DIRECTORY,
  readPackFile,
  readPackLesson,
} from '../support/packFiles';
import {
  openLesson,
  playExercise,
  submitAnswer,
  tapButton,
} from '../support/playExercise';
import {openApp, startPreview} from '../support/preview';
import {createTouchscreen, getElementCenter} from '../support/touchscreen';

const LESSON_TIMEOUT_MS = 180000;

const courseLesson = readPackLesson(
  COURSE_PACK_DIRECTORY,
  'g0-romanian-litera-a-de-la-albina',
);

let preview;

beforeAll(async () => {
  preview = await startPreview(COURSE_PACK_DIRECTORY);
}, LESSON_TIMEOUT_MS);

afterAll(() => preview.close());

async function openPlayer(options) {
  const {page, problems} = await openApp(preview, options);
  return {page, problems, touchscreen: await createTouchscreen(page)};
}

test(
  'a new user finishes a narrated lesson, and still has its stars after a reload',
  async () => {
    const player = await openPlayer();
    const {page} = player;
    await tapButton(player, 'Creează primul profil');
    await page.getByLabel('Numele copilului').fill('Ilinca');
    await tapButton(player, 'Salvează');
    await openLesson(player, courseLesson);
    for (const exercise of courseLesson.exercises) {
      await playExercise(player, exercise, true);
      await submitAnswer(player, exercise);
      await tapButton(player, 'Mai departe');
    }
    await page.getByText('Lecție terminată!').waitFor();

    await page.reload();

    await page.getByText('Bună, Ilinca!').waitFor();
    expect(await page.getByRole('img', {name: '3 stele'}).count()).toBe(1);
    expect(player.problems).toEqual([]);
  },
  LESSON_TIMEOUT_MS,
);

test(
  'the lesson list scrolls on to the next lesson after one is finished',
  async () => {
    const {lessonIds} = readPackFile(
      COURSE_PACK_DIRECTORY,
      packPaths.catalog,
    ).courses.find(course => course.lessonIds.includes(courseLesson.lesson.id));
    const lastLessonId = lessonIds.at(-1);
    const results = Object.fromEntries(
      lessonIds
        .filter(id => id !== courseLesson.lesson.id && id !== lastLessonId)
        .map(id => [id, {}]),
    );
    const player = await openPlayer({
      storageEntries: createStorageEntries([
        {name: 'Ilinca', grade: 0, results},
      ]),
    });
    await openLesson(player, courseLesson);
    for (const exercise of courseLesson.exercises) {
      await playExercise(player, exercise, true);
      await submitAnswer(player, exercise);
      await tapButton(player, 'Mai departe');
    }

    await tapButton(player, 'Lecția următoare');
    await tapButton(player, /^Înapoi$/);

    const {title} = readPackLesson(COURSE_PACK_DIRECTORY, lastLessonId).lesson;
    const {y} = await getElementCenter(
      player.page.getByRole('button', {name: `${title}, 0 stele`}),
    );
    expect(y).toBeLessThan(player.page.viewportSize().height);
  },
  LESSON_TIMEOUT_MS,
);

test.each([0.8, 1, 1.2])(
  'a clip plays at rate %s while its words are highlighted in order',
  async narratorRate => {
    const player = await openPlayer({
      storageEntries: createStorageEntries(
        [{name: 'Ilinca', grade: 0, narratorOn: false}],
        {narratorRate, sfxOn: false},
      ),
    });
    const {page} = player;
    await tapButton(player, /^Română, /);
    await tapButton(player, new RegExp(`^${courseLesson.lesson.title}, `));
    await page.getByRole('button', {name: 'Ascultă din nou'}).waitFor();

    const playback = page.evaluate(
      () =>
        new Promise(resolve => {
          const words = [];
          let highlight = null;
          new MutationObserver(() => {
            const element = document.querySelector(
              '[data-testid=highlighted-word]',
            );
            if (element !== null && element !== highlight) {
              words.push(element.textContent);
            }
            highlight = element;
          }).observe(document.body, {childList: true, subtree: true});
          const {play} = HTMLMediaElement.prototype;
          HTMLMediaElement.prototype.play = function playAndObserve() {
            const rate = this.playbackRate;
            this.addEventListener('ended', () => resolve({rate, words}), {
              capture: true,
            });
            return play.call(this);
          };
        }),
    );
    await tapButton(player, 'Ascultă din nou');

    expect(await playback).toEqual({
      rate: narratorRate,
      words: splitDisplayedWords(courseLesson.lesson.introCards[0].text),
    });
    await page.context().close();
  },
  LESSON_TIMEOUT_MS,
);
