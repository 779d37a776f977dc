import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';

import {addDays, getEpochMs, getLocalDate} from '../time';
import {
  getDayDate,
  getDayNumber,
  getDayStatus,
  isProgramFinished,
} from './program';

const PROGRESS = {startDate: '2027-01-01', completedDays: [1]};

test.each([
  [1, 'completed'],
  [2, 'missed'],
  [3, 'today'],
  [4, 'future'],
])('on the third date, day %i is %s', (dayNumber, expected) => {
  expect(getDayStatus(PROGRESS, dayNumber, '2027-01-03')).toBe(expected);
});

test('a date before startDate is day 1', () => {
  expect(getDayNumber('2027-01-01', '2026-12-31')).toBe(1);
});

test.each([
  ['is unfinished while day 90 is open', [], '2027-03-31', false],
  ['is finished once day 90 is completed', [90], '2027-03-31', true],
  ['is finished once day 90 is past', [], '2027-04-01', true],
])('the program %s', (_, completedDays, today, expected) => {
  expect(isProgramFinished({...PROGRESS, completedDays}, today)).toBe(expected);
});

test('the day number changes at local midnight in every zone and across DST', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...moment.tz.names()),
      fc.nat(365),
      (timezone, startIndex) => {
        const startDate = addDays('2027-01-01', startIndex);
        const getDayNumberAt = (timeMs: number) =>
          getDayNumber(startDate, getLocalDate(timeMs, timezone));

        for (let dayNumber = 2; dayNumber <= 90; dayNumber++) {
          const midnightMs = getEpochMs(
            getDayDate(startDate, dayNumber),
            '00:00',
            timezone,
          );
          expect([midnightMs - 1, midnightMs].map(getDayNumberAt)).toEqual([
            dayNumber - 1,
            dayNumber,
          ]);
        }
      },
    ),
    // Santiago and Havana change their clocks at midnight, and Lord Howe by half an hour.
    {
      seed: 8,
      numRuns: 30,
      examples: [
        ['America/Santiago', 200],
        ['America/Havana', 30],
        ['Australia/Lord_Howe', 60],
      ],
    },
  );
});
