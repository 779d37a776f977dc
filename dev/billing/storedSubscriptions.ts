import {getFirestore} from 'firebase-admin/firestore';

import type {FakeSubscription} from './fakeSubscription';

// Each emulated function runs in its own process, so the store's records live in Firestore.
const SUBSCRIPTIONS_PATH = 'dev/store/subscriptions';

export async function readFakeSubscription(
  storeTransactionId: string,
): Promise<FakeSubscription | null> {
  const {docs, empty} = await getFirestore()
    .collection(SUBSCRIPTIONS_PATH)
    .where('storeTransactionId', '==', storeTransactionId)
    .get();
  return empty ? null : (docs[0].data() as FakeSubscription);
}

export async function saveFakeSubscription(
  subscription: FakeSubscription,
): Promise<void> {
  await getFirestore()
    .collection(SUBSCRIPTIONS_PATH)
    .doc(subscription.storeTransactionId)
    .set(subscription);
}
