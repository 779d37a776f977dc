import {expect, test} from 'vitest';

import {matchSequences} from './matchSequences';

test.each([
  ['extra items are skipped', 'abc', 'xaybc', [1, 3, 4]],
  ['a missing item is null', 'abc', 'ac', [0, null, 1]],
  [
    'an item out of order does not displace the others',
    'abcd',
    'bcda',
    [null, 0, 1, 2],
  ],
  ['an actual item matches only once', 'aa', 'a', [0, null]],
])('%s', (_, expected, actual, expectedIndexes) => {
  expect(matchSequences([...expected], [...actual])).toEqual(expectedIndexes);
});
