import * as v from 'valibot';
import {gradeSchema, type Grade} from '../grade';
import {hueSchema} from '../hue';
import {subjectIdSchema, type SubjectId} from '../subject';
import {exerciseSchema, illustrationSchema} from './exercise';
import {createListSchema} from './listSchema';
import {spokenTextSchema, type SpokenText} from './narration';

export const PACK_FORMAT_VERSION = 1;

/** Paths relative to the pack directory. */
export const packPaths = {
  catalog: 'catalog.json',
  commonLines: 'common.json',
  getAssistantPath: (grade: Grade): string => `assistants/${grade}.json`,
  getGradeIndexPath: (grade: Grade): string => `grades/${grade}.json`,
  getUnitPath: (unitId: string): string => `units/${unitId}.json`,
  getImagePath: (imageId: string): string => `images/${imageId}.webp`,
};

/** Returns the path of a clip relative to the audio directory. */
export function getClipPath(audioId: string): string {
  return `${audioId.slice(0, 2)}/${audioId}.mp3`;
}

/** The pictures that screens show outside lessons; the pack always contains them. */
export const INTERFACE_IMAGE_IDS = [
  'books',
  'locked',
  'airplane',
  'hourglass_not_done',
  'star',
  'trophy',
  'backhand_index_pointing_up',
  'wastebasket',
  'counterclockwise_arrows_button',
] as const;

const titleEntries = {title: v.string(), titleAudioId: v.string()};

const subjectSchema = v.object({
  id: subjectIdSchema,
  ...titleEntries,
  grades: v.array(gradeSchema),
  icon: v.string(),
  hue: hueSchema,
});
export type Subject = v.InferOutput<typeof subjectSchema>;

export const catalogSchema = v.object({
  formatVersion: v.literal(PACK_FORMAT_VERSION),
  /** A hash of the pack's content. */
  contentVersion: v.string(),
  subjects: v.array(subjectSchema),
  /** One element for each grade and subject that has lessons. */
  courses: v.array(
    v.object({
      grade: gradeSchema,
      subjectId: subjectIdSchema,
      lessonIds: v.array(v.string()),
    }),
  ),
});
export type Catalog = v.InferOutput<typeof catalogSchema>;

const lessonSummarySchema = v.object({
  id: v.string(),
  ...titleEntries,
  imageId: v.string(),
});
export type LessonSummary = v.InferOutput<typeof lessonSummarySchema>;

const unitSchema = v.object({
  id: v.string(),
  subjectId: subjectIdSchema,
  grade: gradeSchema,
  order: v.number(),
  ...titleEntries,
  lessons: v.array(lessonSummarySchema),
});
export type Unit = v.InferOutput<typeof unitSchema>;

export const gradeIndexSchema = v.object({
  grade: gradeSchema,
  /** Sorted by subject, then by `order`. */
  units: v.array(unitSchema),
});

const introCardSchema = v.object({
  ...spokenTextSchema.entries,
  illustration: illustrationSchema,
});

export const lessonSchema = v.object({
  ...lessonSummarySchema.entries,
  unitId: v.string(),
  order: v.number(),
  /** The clip of the first intro card. */
  introAudioId: v.string(),
  introCards: createListSchema(introCardSchema, 1, 6),
  /** A text to read, available throughout the lesson's exercises. */
  passage: v.optional(spokenTextSchema),
  exerciseIds: createListSchema(v.string(), 5, 10),
});
export type Lesson = v.InferOutput<typeof lessonSchema>;

export const unitFileSchema = v.object({
  lessons: v.array(lessonSchema),
  exercises: v.array(exerciseSchema),
});
export type UnitFile = v.InferOutput<typeof unitFileSchema>;

export function getTitleLine({
  title,
  titleAudioId,
}: {
  title: string;
  titleAudioId: string;
}): SpokenText {
  return {text: title, audioId: titleAudioId};
}

export function getSubject(catalog: Catalog, subjectId: SubjectId): Subject {
  const subject = catalog.subjects.find(({id}) => id === subjectId);
  if (subject === undefined) {
    throw new Error(`The catalog has no subject with id "${subjectId}".`);
  }
  return subject;
}
