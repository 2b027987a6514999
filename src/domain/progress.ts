import * as v from 'valibot';
import {calendarDateSchema} from './calendarDate';
import {createIntegerSchema} from './integerSchema';

export const progressStatsSchema = v.object({
  profileId: v.string(),
  xp: createIntegerSchema(0),
  streakCount: createIntegerSchema(0),
  bestStreak: createIntegerSchema(0),
  /** Null until the first lesson is finished. */
  lastActiveDate: v.nullable(calendarDateSchema),
  /** The date of the last lesson, when that is before `lastActiveDate`. */
  clockRollbackDate: v.optional(calendarDateSchema),
});
export type ProgressStats = v.InferOutput<typeof progressStatsSchema>;

const lessonResultSchema = v.object({
  profileId: v.string(),
  lessonId: v.string(),
  bestStars: createIntegerSchema(0, 3),
  lastScore: createIntegerSchema(0, 100),
  /** The number of finished plays. */
  attempts: createIntegerSchema(1),
  /** The ISO timestamp of the last finished play. */
  completedAt: v.string(),
});
export type LessonResult = v.InferOutput<typeof lessonResultSchema>;

export const lessonResultsSchema = v.record(v.string(), lessonResultSchema);
/** One profile's results, keyed by lesson id. */
export type LessonResults = Record<string, LessonResult | undefined>;

export interface Progress {
  stats: ProgressStats;
  results: LessonResults;
}

export function createEmptyProgress(profileId: string): Progress {
  return {
    stats: {
      profileId,
      xp: 0,
      streakCount: 0,
      bestStreak: 0,
      lastActiveDate: null,
    },
    results: {},
  };
}

export function getBestStars(results: LessonResults, lessonId: string): number {
  return results[lessonId]?.bestStars ?? 0;
}

export function isLessonCompleted(
  results: LessonResults,
  lessonId: string,
): boolean {
  return getBestStars(results, lessonId) > 0;
}
