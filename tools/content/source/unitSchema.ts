import * as v from 'valibot';
import {MAXIMUM_OBJECT_COUNT} from '../../../src/domain/content/exercise';
import {createListSchema} from '../../../src/domain/content/listSchema';
import {BLANK} from '../../../src/domain/content/narration';
import {createIntegerSchema} from '../../../src/domain/integerSchema';
import {glyphEntries, imageSchema, itemSchema, textSchema} from './itemSchema';

const DEFAULT_FILL_BLANK_PROMPT = 'Alege ce lipsește.';

const flagSchema = v.optional(v.boolean(), false);
const objectCountSchema = createIntegerSchema(1, MAXIMUM_OBJECT_COUNT);
const pairSchema = v.strictTuple(
  [itemSchema, itemSchema],
  'a pair has two items; inside […], quote a text that contains a comma',
);

const retryableEntries = {
  prompt: textSchema,
  hint: textSchema,
  explanation: v.optional(textSchema),
};

const optionEntries = {
  answer: itemSchema,
  distractors: createListSchema(itemSchema, 1, 3),
  image: v.optional(imageSchema),
  silent: flagSchema,
};

const sentenceSchema = v.pipe(
  textSchema,
  v.check(
    sentence => sentence.match(/_+/g)?.join() === BLANK,
    `expected exactly one blank, written ${BLANK}`,
  ),
);

const exerciseSchema = v.variant('type', [
  v.strictObject({
    type: v.literal('choice'),
    ...retryableEntries,
    ...optionEntries,
    hideLabels: flagSchema,
  }),
  v.strictObject({
    type: v.literal('trueFalse'),
    ...retryableEntries,
    answer: v.boolean(),
    image: v.optional(imageSchema),
  }),
  v.pipe(
    v.strictObject({
      type: v.literal('countTap'),
      ...retryableEntries,
      image: v.string(),
      count: objectCountSchema,
      shown: v.optional(objectCountSchema),
    }),
    v.check(
      ({count, shown = count}) => shown >= count,
      'shown is less than count',
    ),
  ),
  v.strictObject({
    type: v.literal('dragMatch'),
    ...retryableEntries,
    pairs: createListSchema(pairSchema, 2, 4),
    silent: flagSchema,
  }),
  v.pipe(
    v.strictObject({
      type: v.literal('memory'),
      prompt: textSchema,
      pairs: v.optional(createListSchema(pairSchema, 3, 8)),
      cards: v.optional(createListSchema(itemSchema, 3, 8)),
    }),
    v.check(
      ({pairs, cards}) => (pairs === undefined) !== (cards === undefined),
      'memory needs either pairs or cards',
    ),
  ),
  v.strictObject({
    type: v.literal('order'),
    ...retryableEntries,
    items: createListSchema(itemSchema, 3, 5),
    silent: flagSchema,
  }),
  v.strictObject({
    type: v.literal('fillBlank'),
    ...retryableEntries,
    ...optionEntries,
    prompt: v.optional(textSchema, DEFAULT_FILL_BLANK_PROMPT),
    sentence: sentenceSchema,
  }),
  v.strictObject({
    type: v.literal('trace'),
    ...retryableEntries,
    ...glyphEntries,
  }),
]);
export type ExerciseSource = v.InferOutput<typeof exerciseSchema>;
export type ExerciseSourceOf<Type extends ExerciseSource['type']> = Extract<
  ExerciseSource,
  {type: Type}
>;

const lessonSchema = v.strictObject({
  id: v.pipe(
    v.string(),
    v.regex(
      /^[a-z][a-zA-Z0-9]*(-[a-zA-Z0-9]+)*$/,
      'expected ASCII letters and digits joined by hyphens',
    ),
  ),
  title: textSchema,
  image: v.string(),
  intro: createListSchema(
    v.strictObject({text: textSchema, image: imageSchema}),
    1,
    6,
  ),
  passage: v.optional(textSchema),
  exercises: createListSchema(exerciseSchema, 5, 10),
});
export type LessonSource = v.InferOutput<typeof lessonSchema>;

export const unitSchema = v.strictObject({
  title: textSchema,
  lessons: v.pipe(v.array(lessonSchema), v.minLength(1)),
});
export type UnitSource = v.InferOutput<typeof unitSchema>;
