import {randomUUID} from 'node:crypto';

import {
  getCatalogScriptPath,
  libraryItemSchema,
  resetClipSchema,
} from '@sotto/domain/catalog';
import {liveEventSchema} from '@sotto/domain/live';
import {FieldValue} from 'firebase-admin/firestore';
import {beforeEach, expect, test, vi} from 'vitest';

import {createSeedPublisher} from '../../../dev/seed/catalog/createSeedPublisher';
import {getReference, readDocument} from '../platform/documents';
import {deleteReplacedAudio} from './deleteReplacedAudio';
import {publishEditedRow} from './publishEditedRow';
import {releaseDueItems} from './releaseDueItems';
import type {CollectionId} from './sourceSchemas';

const SOURCE = {title: 'Rest', voiceId: 'wren', script: 'Rest here a moment.'};

const {fileStore, speechSynthesizer} = createSeedPublisher();
const renderScript = vi.fn(speechSynthesizer.renderScript);
const publisher = {
  clock: {getNow: async () => Date.parse('2027-01-15T12:00Z')},
  fileStore,
  speechSynthesizer: {...speechSynthesizer, renderScript},
};

/** Writes a row as the console does, and runs the trigger's handler after each write. */
async function createRow(collectionId: CollectionId, fields: object = {}) {
  const reference = getReference(`${collectionId}/${randomUUID()}`);
  const runTrigger = () =>
    publishEditedRow(publisher, collectionId, reference.id);
  async function editRow(changes: object) {
    await reference.set(changes, {merge: true});
    await runTrigger();
  }
  await editRow({...SOURCE, ...fields});
  return {
    reference,
    runTrigger,
    editRow,
    readRow: async () => (await reference.get()).data() ?? {},
  };
}

beforeEach(() => {
  renderScript.mockClear();
});

test.each([
  ['libraryItems', {}, libraryItemSchema],
  ['resetClips', {category: 'Doubt'}, resetClipSchema],
  ['liveEvents', {startsAt: new Date('2027-01-16T08:00Z')}, liveEventSchema],
] as const)(
  'a %s row with a script and a voice becomes playable',
  async (collectionId, fields, schema) => {
    const {reference} = await createRow(collectionId, fields);

    const item = await readDocument(reference.path, schema);

    expect(
      (await fileStore.readFile(item?.audioPath ?? ''))?.toString(
        'ascii',
        4,
        8,
      ),
    ).toBe('ftyp');
  },
);

test('the timed script is stored beside the audio', async () => {
  const {readRow} = await createRow('libraryItems');

  const snapshot = await getReference(
    getCatalogScriptPath((await readRow()).audioPath),
  ).get();

  expect(snapshot.data()).toMatchObject({
    script: [{line: SOURCE.script}],
    timing: {lines: [expect.anything()]},
  });
});

test('the event of its own write changes nothing', async () => {
  const {reference, runTrigger} = await createRow('libraryItems', {
    voiceId: ' Wren',
  });
  const {updateTime} = await reference.get();

  await runTrigger();

  expect((await reference.get()).updateTime).toEqual(updateTime);
});

test('a new title is published without a second render', async () => {
  const {editRow, readRow} = await createRow('libraryItems');

  await editRow({title: ' Rest again '});

  expect(await readRow()).toMatchObject({
    title: 'Rest again',
    status: 'published',
  });
  expect(renderScript).toHaveBeenCalledOnce();
});

test('a malformed row gets the reason in its error field', async () => {
  const {readRow} = await createRow('resetClips');

  expect(await readRow()).toMatchObject({
    status: 'failed',
    error: 'category: is required',
  });
});

test('a script that screening refuses is not rendered', async () => {
  const {readRow} = await createRow('libraryItems', {
    script: 'This session cures your cancer.',
    isConfirmed: true,
  });

  expect((await readRow()).error).toContain('medical_claim');
  expect(renderScript).not.toHaveBeenCalled();
});

test('a failed edit leaves the published audio in place', async () => {
  const {editRow, readRow} = await createRow('libraryItems');
  const {audioPath} = await readRow();

  await editRow({script: '[elbow] Rest.'});

  expect(await readRow()).toMatchObject({
    status: 'failed',
    isPublished: true,
    audioPath,
  });
});

test('deleting status retries a failed render', async () => {
  renderScript.mockRejectedValueOnce(new Error('Out of memory'));
  const {editRow, readRow} = await createRow('libraryItems');

  await editRow({status: FieldValue.delete()});

  expect(await readRow()).toMatchObject({status: 'published', error: null});
});

test('an edit made during a render is not overwritten', async () => {
  const {reference, editRow, readRow} = await createRow('libraryItems');
  renderScript.mockImplementationOnce(async request => {
    await reference.update({title: 'Edited meanwhile'});
    return speechSynthesizer.renderScript(request);
  });

  await editRow({script: 'Stay a little longer.'});

  expect((await readRow()).title).toBe('Edited meanwhile');
});

test('isHidden withdraws an item', async () => {
  const {editRow, readRow} = await createRow('libraryItems');

  await editRow({isHidden: true});

  expect(await readRow()).toMatchObject({status: 'hidden', isPublished: false});
});

test('isHidden withdraws an item whose script fails its checks', async () => {
  const {editRow, readRow} = await createRow('libraryItems');

  await editRow({script: '[elbow] Rest.', isHidden: true});

  expect(await readRow()).toMatchObject({status: 'failed', isPublished: false});
});

test.each([
  ['2027-01-31T23:59Z', false],
  ['2027-02-01T00:00Z', true],
  ['2027-04-10T00:00Z', true],
])('at %s, the February drop has isPublished=%s', async (time, isPublished) => {
  const {readRow} = await createRow('libraryItems', {releaseMonth: '2027-02'});

  await releaseDueItems(Date.parse(time));

  expect(await readRow()).toMatchObject({isPublished});
});

test.each([
  [{script: 'Stay a little longer.'}, false],
  [{title: 'Rest again'}, true],
])(
  'after the edit %j, the earlier audio exists: %s',
  async (changes, expectedToExist) => {
    const {reference, editRow} = await createRow('libraryItems');
    const previousSnapshot = await reference.get();
    await editRow(changes);

    await deleteReplacedAudio(publisher, previousSnapshot);

    expect(
      (await fileStore.readFile(previousSnapshot.get('audioPath'))) !== null,
    ).toBe(expectedToExist);
  },
);
