import fs from 'node:fs';
import path from 'node:path';
import {packPaths} from '../../src/domain/content/pack';
import {GRADES} from '../../src/domain/grade';

export const FIXTURE_PACK_DIRECTORY = path.join(__dirname, '../fixtures/pack');

export function readFixtureText(filePath) {
  return fs.readFileSync(path.join(FIXTURE_PACK_DIRECTORY, filePath), 'utf8');
}

function readFixtureFile(filePath) {
  return JSON.parse(readFixtureText(filePath));
}

export function getFixtureAssistant(grade) {
  return readFixtureFile(packPaths.getAssistantPath(grade));
}

export function getFixtureCommonLines() {
  return readFixtureFile(packPaths.commonLines);
}

/** Returns a lesson with its unit, its subject and its exercises in playing order. */
export function getFixtureLesson(lessonId) {
  const unit = GRADES.flatMap(
    grade => readFixtureFile(packPaths.getGradeIndexPath(grade)).units,
  ).find(({lessons}) => lessons.some(({id}) => id === lessonId));
  const file = readFixtureFile(packPaths.getUnitPath(unit.id));
  const lesson = file.lessons.find(({id}) => id === lessonId);
  return {
    unit,
    lesson,
    subject: readFixtureFile(packPaths.catalog).subjects.find(
      ({id}) => id === unit.subjectId,
    ),
    exercises: lesson.exerciseIds.map(exerciseId =>
      file.exercises.find(({id}) => id === exerciseId),
    ),
  };
}
