import fc from 'fast-check';
import {createLessonResult} from '../../dev/fakes/createStorageEntries';
import type {Catalog, Unit} from './content/pack';
import {
  findContinueLesson,
  findNextLesson,
  findPracticeLessons,
  getSubjectCompletion,
  getTotalStars,
  getVisibleSubjects,
  isLessonOpen,
} from './course';
import {DEFAULT_PROFILE_OPTIONS as profile} from './profile';
import type {LessonResults} from './progress';
import {getSubjectGrades, SUBJECT_IDS, type SubjectId} from './subject';

const title = {title: 'Titlu', titleAudioId: 'audio'};
const createUnit = (subjectId: SubjectId, lessonIds: string[]): Unit => ({
  id: lessonIds.join(),
  subjectId,
  grade: 1,
  order: 1,
  ...title,
  lessons: lessonIds.map(id => ({id, ...title, imageId: 'star'})),
});
const mathUnit = createUnit('math', ['m1', 'm2', 'm3']);
const units = [
  createUnit('romanian', ['r1', 'r2']),
  mathUnit,
  createUnit('math', ['m4']),
  createUnit('religion', ['g1']),
];
const lessonIds = units.flatMap(unit => unit.lessons.map(({id}) => id));
const catalog: Catalog = {
  formatVersion: 1,
  contentVersion: 'test',
  subjects: SUBJECT_IDS.map(id => ({
    id,
    ...title,
    grades: [...getSubjectGrades(id)],
    icon: 'star',
    hue: 'blue',
  })),
  courses: [
    {grade: 1, subjectId: 'math', lessonIds: ['m1', 'm2', 'm3']},
    {grade: 1, subjectId: 'religion', lessonIds: ['g1']},
    {grade: 4, subjectId: 'history', lessonIds: ['h1']},
  ],
  lines: {},
};

/** The lessons were played in the order of the keys of `starsByLessonId`. */
const createResults = (
  starsByLessonId: Record<string, number>,
): LessonResults =>
  Object.fromEntries(
    Object.entries(starsByLessonId).map(([lessonId, bestStars], index) => [
      lessonId,
      createLessonResult({
        lessonId,
        bestStars,
        lastScore: [20, 50, 80, 90][bestStars],
        completedAt: new Date(2027, 0, 1 + index).toISOString(),
      }),
    ]),
  );
const allStars = Object.fromEntries(lessonIds.map(id => [id, 3]));
const withoutReligion = {religionHidden: true};

describe('getVisibleSubjects', () => {
  it('lists the subjects that have lessons in the grade', () => {
    expect(getVisibleSubjects(catalog, 1, profile)).toMatchObject([
      {id: 'math'},
      {id: 'religion'},
    ]);
  });

  it('leaves out Religion when the profile hides it', () => {
    expect(getVisibleSubjects(catalog, 1, withoutReligion)).toMatchObject([
      {id: 'math'},
    ]);
  });
});

describe('isLessonOpen', () => {
  it.each([
    ['opens the first lesson of a unit', 'm1', {}, true],
    ['locks a lesson after an unplayed one', 'm2', {}, false],
    ['locks a lesson after one with 0 stars', 'm2', {m1: 0}, false],
    ['opens a lesson after one with 1 star', 'm2', {m1: 1}, true],
    ['keeps a starred lesson open after an inserted one', 'm3', {m3: 1}, true],
    ['does not open a lesson of another unit', 'r1', {}, false],
  ])('%s', (_title, lessonId, stars, expected) => {
    expect(
      isLessonOpen(mathUnit, lessonId, createResults(stars), profile),
    ).toBe(expected);
  });

  it('opens every lesson with allLessonsOpen', () => {
    expect(isLessonOpen(mathUnit, 'm3', {}, {allLessonsOpen: true})).toBe(true);
  });
});

describe('findContinueLesson', () => {
  it.each([
    ['starts with the first subject', {}, 'r1'],
    ['stays in the subject played last', {r1: 3, m1: 2}, 'm2'],
    ['repeats a lesson with 0 stars', {m1: 0}, 'm1'],
    ['leaves a completed subject', {r1: 1, r2: 1}, 'm1'],
    ['ends with the fewest stars', {...allStars, r2: 2, m3: 1}, 'm3'],
    ['finds none when every lesson has 3 stars', allStars, undefined],
  ])('%s', (_title, stars, expectedId) => {
    expect(
      findContinueLesson(units, createResults(stars), profile)?.lesson.id,
    ).toBe(expectedId);
  });

  it('skips Religion when the profile hides it', () => {
    const results = createResults({...allStars, g1: 0});
    expect(findContinueLesson(units, results, withoutReligion)).toBeNull();
  });

  it('never returns a locked lesson', () => {
    const stars = fc.dictionary(fc.constantFrom(...lessonIds), fc.nat(2));
    fc.assert(
      fc.property(stars, starsByLessonId => {
        const results = createResults(starsByLessonId);
        const {unit, lesson} = findContinueLesson(units, results, profile)!;
        expect(isLessonOpen(unit, lesson.id, results, profile)).toBe(true);
      }),
      {seed: 1},
    );
  });
});

describe('findNextLesson', () => {
  it.each([
    ['returns the following lesson', 'm1', {m1: 1}, 'm2'],
    ['finds none when it is locked', 'm1', {m1: 0}, undefined],
    ['continues into the next unit', 'm3', {m3: 1}, 'm4'],
    ['finds none at the end of a subject', 'm4', {m4: 3}, undefined],
    ['finds none at the end of the grade', 'g1', {g1: 3}, undefined],
  ])('%s', (_title, lessonId, stars, expectedId) => {
    expect(
      findNextLesson(units, lessonId, createResults(stars), profile)?.lesson.id,
    ).toBe(expectedId);
  });
});

describe('getSubjectCompletion', () => {
  it('counts the lessons with at least 1 star', () => {
    const results = createResults({m1: 3, m2: 1, m3: 0, g1: 3});
    expect(getSubjectCompletion(catalog, 1, 'math', results)).toEqual({
      completedCount: 2,
      lessonCount: 3,
      percentage: 66,
    });
  });
});

describe('getTotalStars', () => {
  it('sums every grade', () => {
    expect(getTotalStars(catalog, createResults({m1: 3, h1: 2}))).toBe(5);
  });

  it('leaves out lessons that no longer exist', () => {
    expect(getTotalStars(catalog, createResults({m1: 3, removed: 2}))).toBe(3);
  });
});

describe('findPracticeLessons', () => {
  const findIds = (stars: Record<string, number>) =>
    findPracticeLessons(units, createResults(stars), profile).map(
      ({lesson}) => lesson.id,
    );

  it('lists the five lowest scores, lowest first', () => {
    expect(findIds({r1: 2, r2: 1, m1: 2, m2: 0, m3: 1, m4: 1})).toEqual([
      'm2',
      'r2',
      'm3',
      'm4',
      'r1',
    ]);
  });

  it('leaves out a lesson whose last score earned 3 stars', () => {
    expect(findIds({r1: 3})).toEqual([]);
  });
});
