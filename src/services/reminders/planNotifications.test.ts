import {getLesson} from '@sotto/content/program';
import {addDays, HOUR_MS} from '@sotto/domain/time';
import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  ACTIVE_ENTITLEMENT,
  createCapsule,
  createPlanInput,
} from '../../../dev/testing/app/capsuleFixtures';
import type {PlanInput} from './PlanInput';
import {planNotifications} from './planNotifications';

const NOW_MS = Date.parse('2027-03-10T06:00Z');
const PROPERTY_OPTIONS = {seed: 9, numRuns: 150};
const TRIAL = {...ACTIVE_ENTITLEMENT, status: 'trial'} as const;
const ALL_REMINDERS: Partial<PlanInput> = {
  practiceTime: '07:30',
  reflectionTime: '21:00',
  liveSlots: ['morning', 'evening'],
};
const CAPSULES = Array.from({length: 100}, (_, index) =>
  createCapsule({id: String(index), deliverOn: addDays('2030-01-01', index)}),
);

const zones = fc.constantFrom(...moment.tz.names());
const times = fc
  .nat(2 * 365 * 24)
  .map(hourCount => NOW_MS + hourCount * HOUR_MS);

function createPlan(changes: Partial<PlanInput>, nowMs = NOW_MS, zone = 'UTC') {
  return planNotifications(createPlanInput(changes), nowMs, zone);
}

function listLocalTimes(
  changes: Partial<PlanInput>,
  nowMs: number,
  zone: string,
) {
  const plan = createPlan(changes, nowMs, zone);
  return [
    ...new Set(plan.map(({timeMs}) => moment.tz(timeMs, zone).format('HH:mm'))),
  ];
}

describe.each(['2027-03-14', '2027-11-07'])(
  'across the DST change on %s',
  changeDate => {
    const nowMs = Date.parse(addDays(changeDate, -3));

    test('a reminder keeps its local time', () => {
      expect(
        listLocalTimes({practiceTime: '07:30'}, nowMs, 'America/New_York'),
      ).toEqual(['07:30']);
    });

    test('a capsule keeps its local time', () => {
      const capsules = [createCapsule({deliverOn: changeDate})];

      expect(listLocalTimes({capsules}, nowMs, 'America/New_York')).toEqual([
        '09:00',
      ]);
    });
  },
);

test.each([
  ['skipped', '2027-03-14', '02:30', '2027-03-14T03:30-04:00'],
  ['repeated', '2027-11-07', '01:30', '2027-11-07T01:30-04:00'],
])(
  'a local time that is %s on %s gives one reminder',
  (_, date, practiceTime, expectedTime) => {
    const plan = createPlan(
      {practiceTime},
      Date.parse(date),
      'America/New_York',
    );

    expect(plan.filter(({id}) => id.endsWith(date))).toMatchObject([
      {timeMs: Date.parse(expectedTime)},
    ]);
  },
);

test('reminders keep their local times in every zone and season', () => {
  fc.assert(
    fc.property(zones, times, (zone, nowMs) => {
      expect(listLocalTimes(ALL_REMINDERS, nowMs, zone).sort()).toEqual([
        '07:30',
        '07:55',
        '19:55',
        '21:00',
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a full plan is 64 distinct future notifications', () => {
  fc.assert(
    fc.property(zones, times, (zone, nowMs) => {
      const plan = createPlan(
        {...ALL_REMINDERS, capsules: CAPSULES},
        nowMs,
        zone,
      );
      const futureIds = plan
        .filter(({timeMs}) => timeMs > nowMs)
        .map(({id}) => id);

      expect(plan).toHaveLength(64);
      expect(new Set(futureIds).size).toBe(64);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['capsule', 20],
  ['trial', 1],
  ['practice', 10],
  ['reflection', 10],
  ['live', 20],
])('a full plan has %s notifications: at least %i', (kind, minimumCount) => {
  const plan = createPlan({
    ...ALL_REMINDERS,
    capsules: CAPSULES,
    entitlement: TRIAL,
  });

  expect(
    plan.filter(({target}) => target.kind === kind).length,
  ).toBeGreaterThanOrEqual(minimumCount);
});

test('once today’s task is done, the next practice reminder is for tomorrow’s lesson', () => {
  const program = {startDate: '2027-03-09', completedDays: [2]};

  expect(createPlan({practiceTime: '07:30', program})[0]).toMatchObject({
    id: 'practice_2027-03-11',
    title: `Day 3: ${getLesson(3).title}`,
  });
});

test('after day 90 the practice reminder names no lesson', () => {
  const program = {startDate: '2026-01-01', completedDays: []};

  expect(createPlan({practiceTime: '07:30', program})[0].title).toBe(
    'A few minutes for you',
  );
});

test.each([
  ['grace', ['practice', 'reflection', 'live']],
  ['expired', ['reflection', 'live']],
  ['none', ['live']],
] as const)('the status %s gets the reminders %j', (status, expectedKinds) => {
  const plan = createPlan({
    ...ALL_REMINDERS,
    entitlement: {...ACTIVE_ENTITLEMENT, status},
  });

  expect(new Set(plan.map(({target}) => target.kind))).toEqual(
    new Set(expectedKinds),
  );
});

test('the trial reminder leaves more than 24 hours to cancel', () => {
  fc.assert(
    fc.property(zones, times, (zone, nowMs) => {
      const periodEnd = nowMs + 7 * 24 * HOUR_MS;
      const [reminder] = createPlan(
        {entitlement: {...TRIAL, periodEnd}},
        nowMs,
        zone,
      );

      expect(periodEnd - reminder.timeMs).toBeGreaterThan(24 * HOUR_MS);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the reminder of a cancelled trial announces no charge', () => {
  const [reminder] = createPlan({entitlement: {...TRIAL, isCancelled: true}});

  expect(reminder.body).toContain('won’t be charged');
});
