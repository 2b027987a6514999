import {writeFileSync} from 'node:fs';
import type {Problem} from '../problem';
import {findDuplicates, type Declaration} from '../source/declarations';
import {getDisplayText} from '../source/displayText';
import {listItems} from '../source/exerciseItems';
import {readTextFile, readWordList} from '../source/readTextFile';
import type {UnitSourceFile} from '../source/readUnit';
import type {ExerciseSource} from '../source/unitSchema';
import {getAppearance} from './checkItems';

/** Returns what a child sees of `exercise`, whatever the order of its items. */
function describeQuestion(exercise: ExerciseSource): unknown[] {
  const fields: Record<string, unknown> = exercise;
  const keys = [
    'type',
    'sentence',
    'image',
    'count',
    'shown',
    'glyph',
    'style',
  ];
  return [
    getDisplayText(exercise.prompt),
    keys.map(key => fields[key]),
    listItems(exercise, []).map(getAppearance).sort(),
  ];
}

/** The same question about another passage is another exercise. */
export function findRepeatedExercises(units: UnitSourceFile[]): Problem[] {
  return findDuplicates(
    units.flatMap(({source, filePath, getLine}) =>
      source.lessons.flatMap(({exercises, passage}, lessonIndex) =>
        exercises.map((exercise, index) => ({
          name: 'exercise',
          key: JSON.stringify([passage, describeQuestion(exercise)]),
          filePath,
          line: getLine(['lessons', lessonIndex, 'exercises', index]),
        })),
      ),
    ),
  );
}

interface LessonIdDeclaration extends Declaration {
  lessonId: string;
}

/** Finds lesson ids by their `id:` lines, so that it is fast and works on an invalid file. */
export function scanLessonIds(unitPaths: string[]): LessonIdDeclaration[] {
  return unitPaths.flatMap(filePath =>
    readTextFile(filePath)
      .split('\n')
      .flatMap((text, index) => {
        const lessonId = /^[\s-]*id:\s*['"]?([\w-]+)/.exec(text)?.[1];
        return lessonId === undefined
          ? []
          : [
              {
                lessonId,
                name: `lesson id ${lessonId}`,
                filePath,
                line: index + 1,
              },
            ];
      }),
  );
}

/** Reports each id in the file `idListPath` that `lessonIds` lacks. */
export function findRemovedIds(
  idListPath: string,
  lessonIds: string[],
): Problem[] {
  return readWordList(idListPath).flatMap((lessonId, index) =>
    lessonIds.includes(lessonId)
      ? []
      : [
          {
            filePath: idListPath,
            line: index + 1,
            message: `lesson id ${lessonId} was removed; saved results refer to it`,
          },
        ],
  );
}

/** Adds `lessonIds` to the file `idListPath`, and removes none. */
export function recordLessonIds(idListPath: string, lessonIds: string[]): void {
  const ids = [...new Set([...readWordList(idListPath), ...lessonIds])].sort();
  writeFileSync(idListPath, ids.map(id => `${id}\n`).join(''));
}
