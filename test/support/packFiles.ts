import fs from 'node:fs';
import path from 'node:path';
import {packPaths} from '../../src/domain/content/pack';
import {GRADES} from '../../src/domain/grade';

export const COURSE_PACK_DIRECTORY = path.join(__dirname, '../../assets/pack');

export function readPackText(packDirectory, filePath) {
  return fs.readFileSync(path.join(packDirectory, filePath), 'utf8');
}

export function readPackFile(packDirectory, filePath) {
  return JSON.parse(readPackText(packDirectory, filePath));
}

export function listUnits(packDirectory) {
  return GRADES.flatMap(
    grade =>
      readPackFile(packDirectory, packPaths.getGradeIndexPath(grade)).units,
  );
}

/** Returns a lesson with its unit, its subject and its exercises in playing order. */
export function readPackLesson(packDirectory, lessonId) {
  const unit = listUnits(packDirectory).find(({lessons}) =>
    lessons.some(({id}) => id === lessonId),
  );
  const file = readPackFile(packDirectory, packPaths.getUnitPath(unit.id));
  const lesson = file.lessons.find(({id}) => id === lessonId);
  return {
    unit,
    lesson,
    subject: readPackFile(packDirectory, packPaths.catalog).subjects.find(
      ({id}) => id === unit.subjectId,
    ),
    exercises: lesson.exerciseIds.map(exerciseId =>
      file.exercises.find(({id}) => id === exerciseId),
    ),
  };
}
