import {expect, test} from 'vitest';

import {createLibraryItem} from '../../../dev/testing/catalogFixtures';
import {addMonths, searchLibrary} from './library';

const ITEMS = [
  createLibraryItem({id: 'shed', title: "The potter's shed"}),
  createLibraryItem({
    id: 'worry',
    title: 'Sunday night worry',
    modality: 'eft',
  }),
  createLibraryItem({
    id: 'tide',
    description: 'A night by the sea.',
    modality: 'hypnosis',
    ending: 'sleep',
  }),
];

test.each([
  ['  NIGHT ', ['worry', 'tide']],
  ['worry sun', ['worry']],
  ['potter’s', ['shed']],
  ['potters', ['shed']],
  ['tapping', ['worry']],
  ['EFT', ['worry']],
  ['sléep', ['tide']],
  ['(sea', ['tide']],
  ['сон', []],
  ['', ['shed', 'worry', 'tide']],
])('searching for "%s" finds %j', (searchText, expectedIds) => {
  expect(searchLibrary(ITEMS, searchText).map(({id}) => id)).toEqual(
    expectedIds,
  );
});

test('addMonths crosses the end of a year', () => {
  expect(addMonths('2027-11', 2)).toBe('2028-01');
});
