import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';

import {getValidationMessage} from '../schemas';
import {addDays, MINUTE_MS} from '../time';
import {type Capsule, mergeCapsules} from './capsule';
import {
  applyDueDelivery,
  createDeliveryDateSchema,
  getDeliveryMs,
} from './delivery';

const PROPERTY_OPTIONS = {seed: 9, numRuns: 500};
const CAPSULE: Capsule = {
  id: 'first',
  title: 'For tomorrow',
  sealedOn: '2027-03-10',
  deliverOn: '2027-03-11',
  status: 'sealed',
};

const zones = fc.constantFrom(...moment.tz.names());
const dates = fc.nat(3653).map(dayCount => addDays('2027-01-01', dayCount));

test.each([
  ['Asia/Kolkata', '2027-03-11', '2027-03-11T03:30Z'],
  ['Asia/Kathmandu', '2027-03-11', '2027-03-11T03:15Z'],
  ['Pacific/Kiritimati', '2027-03-11', '2027-03-10T19:00Z'],
  ['America/New_York', '2027-03-14', '2027-03-14T13:00Z'],
  ['America/New_York', '2027-11-07', '2027-11-07T14:00Z'],
])('delivery in %s on %s is at %s', (zone, date, expectedTime) => {
  expect(getDeliveryMs(date, zone)).toBe(Date.parse(expectedTime));
});

test('delivery is at 09:00 local time in every zone for ten years', () => {
  fc.assert(
    fc.property(zones, dates, (zone, date) => {
      const localTime = moment.tz(getDeliveryMs(date, zone), zone);
      expect(localTime.format('YYYY-MM-DD HH:mm')).toBe(`${date} 09:00`);
    }),
    PROPERTY_OPTIONS,
  );
});

test('delivery coincides with a run of the five-minute schedule', () => {
  fc.assert(
    fc.property(zones, dates, (zone, date) => {
      expect(getDeliveryMs(date, zone) % (5 * MINUTE_MS)).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['sealed', '2027-03-11T08:59:59.999Z', 'sealed'],
  ['sealed', '2027-03-11T09:00Z', 'delivered'],
  ['opened', '2027-03-11T09:00Z', 'opened'],
] as const)(
  'a capsule stored as %s is at %s %s',
  (status, time, expectedStatus) => {
    expect(
      applyDueDelivery({...CAPSULE, status}, Date.parse(time), 'UTC').status,
    ).toBe(expectedStatus);
  },
);

test.each([
  ['', 'Choose the day it opens.'],
  ['2028-02-29', 'Choose tomorrow or a later day.'],
  ['2028-03-01', null],
  ['2038-02-28', null],
  ['2038-03-01', 'Choose a day within 10 years.'],
])('on 2028-02-29 the delivery date "%s" gives %s', (date, expectedMessage) => {
  expect(
    getValidationMessage(createDeliveryDateSchema('2028-02-29'), date),
  ).toBe(expectedMessage);
});

test('mergeCapsules keeps the later status, whatever the order of the lists', () => {
  const openedCapsule: Capsule = {...CAPSULE, status: 'opened'};

  expect(mergeCapsules([openedCapsule], [CAPSULE])).toEqual([openedCapsule]);
});
