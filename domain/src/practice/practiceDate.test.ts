import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';

import {getLocalDate} from '../time';
import {clampPracticeDate, getPracticeDate} from './practiceDate';

const STARTED_AT_MS = Date.parse('2027-03-08T23:50+05:45');
const TIMEZONE = 'Asia/Kathmandu';

test('a task from 23:50 to 00:10 is credited to its start date', () => {
  const nowMs = Date.parse('2027-03-09T00:10+05:45');

  expect(getPracticeDate(STARTED_AT_MS, nowMs, TIMEZONE)).toBe('2027-03-08');
});

test('a task that is finished days later is credited to that later date', () => {
  const nowMs = Date.parse('2027-03-11T09:00+05:45');

  expect(getPracticeDate(STARTED_AT_MS, nowMs, TIMEZONE)).toBe('2027-03-11');
});

test('a date from a clock that runs days ahead becomes today', () => {
  expect(clampPracticeDate('2027-03-20', STARTED_AT_MS, TIMEZONE)).toBe(
    '2027-03-08',
  );
});

test('the current date of one zone is kept after a move to any other', () => {
  const timezoneArbitrary = fc.constantFrom(...moment.tz.names());
  const timeArbitrary = fc.integer({
    min: Date.parse('2027-01-01'),
    max: Date.parse('2030-01-01'),
  });
  fc.assert(
    fc.property(
      timeArbitrary,
      timezoneArbitrary,
      timezoneArbitrary,
      (nowMs, deviceTimezone, profileTimezone) => {
        const date = getLocalDate(nowMs, deviceTimezone);

        expect(clampPracticeDate(date, nowMs, profileTimezone)).toBe(date);
      },
    ),
    {seed: 8, numRuns: 200},
  );
});
