import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {compileContent} from '../content/compileContent';
import {contentPaths} from '../content/contentPaths';
import {createPack} from '../content/createPack';
import {assertNoProblems, type Problem} from '../content/problem';
import {runCommand} from '../content/runCommand';
import {listUnitPaths, readUnit} from '../content/source/readUnit';
import {writePack} from '../content/writePack';
import {findLayoutProblems} from './findLayoutProblems';

function selectUnitPaths(
  lessonsDirectory: string,
  unitIdPrefixes: string[],
): string[] {
  const unitPaths = listUnitPaths([lessonsDirectory]);
  if (unitIdPrefixes.length === 0) {
    return unitPaths;
  }
  const problems: Problem[] = [];
  const unitIds = unitPaths.map(
    unitPath => readUnit(unitPath, problems)?.id ?? '',
  );
  assertNoProblems(problems);
  const unmatchedPrefix = unitIdPrefixes.find(
    prefix => !unitIds.some(id => id.startsWith(prefix)),
  );
  if (unmatchedPrefix !== undefined) {
    throw new Error(
      `No valid unit has an id that starts with "${unmatchedPrefix}". An id is g<grade>-<subjectId>-<slug>.`,
    );
  }
  return unitPaths.filter((_, index) =>
    unitIdPrefixes.some(prefix => unitIds[index].startsWith(prefix)),
  );
}

runCommand(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'lessons-directory': {
        type: 'string',
        default: contentPaths.lessonsDirectory,
      },
    },
  });
  const content = compileContent(
    selectUnitPaths(values['lessons-directory'], positionals),
  );
  const temporaryDirectory = await mkdtemp(
    path.join(os.tmpdir(), 'cubulici-layout-'),
  );
  try {
    const packDirectory = path.join(temporaryDirectory, 'pack');
    await writePack(createPack(content, new Map()), packDirectory);
    const problems = await findLayoutProblems(
      content.units.map(unit => unit.summary),
      packDirectory,
      path.join(temporaryDirectory, 'page'),
    );
    const exerciseCount = content.units.flatMap(unit => unit.exercises).length;
    problems.forEach(problem => console.log(problem));
    console.log(
      `Checked ${exerciseCount} exercises at 360 × 640 dp. Problems: ${problems.length}.`,
    );
    process.exitCode = problems.length === 0 ? 0 : 1;
  } finally {
    await rm(temporaryDirectory, {recursive: true});
  }
});
