import path from 'node:path';
import * as v from 'valibot';
import {
  COMMON_LINE_NAMES,
  MAXIMUM_SPOKEN_STREAK,
  PHRASE_EVENTS,
} from '../../../src/domain/content/assistant';
import {GRADES} from '../../../src/domain/grade';
import {hueSchema} from '../../../src/domain/hue';
import {SUBJECT_IDS} from '../../../src/domain/subject';
import {contentPaths} from '../contentPaths';
import {formatProblems, type Problem} from '../problem';
import {textSchema} from './itemSchema';
import {readSourceFile, type SourceFile} from './readSourceFile';

const subjectsSchema = v.strictObject(
  v.entriesFromList(
    SUBJECT_IDS,
    v.strictObject({title: textSchema, icon: v.string(), hue: hueSchema}),
  ),
);

const assistantSchema = v.strictObject({
  displayName: v.string(),
  role: v.string(),
  spriteSet: v.string(),
  phrases: v.strictObject(
    v.entriesFromList(
      PHRASE_EVENTS,
      v.pipe(v.array(textSchema), v.minLength(1)),
    ),
  ),
});

const commonSchema = v.strictObject({
  namedLines: v.strictObject(v.entriesFromList(COMMON_LINE_NAMES, textSchema)),
  streakLines: v.pipe(v.array(textSchema), v.length(MAXIMUM_SPOKEN_STREAK)),
});

/** The sources that belong to no lesson. */
export interface SharedSources {
  subjects: SourceFile<v.InferOutput<typeof subjectsSchema>>;
  common: SourceFile<v.InferOutput<typeof commonSchema>>;
  /** Indexed by grade. */
  assistants: SourceFile<v.InferOutput<typeof assistantSchema>>[];
}

/** Throws when a file is invalid, because no lesson compiles without them. */
export function readSharedSources(): SharedSources {
  const {assistantsDirectory, subjectsFile} = contentPaths;
  const problems: Problem[] = [];
  const subjects = readSourceFile(subjectsFile, subjectsSchema, problems);
  const commonPath = path.join(assistantsDirectory, 'common.yaml');
  const common = readSourceFile(commonPath, commonSchema, problems);
  const assistants = GRADES.flatMap(grade => {
    const filePath = path.join(assistantsDirectory, `grade-${grade}.yaml`);
    return readSourceFile(filePath, assistantSchema, problems) ?? [];
  });
  if (subjects === undefined || common === undefined || problems.length > 0) {
    throw new Error(formatProblems(problems));
  }
  return {subjects, common, assistants};
}
