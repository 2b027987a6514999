import type {Grade} from '../../src/domain/grade';
import {SUBJECT_IDS} from '../../src/domain/subject';
import {
  compileSharedSources,
  type CompiledSharedSources,
} from './compile/compileSharedSources';
import {compileUnit, type CompiledUnit} from './compile/compileUnit';
import type {CompiledLine, FileAssets} from './compile/FileCompiler';
import {contentPaths} from './contentPaths';
import {loadPictureLibrary, type PictureLibrary} from './pictures';
import {assertNoProblems, type Problem} from './problem';
import {findDuplicates, listDeclarations} from './source/declarations';
import {readSharedSources} from './source/readSharedSources';
import {listUnitPaths, readUnit} from './source/readUnit';

export interface CompiledContent extends CompiledSharedSources {
  /** Sorted by grade, subject and order. */
  units: CompiledUnit[];
  pictures: PictureLibrary;
}

export interface ContentLine extends CompiledLine {
  /** The lowest grade whose lessons use the line; null when it is used outside lessons. */
  grade: Grade | null;
  /** The display name of the first assistant that says the line. */
  assistantName: string | null;
}

/** Compiles the shared sources and the valid files of `unitPaths`, and appends failures to `problems`. */
export function compileSources(
  unitPaths: string[],
  problems: Problem[],
): CompiledContent {
  const pictures = loadPictureLibrary();
  const sharedSources = readSharedSources();
  const {namedLines} = sharedSources.common.source;
  const files = unitPaths
    .flatMap(unitPath => readUnit(unitPath, problems) ?? [])
    .sort(
      (first, second) =>
        first.grade - second.grade ||
        SUBJECT_IDS.indexOf(first.subjectId) -
          SUBJECT_IDS.indexOf(second.subjectId) ||
        first.order - second.order,
    );
  problems.push(...findDuplicates(files.flatMap(listDeclarations)));
  return {
    ...compileSharedSources(sharedSources, pictures, problems),
    units: files.map(file => compileUnit(file, pictures, namedLines, problems)),
    pictures,
  };
}

/** Compiles the unit files and directories `inputPaths`, or throws an error that lists every problem. */
export function compileContent(
  inputPaths: string | string[] = contentPaths.lessonsDirectory,
): CompiledContent {
  const problems: Problem[] = [];
  const content = compileSources(listUnitPaths([inputPaths].flat()), problems);
  assertNoProblems(problems);
  return content;
}

/** Returns each distinct line of `content`: the shared lines, then the lessons' lines by grade. */
export function listContentLines(content: CompiledContent): ContentLine[] {
  const linesById = new Map<string, ContentLine>();
  function addLines(
    {lines}: FileAssets,
    grade: Grade | null,
    assistantName: string | null,
  ): void {
    for (const [audioId, line] of lines) {
      if (!linesById.has(audioId)) {
        linesById.set(audioId, {...line, grade, assistantName});
      }
    }
  }

  addLines(content.common, null, null);
  addLines(content.subjects, null, null);
  for (const assistant of content.assistants) {
    addLines(assistant, null, assistant.content.displayName);
  }
  for (const unit of content.units) {
    addLines(unit, unit.summary.grade, null);
  }
  return [...linesById.values()];
}
