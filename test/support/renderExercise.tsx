import {packPaths} from '../../src/domain/content/pack';
import {getFixtureLesson, readFixtureText} from './fixturePack';
import {renderApp, startLesson} from './renderApp';

const ALL_TYPES_LESSON_ID = 'g0-all-types';

export function getFixtureExercise(type, lessonId = ALL_TYPES_LESSON_ID) {
  return getFixtureLesson(lessonId).exercises.find(
    exercise => exercise.type === type,
  );
}

/** Renders the app and opens a lesson whose first exercise is `exercise`. Takes `renderApp`'s options. */
export async function renderExercise(exercise, options = {}) {
  const {unit, lesson} = getFixtureLesson(ALL_TYPES_LESSON_ID);
  const unitPath = packPaths.getUnitPath(unit.id);
  const unitFile = JSON.parse(readFixtureText(unitPath));
  const [firstId] = lesson.exerciseIds;
  unitFile.exercises = unitFile.exercises.map(original =>
    original.id === firstId ? {...exercise, id: firstId} : original,
  );
  const app = await renderApp({
    profiles: [{name: 'Ana', grade: unit.grade}],
    readPackFile: async filePath =>
      filePath === unitPath
        ? JSON.stringify(unitFile)
        : readFixtureText(filePath),
    ...options,
  });
  await startLesson(ALL_TYPES_LESSON_ID);
  return app;
}
