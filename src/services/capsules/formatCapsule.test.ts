import {formatRelativeDate} from './formatCapsule';

test.each([
  ['2027-03-09', 'yesterday'],
  ['2027-03-10', 'today'],
  ['2027-03-11', 'tomorrow'],
  ['2027-06-08', 'in 90 days'],
  ['2028-03-10', 'in 1 year'],
  ['2028-09-10', 'in 18 months'],
  ['2037-03-10', 'in 10 years'],
  ['2026-09-10', '6 months ago'],
])('on 2027-03-10, %s is "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-03-10')).toBe(expectedText);
});
