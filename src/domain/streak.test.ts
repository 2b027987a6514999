import fc from 'fast-check';
import {formatCalendarDate} from './calendarDate';
import {createEmptyProgress, type ProgressStats} from './progress';
import {getVisibleStreak, updateStreak} from './streak';

const createStats = (fields: Partial<ProgressStats> = {}) => ({
  ...createEmptyProgress('ana').stats,
  ...fields,
});
const fourDayStreak = createStats({
  streakCount: 4,
  bestStreak: 4,
  lastActiveDate: '2027-03-10',
});
const getDate = (dayIndex: number) =>
  formatCalendarDate(new Date(2027, 0, 1 + dayIndex));

describe('updateStreak', () => {
  it.each([
    ['keeps the count on the same day', '2027-03-10', 4],
    ['adds 1 on the next day', '2027-03-11', 5],
    ['restarts at 1 after a missed day', '2027-03-12', 1],
    ['keeps the count when the clock moved backwards', '2027-03-01', 4],
  ])('%s', (_title, currentDate, expectedCount) => {
    expect(updateStreak(fourDayStreak, currentDate).streakCount).toBe(
      expectedCount,
    );
  });

  it('starts at 1 with the first lesson', () => {
    expect(updateStreak(createStats(), '2027-03-10')).toMatchObject({
      streakCount: 1,
      bestStreak: 1,
      lastActiveDate: '2027-03-10',
    });
  });

  it('keeps bestStreak when the count restarts', () => {
    expect(updateStreak(fourDayStreak, '2027-04-01').bestStreak).toBe(4);
  });

  it('keeps lastActiveDate and stores the earlier date after a rollback', () => {
    expect(updateStreak(fourDayStreak, '2027-03-01')).toMatchObject({
      lastActiveDate: '2027-03-10',
      clockRollbackDate: '2027-03-01',
    });
  });

  it('counts consecutive days while lastActiveDate is in the future', () => {
    const dates = ['2026-05-01', '2026-05-02', '2026-05-02', '2026-05-03'];
    expect(dates.reduce(updateStreak, fourDayStreak).streakCount).toBe(6);
  });

  it('clears clockRollbackDate on reaching lastActiveDate', () => {
    const stats = ['2027-03-09', '2027-03-10'].reduce(
      updateStreak,
      fourDayStreak,
    );
    expect(stats.clockRollbackDate).toBeUndefined();
  });

  it.each([
    ['spring', ['2027-03-27T21:50Z', '2027-03-28T20:55Z', '2027-03-28T21:05Z']],
    ['autumn', ['2027-10-29T21:05Z', '2027-10-31T21:55Z', '2027-11-01T21:55Z']],
  ])(
    'grows by 3 over three days across the %s clock change in Bucharest',
    (_season, timestamps) => {
      const times = timestamps.map(timestamp => new Date(timestamp));
      const stats = times
        .map(formatCalendarDate)
        .reduce(updateStreak, createStats());

      expect(times[0].getTimezoneOffset()).not.toBe(
        times[2].getTimezoneOffset(),
      );
      expect(stats.streakCount).toBe(3);
    },
  );

  it('equals the length of the last run of consecutive days', () => {
    const gaps = fc.array(fc.integer({min: 1, max: 3}), {maxLength: 60});
    fc.assert(
      fc.property(fc.nat(800), gaps, (firstDayIndex, dayGaps) => {
        let dayIndex = firstDayIndex;
        let stats = updateStreak(createStats(), getDate(dayIndex));
        for (const gap of dayGaps) {
          dayIndex += gap;
          stats = updateStreak(stats, getDate(dayIndex));
        }
        const runLengths = dayGaps
          .join('')
          .split(/[23]/)
          .map(run => run.length + 1);

        expect(stats.streakCount).toBe(runLengths.at(-1));
        expect(stats.bestStreak).toBe(Math.max(...runLengths));
      }),
      {seed: 1},
    );
  });

  it('never lowers the count for a date up to lastActiveDate', () => {
    const dayIndexes = fc.array(fc.integer({min: 55, max: 68}));
    fc.assert(
      fc.property(dayIndexes, indexes => {
        const stats = indexes.map(getDate).reduce(updateStreak, fourDayStreak);
        expect(stats.streakCount).toBeGreaterThanOrEqual(4);
      }),
      {seed: 2},
    );
  });
});

describe('getVisibleStreak', () => {
  it.each([
    ['2027-03-01', 4],
    ['2027-03-10', 4],
    ['2027-03-11', 4],
    ['2027-03-12', 0],
  ])('on %s shows %i for a lesson on 2027-03-10', (currentDate, expected) => {
    expect(getVisibleStreak(fourDayStreak, currentDate)).toBe(expected);
  });

  it('is 0 before the first lesson', () => {
    expect(getVisibleStreak(createStats(), '2027-03-10')).toBe(0);
  });
});
