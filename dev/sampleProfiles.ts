import {subDays} from 'date-fns/subDays';
import {formatCalendarDate} from '../src/domain/calendarDate';
import type {Catalog} from '../src/domain/content/pack';
import type {Grade} from '../src/domain/grade';
import {HUES} from '../src/domain/hue';
import type {ProfileSeed} from './fakes/createStorageEntries';

interface SampleChild {
  name: string;
  grade: Grade;
  streakCount: number;
  /** Null for a child who has not played. */
  idleDayCount: number | null;
}

/** Two of the names have the maximum length, one of them without a break. */
const SAMPLE_CHILDREN: SampleChild[] = [
  {name: 'Ana', grade: 1, streakCount: 4, idleDayCount: 1},
  {name: 'Matei', grade: 4, streakCount: 12, idleDayCount: 0},
  {name: 'Ilinca', grade: 0, streakCount: 0, idleDayCount: null},
  {name: 'Alexandra-Maria Ștef', grade: 3, streakCount: 120, idleDayCount: 0},
  {name: 'MaximilianConstantin', grade: 2, streakCount: 2, idleDayCount: 9},
  {name: 'Ștefan', grade: 2, streakCount: 1, idleDayCount: 0},
  {name: 'Ioana', grade: 0, streakCount: 21, idleDayCount: 1},
  {name: 'Clasa a III-a B', grade: 3, streakCount: 3, idleDayCount: 1},
];

const SAMPLE_RESULTS = [
  {bestStars: 3, lastScore: 100},
  {bestStars: 2, lastScore: 75},
  {bestStars: 3, lastScore: 90},
  {bestStars: 1, lastScore: 50},
];

/** Returns eight profiles with results for the first lessons in `catalog`. */
export function createSampleProfiles(
  catalog: Catalog,
  currentTime: Date,
): ProfileSeed[] {
  return SAMPLE_CHILDREN.map(
    ({name, grade, streakCount, idleDayCount}, index) => {
      const profile = {name, grade, avatarColor: HUES[index]};
      if (idleDayCount === null) {
        return profile;
      }
      const results = listPlayedLessonIds(catalog, grade).map(
        (lessonId, lessonIndex) =>
          [
            lessonId,
            SAMPLE_RESULTS[lessonIndex % SAMPLE_RESULTS.length],
          ] as const,
      );
      return {
        ...profile,
        allGrades: grade === 3,
        results: Object.fromEntries(results),
        stats: {
          xp: results.reduce((xp, [, {lastScore}]) => xp + lastScore, 0),
          streakCount,
          bestStreak: streakCount,
          lastActiveDate: formatCalendarDate(
            subDays(currentTime, idleDayCount),
          ),
        },
        assistantHistory: {introducedGrades: [grade]},
      };
    },
  );
}

/** Half of the first subject, a third of the second, and so on. */
function listPlayedLessonIds(catalog: Catalog, grade: Grade): string[] {
  return catalog.courses
    .filter(course => course.grade === grade)
    .flatMap(({lessonIds}, index) =>
      lessonIds.slice(0, Math.round(lessonIds.length / (index + 2))),
    );
}
