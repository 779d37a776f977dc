import type {Page} from '@playwright/test';
import {getUserPath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';

export function getCollection(uid: string, collectionId: string) {
  return getFirestore().collection(getUserPath(uid, collectionId));
}

export async function readRows(uid: string, collectionId: string) {
  const {docs} = await getCollection(uid, collectionId).get();
  return docs.map(snapshot => snapshot.data());
}

export async function readProfileField(uid: string, fieldName: string) {
  return (await getFirestore().doc(getUserPath(uid)).get()).get(fieldName);
}

export async function readAffirmationTexts(uid: string) {
  const {docs} = await getCollection(uid, 'affirmations')
    .orderBy('order')
    .get();
  return docs.map(snapshot => snapshot.get('text'));
}

export async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState());
}
