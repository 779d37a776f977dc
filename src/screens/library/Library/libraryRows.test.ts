import {createLibraryItem} from '../../../../dev/testing/catalogFixtures';
import {createLibraryRows} from './libraryRows';

const ITEMS = [
  createLibraryItem({id: 'gate', title: 'Garden gate'}),
  createLibraryItem({
    id: 'train',
    title: 'Night train',
    releaseMonth: '2027-03',
  }),
  createLibraryItem({
    id: 'worry',
    title: 'Sunday night worry',
    modality: 'eft',
  }),
];

function listRowKeys(view: Partial<Parameters<typeof createLibraryRows>[1]>) {
  const rows = createLibraryRows(ITEMS, {
    filter: 'all',
    searchText: '',
    month: '2027-03',
    favouriteIds: ['worry', 'withdrawn'],
    downloadedIds: ['gate'],
    ...view,
  });
  return rows.map(row => row.key);
}

test('new items come first, then each modality that has items', () => {
  expect(listRowKeys({})).toEqual(['new', 'meditation', 'eft']);
});

test('the new row is hidden in a month without a drop', () => {
  expect(listRowKeys({month: '2027-04'})).toEqual(['meditation', 'eft']);
});

test.each([
  ['meditation', ['train', 'gate']],
  ['favourites', ['worry']],
  ['downloaded', ['gate']],
] as const)('the %s filter lists %j', (filter, expectedKeys) => {
  expect(listRowKeys({filter})).toEqual(expectedKeys);
});

test('a search applies within the filter', () => {
  expect(listRowKeys({filter: 'meditation', searchText: 'night'})).toEqual([
    'train',
  ]);
});
