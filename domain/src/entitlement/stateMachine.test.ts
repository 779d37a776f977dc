import {describe, expect, test} from 'vitest';

import {DAY_MS, HOUR_MS} from '../time';
import {getNextCheckMs, getNextEntitlement} from './stateMachine';
import type {StoreSubscription} from './storeSubscription';

const END_MS = Date.parse('2027-03-10T12:00:00Z');
const GRACE_MS = 16 * DAY_MS;

function createSubscription({
  storeTransactionId = 'first',
  isTrial = false,
  isCancelled = false,
  endMs = END_MS,
}): StoreSubscription {
  return {
    storeTransactionId,
    productId: 'sotto.monthly',
    periods: [{isTrial, startMs: endMs - 7 * DAY_MS, endMs}],
    isCancelled,
  };
}

test.each([
  [{isTrial: true}, -1, 'trial'],
  [{isTrial: true, isCancelled: true}, -1, 'trial'],
  [{isTrial: true}, 0, 'expired'],
  [{}, -1, 'active'],
  [{isCancelled: true}, -1, 'active'],
  [{isCancelled: true}, 0, 'expired'],
  [{}, 0, 'grace'],
  [{}, GRACE_MS - 1, 'grace'],
  [{}, GRACE_MS, 'expired'],
])(
  'subscription %j at periodEnd + %i ms has status %s',
  (options, offsetMs, expected) => {
    const {status} = getNextEntitlement(
      null,
      createSubscription(options),
      END_MS + offsetMs,
    );

    expect(status).toBe(expected);
  },
);

describe('an account with two subscriptions', () => {
  function selectTransactionId(
    first: StoreSubscription,
    second: StoreSubscription,
  ) {
    const current = getNextEntitlement(null, first, END_MS);
    return getNextEntitlement(
      current,
      {...second, storeTransactionId: 'second'},
      END_MS,
    ).storeTransactionId;
  }
  const expired = createSubscription({isCancelled: true});
  const inGrace = createSubscription({endMs: END_MS - DAY_MS});
  const active = createSubscription({endMs: END_MS + DAY_MS});

  test('keeps the one with access when an expired one is restored', () => {
    expect(selectTransactionId(inGrace, expired)).toBe('first');
  });

  test('leaves an expired one for one with access', () => {
    expect(selectTransactionId(expired, inGrace)).toBe('second');
  });

  test('follows the later periodEnd when both give access', () => {
    expect(selectTransactionId(inGrace, active)).toBe('second');
    expect(selectTransactionId(active, inGrace)).toBe('first');
  });
});

test.each([
  ['within a period, a day later', {}, -5 * DAY_MS, END_MS - 4 * DAY_MS],
  ['on the last day, at periodEnd', {}, -HOUR_MS, END_MS],
  ['in grace, an hour later', {}, 0, END_MS + HOUR_MS],
  ['late in grace, when grace ends', {}, GRACE_MS - 1, END_MS + GRACE_MS],
  ['after grace, a day later', {}, GRACE_MS, END_MS + GRACE_MS + DAY_MS],
  ['after the store stops retrying, never', {}, 60 * DAY_MS, null],
  ['after a cancelled period, never', {isCancelled: true}, 0, null],
])('the next check is, %s', (_, options, offsetMs, expected) => {
  expect(getNextCheckMs(createSubscription(options), END_MS + offsetMs)).toBe(
    expected,
  );
});
