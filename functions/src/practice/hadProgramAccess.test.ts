import {getNextEntitlement} from '@sotto/domain/entitlement';
import {expect, test} from 'vitest';

import {hadProgramAccess} from './hadProgramAccess';

/** Its last paid period ended on 1 March. */
function createExpiredEntitlement(isCancelled: boolean) {
  const period = {
    isTrial: false,
    startMs: Date.parse('2027-02-01T12:00Z'),
    endMs: Date.parse('2027-03-01T12:00Z'),
  };
  return getNextEntitlement(
    null,
    {
      storeTransactionId: 'first',
      productId: 'sotto.monthly',
      periods: [period],
      isCancelled,
    },
    Date.parse('2027-03-20T12:00Z'),
  );
}

test.each([
  ['2027-03-17', true],
  ['2027-03-18', false],
])('after grace has ended, a task of %s had access: %s', (date, expected) => {
  expect(hadProgramAccess(createExpiredEntitlement(false), date, 'UTC')).toBe(
    expected,
  );
});

test.each([
  ['2027-03-01', true],
  ['2027-03-02', false],
])('after a cancellation, a task of %s had access: %s', (date, expected) => {
  expect(hadProgramAccess(createExpiredEntitlement(true), date, 'UTC')).toBe(
    expected,
  );
});
