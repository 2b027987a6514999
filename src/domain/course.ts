import type {Catalog, LessonSummary, Subject, Unit} from './content/pack';
import type {Grade} from './grade';
import type {Profile} from './profile';
import {getBestStars, isLessonCompleted, type LessonResults} from './progress';
import type {SubjectId} from './subject';

const MAXIMUM_STAR_COUNT = 3;
const MAXIMUM_PRACTICE_LESSON_COUNT = 5;
/** A last score from this value up earns every star and needs no practice. */
const MASTERY_SCORE = 90;

const knownLessonIdsByCatalog = new WeakMap<Catalog, Set<string>>();

/** A lesson with the unit that contains it. */
interface UnitLesson {
  unit: Unit;
  lesson: LessonSummary;
}

type PracticeLesson = UnitLesson & {lastScore: number};

export interface Completion {
  completedCount: number;
  lessonCount: number;
  /** An integer that is 0 only with no lesson completed and 100 only with all. */
  percentage: number;
}

type LessonAccess = Pick<Profile, 'allLessonsOpen'>;
type SubjectAccess = Pick<Profile, 'religionHidden'>;

/** Returns the subjects of `grade` that have lessons and that `profile` shows. */
export function getVisibleSubjects(
  catalog: Catalog,
  grade: Grade,
  profile: SubjectAccess,
): Subject[] {
  return catalog.subjects.filter(
    subject =>
      subject.grades.includes(grade) &&
      isSubjectShown(subject.id, profile) &&
      getCourseLessonIds(catalog, grade, subject.id).length > 0,
  );
}

export function isLessonOpen(
  unit: Unit,
  lessonId: string,
  results: LessonResults,
  profile: LessonAccess,
): boolean {
  const index = unit.lessons.findIndex(lesson => lesson.id === lessonId);
  if (index === -1) {
    return false;
  }
  return (
    profile.allLessonsOpen ||
    index === 0 ||
    isLessonCompleted(results, lessonId) ||
    isLessonCompleted(results, unit.lessons[index - 1].id)
  );
}

/**
 * Returns the first lesson without a star in the subject played last, then in
 * the other subjects, then the lesson with the fewest stars. Returns null when
 * every lesson of `units` has every star. The lesson is always open, because
 * all lessons before it in its unit have a star.
 */
export function findContinueLesson(
  units: readonly Unit[],
  results: LessonResults,
  profile: SubjectAccess,
): UnitLesson | null {
  const lessons = listShownLessons(units, profile);
  const lastSubjectId = findLastPlayedSubjectId(lessons, results);
  const candidates = [
    ...lessons.filter(({unit}) => unit.subjectId === lastSubjectId),
    ...lessons.filter(({unit}) => unit.subjectId !== lastSubjectId),
  ];
  const starCounts = candidates.map(({lesson}) =>
    getBestStars(results, lesson.id),
  );
  const fewestStars = Math.min(...starCounts);
  return fewestStars < MAXIMUM_STAR_COUNT
    ? candidates[starCounts.indexOf(fewestStars)]
    : null;
}

/**
 * Returns the lesson after `lessonId` in its subject, which can be in the next
 * unit. Returns null when that lesson is locked or does not exist.
 */
export function findNextLesson(
  units: readonly Unit[],
  lessonId: string,
  results: LessonResults,
  profile: LessonAccess,
): UnitLesson | null {
  const lessons = listLessons(units);
  const index = lessons.findIndex(({lesson}) => lesson.id === lessonId);
  if (index === -1 || index === lessons.length - 1) {
    return null;
  }
  const next = lessons[index + 1];
  const isAvailable =
    next.unit.subjectId === lessons[index].unit.subjectId &&
    isLessonOpen(next.unit, next.lesson.id, results, profile);
  return isAvailable ? next : null;
}

export function getSubjectCompletion(
  catalog: Catalog,
  grade: Grade,
  subjectId: SubjectId,
  results: LessonResults,
): Completion {
  const lessonIds = getCourseLessonIds(catalog, grade, subjectId);
  const completedCount = lessonIds.filter(lessonId =>
    isLessonCompleted(results, lessonId),
  ).length;
  return {
    completedCount,
    lessonCount: lessonIds.length,
    percentage:
      completedCount === 0
        ? 0
        : Math.max(1, Math.floor((completedCount * 100) / lessonIds.length)),
  };
}

/** Sums the stars of every grade, leaving out lessons that `catalog` lacks. */
export function getTotalStars(
  catalog: Catalog,
  results: LessonResults,
): number {
  const knownLessonIds = getKnownLessonIds(catalog);
  let starCount = 0;
  for (const lessonId in results) {
    if (knownLessonIds.has(lessonId)) {
      starCount += results[lessonId]?.bestStars ?? 0;
    }
  }
  return starCount;
}

/** Returns the played lessons with the lowest last scores, lowest first. */
export function findPracticeLessons(
  units: readonly Unit[],
  results: LessonResults,
  profile: SubjectAccess,
): PracticeLesson[] {
  const lowest: PracticeLesson[] = [];
  // A lesson enters the list only with a score below this limit, which falls once the list is full.
  let scoreLimit = MASTERY_SCORE;
  for (const unit of units.filter(({subjectId}) =>
    isSubjectShown(subjectId, profile),
  )) {
    for (const lesson of unit.lessons) {
      const lastScore = results[lesson.id]?.lastScore ?? MASTERY_SCORE;
      if (lastScore < scoreLimit) {
        lowest.push({unit, lesson, lastScore});
        lowest.sort((first, second) => first.lastScore - second.lastScore);
        lowest.splice(MAXIMUM_PRACTICE_LESSON_COUNT);
        scoreLimit =
          lowest[MAXIMUM_PRACTICE_LESSON_COUNT - 1]?.lastScore ?? MASTERY_SCORE;
      }
    }
  }
  return lowest;
}

function isSubjectShown(subjectId: SubjectId, profile: SubjectAccess): boolean {
  return !(subjectId === 'religion' && profile.religionHidden);
}

function getCourseLessonIds(
  catalog: Catalog,
  grade: Grade,
  subjectId: SubjectId,
): string[] {
  return (
    catalog.courses.find(
      course => course.grade === grade && course.subjectId === subjectId,
    )?.lessonIds ?? []
  );
}

function getKnownLessonIds(catalog: Catalog): Set<string> {
  const lessonIds =
    knownLessonIdsByCatalog.get(catalog) ??
    new Set(catalog.courses.flatMap(course => course.lessonIds));
  knownLessonIdsByCatalog.set(catalog, lessonIds);
  return lessonIds;
}

function listLessons(units: readonly Unit[]): UnitLesson[] {
  return units.flatMap(unit => unit.lessons.map(lesson => ({unit, lesson})));
}

function listShownLessons(
  units: readonly Unit[],
  profile: SubjectAccess,
): UnitLesson[] {
  return listLessons(
    units.filter(unit => isSubjectShown(unit.subjectId, profile)),
  );
}

function findLastPlayedSubjectId(
  lessons: UnitLesson[],
  results: LessonResults,
): SubjectId | null {
  let lastSubjectId: SubjectId | null = null;
  let lastCompletedAt = '';
  for (const {unit, lesson} of lessons) {
    const completedAt = results[lesson.id]?.completedAt ?? '';
    if (completedAt > lastCompletedAt) {
      lastSubjectId = unit.subjectId;
      lastCompletedAt = completedAt;
    }
  }
  return lastSubjectId;
}
