import {RESET_CATEGORIES} from '@sotto/domain/catalog';
import {MEDITATION_STYLES, MODALITIES} from '@sotto/domain/scripts';
import {expect, test} from 'vitest';

import type {CatalogEntry} from '../../functions/src/catalog/CatalogEntry';
import {screenEntry} from '../../functions/src/catalog/screenEntry';
import {listCatalogFiles, readCatalogFile} from './catalogFiles';

const entries = await Promise.all(
  listCatalogFiles().map(filePath => readCatalogFile(filePath, '2027-01')),
);

function findEntries(collectionId: string, expectedFields: object = {}) {
  return entries.filter(
    entry =>
      entry.collectionId === collectionId &&
      Object.entries(expectedFields).every(
        ([name, value]) => Reflect.get(entry.fields, name) === value,
      ),
  );
}

function getNormalizedLines({script}: CatalogEntry) {
  return new Set(
    script.map(({line}) => line.toLowerCase().replace(/[^a-z]/g, '')),
  );
}

test.each(MODALITIES)('the library starts with 6 %s items', modality => {
  expect(
    findEntries('libraryItems', {modality, releaseMonth: null}),
  ).toHaveLength(6);
});

test.each(MEDITATION_STYLES)(
  'the library starts with a %s meditation',
  style => {
    expect(
      findEntries('libraryItems', {style, releaseMonth: null}),
    ).not.toEqual([]);
  },
);

test.each(['2027-01', '2027-02', '2027-03'])(
  'the drop of %s has 4 items',
  releaseMonth => {
    expect(findEntries('libraryItems', {releaseMonth})).toHaveLength(4);
  },
);

test.each(['morning', 'evening'])('the rotation has 7 %s sessions', slot => {
  expect(findEntries('liveSessions', {slot})).toHaveLength(7);
});

test.each(RESET_CATEGORIES)('there are 3 resets for %s', category => {
  expect(findEntries('resetClips', {category})).toHaveLength(3);
});

test.each([
  ['libraryItems', 600, 1800],
  ['liveSessions', 600, 900],
  ['resetClips', 30, 120],
])('%s last %i to %i seconds', (collectionId, minSec, maxSec) => {
  const outliers = findEntries(collectionId).filter(
    ({durationSec}) => durationSec < minSec || durationSec > maxSec,
  );

  expect(outliers.map(({id}) => id)).toEqual([]);
});

test.each(['title', 'description'] as const)(
  'every item has its own %s',
  fieldName => {
    const texts = entries.map(({fields}) => fields[fieldName]).filter(Boolean);

    expect(new Set(texts).size).toBe(entries.length);
  },
);

test('no two items share more than 20% of their lines', () => {
  const scripts = entries.map(entry => ({
    id: entry.id,
    lines: getNormalizedLines(entry),
  }));

  const overlappingPairs = scripts.flatMap(first =>
    scripts
      .filter(second => second !== first)
      .filter(
        second =>
          [...first.lines].filter(line => second.lines.has(line)).length >
          0.2 * first.lines.size,
      )
      .map(second => [first.id, second.id]),
  );

  expect(overlappingPairs).toEqual([]);
});

test('screening refuses no item', async () => {
  const messages: string[] = [];

  for (const entry of entries) {
    await screenEntry(entry).catch(error =>
      messages.push(`${entry.id}: ${error.message}`),
    );
  }

  expect(messages).toEqual([]);
});
