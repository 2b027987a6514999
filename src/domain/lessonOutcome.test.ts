import {recordLesson} from './lessonOutcome';
import {createEmptyProgress} from './progress';

const monday = new Date(2027, 2, 8, 10);
const tuesday = new Date(2027, 2, 9, 10);
const firstPlay = recordLesson(
  createEmptyProgress('ana'),
  'lesson',
  [1, 1, 1, 1, 1],
  monday,
);
const replay = recordLesson(
  firstPlay.progress,
  'lesson',
  [1, 1, 0.5, 0, 0],
  monday,
);

describe('recordLesson', () => {
  it('reports a first play', () => {
    expect(firstPlay.outcome).toEqual({
      score: 100,
      starCount: 3,
      xp: 50,
      previousBestStars: null,
      streakCount: 1,
      hasStreakChanged: true,
    });
  });

  it('keeps bestStars and replaces lastScore after a worse replay', () => {
    expect(replay.progress.results.lesson).toMatchObject({
      bestStars: 3,
      lastScore: 50,
      attempts: 2,
    });
  });

  it('adds the XP of a replay', () => {
    expect(replay.progress.stats.xp).toBe(75);
  });

  it('reports an unchanged streak for a second lesson on one day', () => {
    expect(replay.outcome.hasStreakChanged).toBe(false);
  });

  it('counts a lesson with 0 stars for the streak', () => {
    const {outcome} = recordLesson(replay.progress, 'other', [0, 0], tuesday);
    expect(outcome).toMatchObject({starCount: 0, streakCount: 2});
  });

  it('reports a changed streak when a lapsed streak of 1 restarts', () => {
    const nextMonth = new Date(2027, 3, 8);
    const {outcome} = recordLesson(replay.progress, 'other', [1], nextMonth);
    expect(outcome).toMatchObject({streakCount: 1, hasStreakChanged: true});
  });
});
