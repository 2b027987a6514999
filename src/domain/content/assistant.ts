import * as v from 'valibot';
import {gradeSchema} from '../grade';
import {spokenTextSchema} from './narration';

/** The events for which every assistant has lines of its own. */
export const PHRASE_EVENTS = [
  'introduction',
  'greetingMorning',
  'greetingAfternoon',
  'greetingEvening',
  'welcomeBack',
  'joke',
  'allCompleted',
  'lockedLesson',
  'demonstrateChoice',
  'demonstrateTrueFalse',
  'demonstrateCountTap',
  'demonstrateDragMatch',
  'demonstrateMemory',
  'demonstrateOrder',
  'demonstrateFillBlank',
  'demonstrateTrace',
  'idleNudge',
  'praise',
  'praiseSecondAttempt',
  'praiseThreeInARow',
  'encouragement',
  'answerShown',
  'resultZeroStars',
  'resultOneStar',
  'resultTwoStars',
  'resultThreeStars',
  'newBest',
  'unitFinished',
  'practiceOffer',
  'practiceFinished',
] as const;
export type PhraseEvent = (typeof PHRASE_EVENTS)[number];

export const assistantFileSchema = v.object({
  grade: gradeSchema,
  displayName: v.string(),
  role: v.string(),
  spriteSet: v.string(),
  phrases: v.object(
    v.entriesFromList(
      PHRASE_EVENTS,
      v.pipe(v.array(spokenTextSchema), v.minLength(1)),
    ),
  ),
});
export type Assistant = v.InferOutput<typeof assistantFileSchema>;

/** The interface lines that all assistants share. */
export const COMMON_LINE_NAMES = [
  'trueFalseQuestion',
  'trueOption',
  'falseOption',
  'exitQuestion',
  'exitWarning',
  'exitInstruction',
  'startInstruction',
  'nextCardInstruction',
  'continueInstruction',
  'retryInstruction',
  'homeInstruction',
  'subjectInstruction',
  'pickerInstruction',
  'gradeBrowserInstruction',
  'nextLessonInstruction',
  'repeatInstruction',
  'homeButtonInstruction',
  'lessonUnreadable',
  'rateSample',
  'longStreak',
] as const;

/** Streaks above this length are announced without their number. */
export const MAXIMUM_SPOKEN_STREAK = 100;

export const commonFileSchema = v.object({
  namedLines: v.object(v.entriesFromList(COMMON_LINE_NAMES, spokenTextSchema)),
  /** Element `n - 1` says the number `n`. */
  numberLines: v.array(spokenTextSchema),
  /** Element `n - 1` announces a streak of `n` days. */
  streakLines: v.array(spokenTextSchema),
});
export type CommonLines = v.InferOutput<typeof commonFileSchema>;
