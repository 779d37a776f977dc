import fc from 'fast-check';
import moment from 'moment-timezone';
import {describe, expect, test} from 'vitest';

import {addDays, getEpochMs, getLocalDate, HOUR_MS} from '../time';
import {getPracticeDate} from './practiceDate';
import {
  addPracticeDate,
  EMPTY_STREAK,
  getCurrentStreak,
  MAX_SYNC_DELAY_DAYS,
} from './streak';

const MONDAY = '2027-03-08';
const PROPERTY_OPTIONS = {seed: 8, numRuns: 200};

function getDate(dayIndex: number) {
  return addDays(MONDAY, dayIndex);
}

/** Each date reaches the server on the day itself. */
function createStreak(dates: string[]) {
  return dates.reduce(
    (streak, date) => addPracticeDate(streak, date, date),
    EMPTY_STREAK,
  );
}

function listRunLengths(dayIndexes: number[]) {
  const marks = Array.from({length: Math.max(...dayIndexes) + 1}, (_, index) =>
    dayIndexes.includes(index) ? 'x' : ' ',
  );
  return marks
    .join('')
    .trim()
    .split(/ +/)
    .map(run => run.length);
}

describe('after practice on Monday at 07:00', () => {
  const timezone = 'America/New_York';
  const streak = createStreak([
    getLocalDate(Date.parse('2027-03-08T07:00-05:00'), timezone),
  ]);

  test.each([
    ['holds on Tuesday at 23:59', '2027-03-09T23:59-05:00', 1],
    ['is 0 on Wednesday at 00:00', '2027-03-10T00:00-05:00', 0],
  ])('the streak %s', (_, time, expected) => {
    expect(
      getCurrentStreak(streak, getLocalDate(Date.parse(time), timezone)),
    ).toBe(expected);
  });
});

test('practice after a missed day starts at 1 and keeps the best', () => {
  expect(createStreak([0, 1, 2, 4].map(getDate))).toMatchObject({
    current: 1,
    best: 3,
  });
});

test('two practices on one date count once', () => {
  expect(createStreak([0, 0].map(getDate)).current).toBe(1);
});

describe('a gap in the streak', () => {
  const streak = createStreak([0, 1, 3, 4, 5, 6, 7, 8, 9].map(getDate));

  test('is repaired by a date that arrives 7 days late', () => {
    expect(addPracticeDate(streak, getDate(2), getDate(9))).toMatchObject({
      current: 10,
      best: 10,
    });
  });

  test('remains when its date arrives 8 days late', () => {
    expect(addPracticeDate(streak, getDate(2), getDate(10))).toEqual(streak);
  });
});

test('the streak holds when a move west puts today before lastDate', () => {
  expect(getCurrentStreak(createStreak([0, 1].map(getDate)), getDate(0))).toBe(
    2,
  );
});

test('the document stays small after two years of practice on alternate days', () => {
  const dates = Array.from({length: 365}, (_, index) => getDate(index * 2));

  expect(createStreak(dates).recentRuns.length).toBeLessThanOrEqual(6);
});

test('any arrival order within the sync window gives the streak of the full history', () => {
  const arrivalsArbitrary = fc.array(
    fc.record({dayIndex: fc.nat(40), delayDays: fc.nat(MAX_SYNC_DELAY_DAYS)}),
    {minLength: 1, maxLength: 50, size: 'max'},
  );
  fc.assert(
    fc.property(arrivalsArbitrary, arrivals => {
      const streak = arrivals
        .map(({dayIndex, delayDays}) => ({
          dayIndex,
          arrivalIndex: dayIndex + delayDays,
        }))
        .sort((first, second) => first.arrivalIndex - second.arrivalIndex)
        .reduce(
          (previous, {dayIndex, arrivalIndex}) =>
            addPracticeDate(previous, getDate(dayIndex), getDate(arrivalIndex)),
          EMPTY_STREAK,
        );

      const runLengths = listRunLengths(arrivals.map(({dayIndex}) => dayIndex));
      expect(streak).toMatchObject({
        current: runLengths.at(-1),
        best: Math.max(...runLengths),
      });
    }),
    {...PROPERTY_OPTIONS, numRuns: 100},
  );
});

test('a week of daily practice at any local time is unbroken in every zone and across DST', () => {
  // Between them, these weeks hold the 2027 clock changes of America, Europe and Oceania.
  const startDates = [
    '2027-03-11',
    '2027-03-25',
    '2027-04-01',
    '2027-09-02',
    '2027-09-23',
    '2027-09-30',
    '2027-10-28',
    '2027-11-04',
  ];
  const localTimeArbitrary = fc.constantFrom(
    '00:00',
    '01:30',
    '02:30',
    '12:00',
    '22:59',
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...moment.tz.names()),
      fc.constantFrom(...startDates),
      fc.array(localTimeArbitrary, {minLength: 7, maxLength: 7}),
      fc.nat(2 * HOUR_MS),
      (timezone, startDate, localTimes, durationMs) => {
        const dates = localTimes.map((localTime, index) => {
          const startedAtMs = getEpochMs(
            addDays(startDate, index),
            localTime,
            timezone,
          );
          return getPracticeDate(
            startedAtMs,
            startedAtMs + durationMs,
            timezone,
          );
        });

        expect(createStreak(dates).current).toBe(7);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
