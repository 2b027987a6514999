import {statSync} from 'node:fs';
import path from 'node:path';
import {EXERCISE_TYPES} from '../../src/domain/content/exercise';
import {getClipPath} from '../../src/domain/content/pack';
import {GRADES} from '../../src/domain/grade';
import {SUBJECT_IDS} from '../../src/domain/subject';
import {AUDIO_DIRECTORY} from '../narration/paths';
import {listExerciseImages} from './checks/lessonParts';
import type {CompiledUnit} from './compile/compileUnit';

function formatShare(count: number, totalCount: number): string {
  // Rounding down keeps 100% for a complete set.
  return totalCount === 0 ? '-' : `${Math.floor((100 * count) / totalCount)}%`;
}

/** Returns the statistics of `units` by column name. */
export function computeStatistics(
  units: CompiledUnit[],
  clipIds: Set<string>,
): Record<string, string> {
  const lessons = units.flatMap(unit => unit.file.source.lessons);
  const exercises = lessons.flatMap(lesson => lesson.exercises);
  const illustrated = exercises.filter(
    exercise =>
      exercise.type === 'trace' || listExerciseImages(exercise, []).length > 0,
  );
  const statements = exercises.filter(
    exercise => exercise.type === 'trueFalse',
  );
  const hints = exercises.flatMap(exercise =>
    'hint' in exercise ? exercise.hint : [],
  );
  const audioIds = [...new Set(units.flatMap(unit => [...unit.lines.keys()]))];
  const typeShares = EXERCISE_TYPES.map(type => [
    type,
    formatShare(
      exercises.filter(exercise => exercise.type === type).length,
      exercises.length,
    ),
  ]);
  return {
    lessons: String(lessons.length),
    exercises: String(exercises.length),
    mean: (exercises.length / Math.max(lessons.length, 1)).toFixed(1),
    ...Object.fromEntries(typeShares),
    illustrated: formatShare(illustrated.length, exercises.length),
    true: formatShare(
      statements.filter(({answer}) => answer).length,
      statements.length,
    ),
    distinctHints: formatShare(new Set(hints).size, hints.length),
    clips: formatShare(
      audioIds.filter(id => clipIds.has(id)).length,
      audioIds.length,
    ),
  };
}

/** Returns a table with a row for each grade and subject, each grade, and the total. */
export function formatStatistics(
  units: CompiledUnit[],
  clipIds: Set<string>,
): string {
  const gradeGroups = GRADES.flatMap(grade => {
    const gradeUnits = units.filter(unit => unit.file.grade === grade);
    const subjectGroups = SUBJECT_IDS.map(subjectId => ({
      name: `${grade} ${subjectId}`,
      members: gradeUnits.filter(unit => unit.file.subjectId === subjectId),
    })).filter(({members}) => members.length > 0);
    return subjectGroups.length > 1
      ? [...subjectGroups, {name: `${grade} total`, members: gradeUnits}]
      : subjectGroups;
  });
  const groups =
    gradeGroups.length === 1
      ? gradeGroups
      : [...gradeGroups, {name: 'total', members: units}];
  const records = groups.map(({name, members}) => ({
    grade: name,
    ...computeStatistics(members, clipIds),
  }));
  const rows: string[][] = [
    Object.keys(records[0]),
    ...records.map(Object.values),
  ];
  const widths = rows[0].map((_, column) =>
    Math.max(...rows.map(row => row[column].length)),
  );
  return rows
    .map(row =>
      row
        .map((cell, column) =>
          column === 0
            ? cell.padEnd(widths[column])
            : cell.padStart(widths[column]),
        )
        .join(' '),
    )
    .join('\n');
}

export function formatAudioSize(clipIds: Set<string>): string {
  const byteCount = [...clipIds].reduce(
    (sum, audioId) =>
      sum + statSync(path.join(AUDIO_DIRECTORY, getClipPath(audioId))).size,
    0,
  );
  return `Audio: ${clipIds.size} clips, ${(byteCount / 1e6).toFixed(1)} MB`;
}
