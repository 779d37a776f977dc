import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';

import {createLiveEvent} from '../../../dev/testing/catalogFixtures';
import {addDays} from '../time';
import {
  findFeaturedOccurrence,
  findNextOccurrence,
  getLivePhase,
  getOccurrence,
  listOccurrences,
} from './schedule';

const MORNING = createLiveEvent('2027-01-08T08:00Z');
const EVENING = createLiveEvent('2027-01-08T20:00Z');

test.each([
  ['Asia/Kolkata', '2027-01-08T08:00Z', '2027-01-08T02:30Z'],
  ['Asia/Kolkata', '2027-01-08T20:00Z', '2027-01-08T14:30Z'],
  ['Asia/Kathmandu', '2027-01-08T08:00Z', '2027-01-08T02:15Z'],
  ['Asia/Kathmandu', '2027-01-08T20:00Z', '2027-01-08T14:15Z'],
  ['Pacific/Auckland', '2027-01-08T08:00Z', '2027-01-07T19:00Z'],
  ['Pacific/Auckland', '2027-01-08T20:00Z', '2027-01-08T07:00Z'],
  ['Pacific/Honolulu', '2027-01-08T08:00Z', '2027-01-08T18:00Z'],
  ['Pacific/Honolulu', '2027-01-08T20:00Z', '2027-01-09T06:00Z'],
])('in %s, the row of %s starts at %s', (timezone, startsAt, expectedStart) => {
  const {startMs} = getOccurrence(createLiveEvent(startsAt), timezone);

  expect(startMs).toBe(Date.parse(expectedStart));
});

test.each([
  [
    'start',
    'America/New_York',
    '2027-03-14',
    ['2027-03-14T01:00Z', '2027-03-14T12:00Z'],
  ],
  [
    'end',
    'America/New_York',
    '2027-11-07',
    ['2027-11-07T00:00Z', '2027-11-07T13:00Z'],
  ],
  [
    'start',
    'Pacific/Auckland',
    '2027-09-26',
    ['2027-09-25T08:00Z', '2027-09-25T19:00Z'],
  ],
  [
    'end',
    'Pacific/Auckland',
    '2027-04-04',
    ['2027-04-03T07:00Z', '2027-04-03T20:00Z'],
  ],
])(
  'sessions keep their wall time across the DST %s in %s',
  (_change, timezone, date, expectedStarts) => {
    const events = [
      createLiveEvent(`${addDays(date, -1)}T20:00Z`),
      createLiveEvent(`${date}T08:00Z`),
    ];

    const occurrences = listOccurrences(events, timezone);

    expect(occurrences.map(({startMs}) => startMs)).toEqual(
      expectedStarts.map(Date.parse),
    );
  },
);

test('in every zone, a session starts at the wall time of its row', () => {
  const property = fc.property(
    fc.constantFrom(...moment.tz.names()),
    fc.nat(730),
    fc.constantFrom('08:00', '20:00'),
    (timezone, dayCount, time) => {
      const wallTime = `${addDays('2027-01-01', dayCount)}T${time}`;
      const {startMs} = getOccurrence(
        createLiveEvent(`${wallTime}Z`),
        timezone,
      );
      expect(moment.tz(startMs, timezone).format('YYYY-MM-DDTHH:mm')).toBe(
        wallTime,
      );
    },
  );
  fc.assert(property, {seed: 1, numRuns: 500});
});

test('zones on one UTC offset share a room', () => {
  expect(getOccurrence(MORNING, 'Asia/Kolkata').roomId).toBe(
    getOccurrence(MORNING, 'Asia/Colombo').roomId,
  );
});

test('zones 15 minutes apart have separate rooms', () => {
  expect(getOccurrence(MORNING, 'Asia/Kolkata').roomId).not.toBe(
    getOccurrence(MORNING, 'Asia/Kathmandu').roomId,
  );
});

test('the row of an editor replaces the rotation row of its slot', () => {
  const editorEvent = {...MORNING, id: 'editor', isFromRotation: false};

  const occurrences = listOccurrences([EVENING, MORNING, editorEvent], 'UTC');

  expect(occurrences.map(({event}) => event)).toEqual([editorEvent, EVENING]);
});

test.each([
  ['07:49:59', 'upcoming'],
  ['07:50:00', 'waiting'],
  ['08:00:00', 'live'],
  ['08:09:59', 'live'],
  ['08:10:00', 'ended'],
])('at %s a 10-minute morning session is %s', (time, expectedPhase) => {
  const nowMs = Date.parse(`2027-01-08T${time}Z`);

  expect(getLivePhase(getOccurrence(MORNING, 'UTC'), nowMs)).toBe(
    expectedPhase,
  );
});

test.each([
  {findOccurrence: findNextOccurrence, time: '08:09', expectedSlot: 'morning'},
  {findOccurrence: findNextOccurrence, time: '08:10', expectedSlot: 'evening'},
  {
    findOccurrence: findFeaturedOccurrence,
    time: '08:39',
    expectedSlot: 'morning',
  },
  {
    findOccurrence: findFeaturedOccurrence,
    time: '08:40',
    expectedSlot: 'evening',
  },
])(
  '$findOccurrence.name at $time gives the $expectedSlot session',
  ({findOccurrence, time, expectedSlot}) => {
    const occurrences = listOccurrences([MORNING, EVENING], 'UTC');

    const occurrence = findOccurrence(
      occurrences,
      Date.parse(`2027-01-08T${time}Z`),
    );

    expect(occurrence?.slot).toBe(expectedSlot);
  },
);
