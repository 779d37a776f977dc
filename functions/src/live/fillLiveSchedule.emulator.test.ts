import {LIVE_SLOTS, liveEventSchema} from '@sotto/domain/live';
import {getFirestore} from 'firebase-admin/firestore';
import {beforeAll, beforeEach, expect, test} from 'vitest';

import {calculateSourceHash} from '../catalog/sourceHash';
import {getReference, readQuery} from '../platform/documents';
import {fillLiveSchedule} from './fillLiveSchedule';

const NOW_MS = Date.parse('2027-01-08T12:00Z');
const TONIGHT = new Date('2027-01-08T20:00Z');
const AUDIO_FIELDS = {
  audioPath: `liveSessions/a/files/${'0'.repeat(64)}`,
  durationSec: 600,
};

const events = getFirestore().collection('liveEvents');
const readSchedule = () =>
  readQuery(events.orderBy('startsAt'), liveEventSchema);
const readTonightRows = async () =>
  (await events.where('startsAt', '==', TONIGHT).get()).docs.map(row =>
    row.data(),
  );

beforeAll(async () => {
  for (const slot of LIVE_SLOTS) {
    for (const title of [`${slot}-1`, `${slot}-2`]) {
      await getReference(`liveSessions/${title}`).set({
        title,
        slot,
        isPublished: true,
        ...AUDIO_FIELDS,
      });
    }
  }
  await getReference('liveSessions/malformed').set({
    slot: 'morning',
    isPublished: true,
  });
});

beforeEach(() => getFirestore().recursiveDelete(events));

test('every slot from yesterday to three days ahead is filled once', async () => {
  await fillLiveSchedule(NOW_MS);
  await fillLiveSchedule(NOW_MS);

  const startTimes = (await readSchedule()).map(event => event.startsAt);
  expect(startTimes).toEqual(
    ['07', '08', '09', '10', '11']
      .flatMap(day => [`2027-01-${day}T08:00Z`, `2027-01-${day}T20:00Z`])
      .map(Date.parse),
  );
});

test('consecutive days take different sessions of their slot', async () => {
  await fillLiveSchedule(NOW_MS);

  const titles = (await readSchedule()).map(event => event.title);
  expect(titles.slice(0, 4)).toEqual([
    'morning-2',
    'evening-2',
    'morning-1',
    'evening-1',
  ]);
});

test('the row of an editor is left as the only row of its slot', async () => {
  await events.add({title: 'Special', startsAt: TONIGHT, ...AUDIO_FIELDS});
  const expectedRows = await readTonightRows();

  await fillLiveSchedule(NOW_MS);

  expect(await readTonightRows()).toEqual(expectedRows);
});

test('a malformed row is kept, and the rotation covers its slot', async () => {
  await events.add({title: 'Unfinished', startsAt: TONIGHT});

  await fillLiveSchedule(NOW_MS);

  const titles = (await readTonightRows()).map(row => row.title);
  expect(titles.sort()).toEqual(['Unfinished', 'evening-1']);
});

test('a filled row has the sourceHash that makes the write trigger skip it', async () => {
  await fillLiveSchedule(NOW_MS);

  const [row] = await readTonightRows();
  expect(row.sourceHash).toBe(calculateSourceHash(row));
});
