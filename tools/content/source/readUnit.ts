import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {GRADES, type Grade} from '../../../src/domain/grade';
import {
  getSubjectGrades,
  SUBJECT_IDS,
  type SubjectId,
} from '../../../src/domain/subject';
import type {Problem} from '../problem';
import {readSourceFile, type SourceFile} from './readSourceFile';
import {unitSchema, type UnitSource} from './unitSchema';

/** What the path of a unit file says about the unit. */
interface UnitPlacement {
  id: string;
  grade: Grade;
  subjectId: SubjectId;
  order: number;
}

export type UnitSourceFile = SourceFile<UnitSource> & UnitPlacement;

/** Expands files and directories to the sorted, absolute paths of their unit files. */
export function listUnitPaths(inputPaths: string[]): string[] {
  const unitPaths = inputPaths.flatMap(inputPath =>
    statSync(inputPath).isDirectory()
      ? readdirSync(inputPath, {recursive: true, encoding: 'utf8'})
          .filter(name => /\.ya?ml$/i.test(name))
          .map(name => path.resolve(inputPath, name))
      : [path.resolve(inputPath)],
  );
  return [...new Set(unitPaths)].sort();
}

function parseUnitPath(filePath: string): UnitPlacement | undefined {
  const [gradeName, subjectName, fileName] = filePath.split(path.sep).slice(-3);
  const grade = GRADES.find(candidate => gradeName === `grade-${candidate}`);
  const subjectId = SUBJECT_IDS.find(candidate => candidate === subjectName);
  const match = /^(\d\d)-([a-z0-9-]+)\.yaml$/.exec(fileName);
  if (grade === undefined || subjectId === undefined || match === null) {
    return undefined;
  }
  const [, order, slug] = match;
  const id = `g${grade}-${subjectId}-${slug}`;
  return {id, grade, subjectId, order: Number(order)};
}

/** Reads a unit file. On failure, appends to `problems` and returns undefined. */
export function readUnit(
  filePath: string,
  problems: Problem[],
): UnitSourceFile | undefined {
  const placement = parseUnitPath(filePath);
  if (placement === undefined) {
    const message = `expected the path grade-<0…4>/<subjectId>/<two digits>-<lower-case ASCII slug>.yaml, with subjectId one of ${SUBJECT_IDS.join(
      ', ',
    )}`;
    problems.push({filePath, line: 1, message});
    return undefined;
  }
  const {grade, subjectId} = placement;
  if (!getSubjectGrades(subjectId).includes(grade)) {
    const message = `subject ${subjectId} is not taught in grade ${grade}`;
    problems.push({filePath, line: 1, message});
    return undefined;
  }
  const file = readSourceFile(filePath, unitSchema, problems);
  return file && {...file, ...placement};
}
