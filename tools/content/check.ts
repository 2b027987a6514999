import {parseArgs} from 'node:util';
import {readWordTimings} from '../narration/readWordTimings';
import {findMissingClips} from './checks/checkClips';
import {
  findRemovedIds,
  findRepeatedExercises,
  recordLessonIds,
  scanLessonIds,
} from './checks/checkCourse';
import {checkSharedSources} from './checks/checkSharedSources';
import {checkUnit} from './checks/checkUnit';
import {loadDictionaries} from './checks/loadDictionaries';
import {compileSources} from './compileContent';
import {contentPaths} from './contentPaths';
import {assertNoProblems, type Problem} from './problem';
import {runCommand} from './runCommand';
import {findDuplicates} from './source/declarations';
import {readSharedSources} from './source/readSharedSources';
import {listUnitPaths} from './source/readUnit';
import {formatAudioSize, formatStatistics} from './statistics';

function parseGrades(text: string): number[] {
  if (!/^[0-4](,[0-4])*$/.test(text)) {
    throw new Error(
      `--require-clips expects grades such as 0,1 but received "${text}".`,
    );
  }
  return text.split(',').map(Number);
}

/** Reports the lesson ids in `unitPaths` that another file of the course also has. */
function findIdsUsedElsewhere(
  unitPaths: string[],
  coursePaths: string[],
): Problem[] {
  const otherPaths = coursePaths.filter(
    filePath => !unitPaths.includes(filePath),
  );
  return findDuplicates(scanLessonIds([...otherPaths, ...unitPaths]));
}

runCommand(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'update-ids': {type: 'boolean'},
      'require-clips': {type: 'string'},
    },
  });
  const isWholeCourse = positionals.length === 0;
  if (values['update-ids'] && !isWholeCourse) {
    throw new Error(
      '--update-ids applies to the whole course and takes no path.',
    );
  }
  const coursePaths = listUnitPaths([contentPaths.lessonsDirectory]);
  const unitPaths = isWholeCourse ? coursePaths : listUnitPaths(positionals);
  const dictionaries = await loadDictionaries();
  const clipIds = new Set(readWordTimings().keys());

  let problems: Problem[] = [];
  const content = compileSources(unitPaths, problems);
  const units = content.units.map(unit => unit.file);
  problems.push(
    ...units.flatMap(unit => checkUnit(unit, dictionaries)),
    ...findRepeatedExercises(units),
  );
  if (values['require-clips'] !== undefined) {
    problems.push(
      ...findMissingClips(
        content,
        parseGrades(values['require-clips']),
        clipIds,
      ),
    );
  }
  if (isWholeCourse) {
    const lessonIds = scanLessonIds(coursePaths).map(({lessonId}) => lessonId);
    problems.push(
      ...checkSharedSources(readSharedSources(), dictionaries),
      ...findRemovedIds(contentPaths.lessonIdsFile, lessonIds),
    );
    if (values['update-ids'] && problems.length === 0) {
      recordLessonIds(contentPaths.lessonIdsFile, lessonIds);
    }
  } else {
    problems = [
      ...problems,
      ...findIdsUsedElsewhere(unitPaths, coursePaths),
    ].filter(({filePath}) => unitPaths.includes(filePath));
  }

  console.log(formatStatistics(content.units, clipIds));
  console.log(formatAudioSize(clipIds));
  assertNoProblems(problems);
  console.log('No problems.');
});
