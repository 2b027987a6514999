import {getPreviousDate} from './calendarDate';
import type {ProgressStats} from './progress';

/** Returns `stats` after a lesson finished on `currentDate` (`YYYY-MM-DD`). */
export function updateStreak(
  stats: ProgressStats,
  currentDate: string,
): ProgressStats {
  const streakCount = computeStreakCount(stats, currentDate);
  const isRollback = isClockRolledBack(stats, currentDate);
  return {
    ...stats,
    streakCount,
    bestStreak: Math.max(stats.bestStreak, streakCount),
    lastActiveDate: isRollback ? stats.lastActiveDate : currentDate,
    clockRollbackDate: isRollback ? currentDate : undefined,
  };
}

/** Returns 0 when `lastActiveDate` is before the day preceding `currentDate`. */
export function getVisibleStreak(
  stats: ProgressStats,
  currentDate: string,
): number {
  const isAlive =
    stats.lastActiveDate !== null &&
    stats.lastActiveDate >= getPreviousDate(currentDate);
  return isAlive ? stats.streakCount : 0;
}

function isClockRolledBack(stats: ProgressStats, currentDate: string): boolean {
  return stats.lastActiveDate !== null && currentDate < stats.lastActiveDate;
}

function computeStreakCount(stats: ProgressStats, currentDate: string): number {
  const previousDate = getPreviousDate(currentDate);
  if (isClockRolledBack(stats, currentDate)) {
    // Consecutive days still count, so a lastActiveDate far in the future
    // cannot freeze the streak.
    return stats.clockRollbackDate === previousDate
      ? stats.streakCount + 1
      : stats.streakCount;
  }
  if (stats.lastActiveDate === currentDate) {
    return stats.streakCount;
  }
  return stats.lastActiveDate === previousDate ? stats.streakCount + 1 : 1;
}
