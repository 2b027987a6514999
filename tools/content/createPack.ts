import * as v from 'valibot';
import {
  assistantFileSchema,
  commonFileSchema,
} from '../../src/domain/content/assistant';
import {
  narrationLineSchema,
  type NarrationLine,
} from '../../src/domain/content/narration';
import {
  catalogSchema,
  gradeIndexSchema,
  INTERFACE_IMAGE_IDS,
  PACK_FORMAT_VERSION,
  packPaths,
  unitFileSchema,
  type Catalog,
} from '../../src/domain/content/pack';
import {GRADES} from '../../src/domain/grade';
import {SUBJECT_IDS} from '../../src/domain/subject';
import type {CompiledUnit} from './compile/compileUnit';
import type {CompiledLine} from './compile/FileCompiler';
import type {CompiledContent} from './compileContent';
import {hashText} from './hashText';

/** Both maps are keyed by a path relative to the pack directory. */
export interface Pack {
  jsonTexts: Map<string, string>;
  pictureSourcePaths: Map<string, string>;
}

function listCourses(units: CompiledUnit[]): Catalog['courses'] {
  return GRADES.flatMap(grade =>
    SUBJECT_IDS.map(subjectId => ({
      grade,
      subjectId,
      lessonIds: units
        .filter(
          ({file}) => file.grade === grade && file.subjectId === subjectId,
        )
        .flatMap(unit => unit.lessons.map(lesson => lesson.id)),
    })),
  ).filter(course => course.lessonIds.length > 0);
}

function listTitleLines({summary, lines}: CompiledUnit): CompiledLine[] {
  return [summary, ...summary.lessons].flatMap(
    ({titleAudioId}) => lines.get(titleAudioId) ?? [],
  );
}

function mapPictureSourcePaths(content: CompiledContent): Map<string, string> {
  const imageIds = new Set([
    ...INTERFACE_IMAGE_IDS,
    ...[content.subjects, ...content.units].flatMap(file => [...file.imageIds]),
  ]);
  return new Map(
    [...imageIds].map(imageId => {
      const picture = content.pictures.get(imageId);
      if (picture === undefined) {
        throw new Error(`Unknown picture "${imageId}".`);
      }
      return [packPaths.getImagePath(imageId), picture.filePath];
    }),
  );
}

/** Lays `content` out as pack files, each validated by the schema that the app loads it with. */
export function createPack(
  content: CompiledContent,
  wordTimingsById: Map<string, NarrationLine['wordTimings']>,
): Pack {
  const jsonTexts = new Map<string, string>();

  function addFile<File extends object>(
    packPath: string,
    schema: v.GenericSchema<unknown, File>,
    fields: File,
    compiledLines: Iterable<CompiledLine>,
  ): void {
    const lines: Record<string, NarrationLine> = {};
    for (const {audioId, text, spokenSegments} of compiledLines) {
      const wordTimings = wordTimingsById.get(audioId) ?? null;
      lines[audioId] = v.parse(narrationLineSchema, {
        text,
        spokenSegments,
        wordTimings,
      });
    }
    jsonTexts.set(
      packPath,
      JSON.stringify({...v.parse(schema, fields), lines}),
    );
  }

  const {common, assistants, subjects, units} = content;
  addFile(
    packPaths.commonLines,
    commonFileSchema,
    common.content,
    common.lines.values(),
  );
  for (const assistant of assistants) {
    addFile(
      packPaths.getAssistantPath(assistant.content.grade),
      assistantFileSchema,
      assistant.content,
      assistant.lines.values(),
    );
  }
  for (const {file, lessons, exercises, lines} of units) {
    addFile(
      packPaths.getUnitPath(file.id),
      unitFileSchema,
      {lessons, exercises},
      lines.values(),
    );
  }
  for (const grade of GRADES) {
    const gradeUnits = units.filter(unit => unit.file.grade === grade);
    addFile(
      packPaths.getGradeIndexPath(grade),
      gradeIndexSchema,
      {grade, units: gradeUnits.map(unit => unit.summary)},
      gradeUnits.flatMap(listTitleLines),
    );
  }
  addFile(
    packPaths.catalog,
    catalogSchema,
    {
      formatVersion: PACK_FORMAT_VERSION,
      contentVersion: hashText(
        [JSON.stringify(subjects.content), ...jsonTexts.values()].join('\n'),
      ),
      subjects: subjects.content,
      courses: listCourses(units),
    },
    subjects.lines.values(),
  );
  return {jsonTexts, pictureSourcePaths: mapPictureSourcePaths(content)};
}
