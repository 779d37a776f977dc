import {randomUUID} from 'node:crypto';

import {getFirestore} from 'firebase-admin/firestore';
import {expect, test} from 'vitest';

import {forEachDocument, PAGE_SIZE} from './forEachDocument';

/** Gives a collection group query with one result more than a page holds. */
async function seedQuery() {
  const collectionId = randomUUID();
  const batch = getFirestore().batch();
  for (let index = 0; index <= PAGE_SIZE; index++) {
    batch.set(getFirestore().doc(`users/${index}/${collectionId}/id`), {index});
  }
  await batch.commit();
  return getFirestore().collectionGroup(collectionId).where('index', '>=', 0);
}

test('every page is processed when processing deletes the documents', async () => {
  const query = await seedQuery();

  await forEachDocument(query, async ({ref}) => {
    await ref.delete();
  });

  expect((await query.get()).size).toBe(0);
});

test('a page of failing documents does not block the next page', async () => {
  const processedIndexes: number[] = [];

  await forEachDocument(await seedQuery(), async snapshot => {
    if (snapshot.get('index') < PAGE_SIZE) {
      throw new Error('The document is malformed');
    }
    processedIndexes.push(snapshot.get('index'));
  });

  expect(processedIndexes).toEqual([PAGE_SIZE]);
});
