import * as v from 'valibot';
import {
  assistantFileSchema,
  commonFileSchema,
  type Assistant,
  type CommonLines,
} from '../domain/content/assistant';
import {exerciseSchema, type Exercise} from '../domain/content/exercise';
import {
  narrationLineSchema,
  type NarrationLine,
} from '../domain/content/narration';
import {
  catalogSchema,
  gradeIndexSchema,
  packPaths,
  lessonSchema,
  type Catalog,
  type Lesson,
  type Unit,
} from '../domain/content/pack';
import type {Grade} from '../domain/grade';
import {createResource, type Resource} from './resource';
import type {ContentSource} from './types';

export interface SharedContent {
  catalog: Catalog;
  commonLines: CommonLines;
}

export interface GradeContent {
  units: Unit[];
  assistant: Assistant;
}

export interface LessonLocation {
  grade: Grade;
  lessonId: string;
}

export interface LessonContent extends GradeContent {
  unit: Unit;
  lesson: Lesson;
  exercises: Exercise[];
}

export interface ContentRepository {
  sharedResource: Resource<SharedContent>;
  getGradeResource(grade: Grade): Resource<GradeContent>;
  getLessonResource(location: LessonLocation): Resource<LessonContent>;
  /** Looks `audioId` up in the files that are loaded. */
  findLine(audioId: string): NarrationLine | undefined;
}

/** Only the unit opened last stays loaded, so its lines replace the previous unit's. */
const UNIT_LINES_KEY = 'unit';

/** A unit's lessons and exercises, and any file's lines, are validated only when they are used. */
const entriesSchema = v.array(v.looseObject({id: v.string()}));
const unitEntriesSchema = v.object({
  lessons: entriesSchema,
  exercises: entriesSchema,
});

function parseEntry<Entry>(
  schema: v.GenericSchema<unknown, Entry>,
  entries: v.InferOutput<typeof entriesSchema>,
  id: string,
): Entry {
  return v.parse(
    schema,
    entries.find(entry => entry.id === id),
  );
}

export function createContentRepository(
  contentSource: ContentSource,
): ContentRepository {
  const linesByFile = new Map<string, Record<string, unknown> | undefined>();
  const gradeResources = new Map<Grade, Resource<GradeContent>>();
  let lastLesson:
    | {lessonId: string; resource: Resource<LessonContent>}
    | undefined;

  async function readFile<File>(
    path: string,
    schema: v.GenericSchema<unknown, File>,
    linesKey: string = path,
  ): Promise<File> {
    const {lines, ...file} = JSON.parse(await contentSource.readPackFile(path));
    linesByFile.set(linesKey, lines);
    return v.parse(schema, file);
  }

  async function readSharedContent(): Promise<SharedContent> {
    const [catalog, commonLines] = await Promise.all([
      readFile(packPaths.catalog, catalogSchema),
      readFile(packPaths.commonLines, commonFileSchema),
    ]);
    return {catalog, commonLines};
  }

  async function readGradeContent(grade: Grade): Promise<GradeContent> {
    const [{units}, assistant] = await Promise.all([
      readFile(packPaths.getGradeIndexPath(grade), gradeIndexSchema),
      readFile(packPaths.getAssistantPath(grade), assistantFileSchema),
    ]);
    return {units, assistant};
  }

  async function readLessonContent({
    grade,
    lessonId,
  }: LessonLocation): Promise<LessonContent> {
    const gradeContent = await getGradeResource(grade).load();
    const unit = gradeContent.units.find(({lessons}) =>
      lessons.some(({id}) => id === lessonId),
    );
    if (unit === undefined) {
      throw new Error(`Grade ${grade} has no lesson with id "${lessonId}".`);
    }
    const file = await readFile(
      packPaths.getUnitPath(unit.id),
      unitEntriesSchema,
      UNIT_LINES_KEY,
    );
    const lesson = parseEntry(lessonSchema, file.lessons, lessonId);
    const exercises = lesson.exerciseIds.map(id =>
      parseEntry(exerciseSchema, file.exercises, id),
    );
    return {...gradeContent, unit, lesson, exercises};
  }

  function getGradeResource(grade: Grade): Resource<GradeContent> {
    const resource =
      gradeResources.get(grade) ??
      createResource(() => readGradeContent(grade));
    gradeResources.set(grade, resource);
    return resource;
  }

  function getLessonResource(
    location: LessonLocation,
  ): Resource<LessonContent> {
    if (lastLesson?.lessonId !== location.lessonId) {
      lastLesson = {
        lessonId: location.lessonId,
        resource: createResource(() => readLessonContent(location)),
      };
    }
    return lastLesson.resource;
  }

  function findLine(audioId: string): NarrationLine | undefined {
    return [...linesByFile.values()]
      .map(lines => lines?.[audioId])
      .find(line => v.is(narrationLineSchema, line));
  }

  return {
    sharedResource: createResource(readSharedContent),
    getGradeResource,
    getLessonResource,
    findLine,
  };
}
