import * as v from 'valibot';
import {createIntegerSchema} from '../integerSchema';
import {figureSchema} from './figure';
import {glyphTemplateSchema} from './glyph';
import {createListSchema} from './listSchema';
import {spokenTextSchema} from './narration';

export const MAXIMUM_OBJECT_COUNT = 20;

/** A picture (`imageId`) or a drawn figure, with its Romanian screen-reader description. */
export const illustrationSchema = v.object({
  imageId: v.optional(v.string()),
  figure: v.optional(figureSchema),
  description: v.string(),
});
export type Illustration = v.InferOutput<typeof illustrationSchema>;

/** An option, tile or card: a label, an illustration or both. It is silent without `audioId`. */
const itemSchema = v.object({
  ...illustrationSchema.entries,
  label: v.optional(v.string()),
  audioId: v.optional(v.string()),
});
export type Item = v.InferOutput<typeof itemSchema>;

const pairSchema = v.object({left: itemSchema, right: itemSchema});

const optionEntries = {
  options: createListSchema(itemSchema, 2, 4),
  correctIndex: createIntegerSchema(0, 3),
};

const promptEntries = {
  id: v.string(),
  promptText: v.string(),
  promptAudioId: v.string(),
};

/** Every type except memory, which cannot be answered wrongly. */
const retryableEntries = {
  ...promptEntries,
  hintText: v.string(),
  hintAudioId: v.string(),
  /** The author's explanation, shown and spoken after the second wrong attempt. */
  explanation: v.optional(spokenTextSchema),
  /** The lines that voice the right answer when there is no explanation. */
  answerLines: v.array(spokenTextSchema),
};

export const exerciseSchema = v.variant('type', [
  v.object({
    ...retryableEntries,
    type: v.literal('choice'),
    illustration: v.optional(illustrationSchema),
    payload: v.object({
      ...optionEntries,
      areLabelsHidden: v.optional(v.boolean()),
    }),
  }),
  v.object({
    ...retryableEntries,
    type: v.literal('trueFalse'),
    illustration: v.optional(illustrationSchema),
    payload: v.object({answer: v.boolean()}),
  }),
  v.object({
    ...retryableEntries,
    type: v.literal('countTap'),
    payload: v.object({
      objectImageId: v.string(),
      objectDescription: v.string(),
      count: createIntegerSchema(1, MAXIMUM_OBJECT_COUNT),
      displayedObjectCount: v.optional(
        createIntegerSchema(1, MAXIMUM_OBJECT_COUNT),
      ),
    }),
  }),
  v.object({
    ...retryableEntries,
    type: v.literal('dragMatch'),
    payload: v.object({pairs: createListSchema(pairSchema, 2, 4)}),
  }),
  v.object({
    ...promptEntries,
    type: v.literal('memory'),
    payload: v.object({pairs: createListSchema(pairSchema, 3, 8)}),
  }),
  v.object({
    ...retryableEntries,
    type: v.literal('order'),
    payload: v.object({items: createListSchema(itemSchema, 3, 5)}),
  }),
  v.object({
    ...retryableEntries,
    type: v.literal('fillBlank'),
    illustration: v.optional(illustrationSchema),
    payload: v.object({
      ...optionEntries,
      sentence: v.string(),
      sentenceAudioId: v.string(),
    }),
  }),
  v.object({
    ...retryableEntries,
    type: v.literal('trace'),
    payload: glyphTemplateSchema,
  }),
]);
export type Exercise = v.InferOutput<typeof exerciseSchema>;
export type ExerciseType = Exercise['type'];
export type ExerciseOf<Type extends ExerciseType> = Extract<
  Exercise,
  {type: Type}
>;

export const EXERCISE_TYPES: ExerciseType[] = exerciseSchema.options.map(
  option => option.entries.type.literal,
);

/** Two items with the same value look the same and are interchangeable. */
export function getItemValue({label, imageId, figure}: Item): string {
  return JSON.stringify([label, imageId, figure]);
}
