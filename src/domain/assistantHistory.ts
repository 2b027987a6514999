import * as v from 'valibot';
import {calendarDateSchema} from './calendarDate';
import {EXERCISE_TYPES} from './content/exercise';
import {gradeSchema} from './grade';

/** What the assistants have already said to one profile. */
export const assistantHistorySchema = v.object({
  introducedGrades: v.array(gradeSchema),
  demonstratedTypes: v.array(v.picklist(EXERCISE_TYPES)),
  /** The phrases played in the current round of each event, oldest first. */
  playedAudioIds: v.array(v.string()),
  lastVisitDate: v.nullable(calendarDateSchema),
});
export type AssistantHistory = v.InferOutput<typeof assistantHistorySchema>;

export const EMPTY_ASSISTANT_HISTORY: AssistantHistory = {
  introducedGrades: [],
  demonstratedTypes: [],
  playedAudioIds: [],
  lastVisitDate: null,
};
