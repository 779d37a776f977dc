import {Timestamp} from 'firebase-admin/firestore';
import {expect, test} from 'vitest';

import {parseScriptedEntry} from './parseEntry';

const SOURCE = {title: 'Rest', voiceId: 'wren', script: 'Rest here a moment.'};

test('loosely typed fields give the same entry as exact ones', () => {
  const exactFields = {
    modality: 'hypnosis',
    lengthMin: 10,
    releaseMonth: '2027-02',
    isHidden: true,
  };
  const looseFields = {
    modality: 'Hypnosis ',
    lengthMin: '10',
    releaseMonth: '2027-02-01',
    isHidden: 'true',
    voiceId: ' Wren',
  };
  const {fields, audioKey} = parseScriptedEntry('libraryItems', 'rest', {
    ...SOURCE,
    ...exactFields,
  });

  const entry = parseScriptedEntry('libraryItems', 'rest', {
    ...SOURCE,
    ...looseFields,
  });

  expect(entry).toMatchObject({fields, audioKey});
});

test('a short reset without a length lasts 30 seconds', () => {
  const entry = parseScriptedEntry('resetClips', 'rest', {
    ...SOURCE,
    category: 'Low energy',
  });

  expect(entry.durationSec).toBe(30);
});

test.each([
  ['libraryItems', {title: undefined}, 'title: is required'],
  ['libraryItems', {script: undefined}, 'script: is required'],
  ['libraryItems', {voiceId: undefined}, 'voiceId: is required'],
  ['libraryItems', {voiceId: 'clone'}, 'voiceId: must be one of wren'],
  ['libraryItems', {musicId: 'polka'}, 'musicId: must be one of'],
  ['libraryItems', {releaseMonth: 'March'}, 'releaseMonth: must be a month'],
  ['libraryItems', {script: 'Спокойной ночи.'}, 'the voices cannot say'],
  [
    'resetClips',
    {category: 'doubt', lengthSec: 121},
    'must be 30 to 120 seconds',
  ],
  [
    'resetClips',
    {category: 'doubt', script: 'Rest here a moment.\n'.repeat(80)},
    'but the length is 120 seconds',
  ],
  [
    'liveEvents',
    {startsAt: Timestamp.fromDate(new Date('2027-01-08T13:00Z'))},
    'must be 08:00 or 20:00 UTC, but is 2027-01-08T13:00',
  ],
] as const)(
  'invalid %s row %# is refused with its cause',
  (collectionId, fields, expectedMessage) => {
    expect(() =>
      parseScriptedEntry(collectionId, 'rest', {...SOURCE, ...fields}),
    ).toThrow(expectedMessage);
  },
);
