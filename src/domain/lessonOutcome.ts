import {formatCalendarDate} from './calendarDate';
import type {Progress} from './progress';
import {computeLessonScore, type ExerciseScore} from './scoring';
import {getVisibleStreak, updateStreak} from './streak';

/** What one finished play earned. */
export interface LessonOutcome {
  score: number;
  starCount: number;
  xp: number;
  /** Null when the lesson had not been finished before. */
  previousBestStars: number | null;
  streakCount: number;
  /** Whether `streakCount` differs from the streak shown before the lesson. */
  hasStreakChanged: boolean;
}

/** Returns `progress` with one more finished play of `lessonId`, and its outcome. */
export function recordLesson(
  {stats, results}: Progress,
  lessonId: string,
  exerciseScores: readonly ExerciseScore[],
  finishTime: Date,
): {progress: Progress; outcome: LessonOutcome} {
  const {score, starCount, xp} = computeLessonScore([...exerciseScores]);
  const currentDate = formatCalendarDate(finishTime);
  const previousResult = results[lessonId];
  const updatedStats = {...updateStreak(stats, currentDate), xp: stats.xp + xp};
  const result = {
    profileId: stats.profileId,
    lessonId,
    bestStars: Math.max(previousResult?.bestStars ?? 0, starCount),
    lastScore: score,
    attempts: (previousResult?.attempts ?? 0) + 1,
    completedAt: finishTime.toISOString(),
  };
  return {
    progress: {stats: updatedStats, results: {...results, [lessonId]: result}},
    outcome: {
      score,
      starCount,
      xp,
      previousBestStars: previousResult?.bestStars ?? null,
      streakCount: updatedStats.streakCount,
      hasStreakChanged:
        updatedStats.streakCount !== getVisibleStreak(stats, currentDate),
    },
  };
}
