import {getAuth} from 'firebase/auth';

import type {KeyValueStorage} from '../../src/device/storage';
import {callDevAction} from '../fakes/callDevAction';
import type {FakeStore} from './FakeStore';

const TRANSACTION_ID_KEY = 'dev:storeTransactionId';

/** The store that the emulated functions verify against. It follows the dev clock. */
export function createLauncherStore(
  launcherUrl: string,
  storage: KeyValueStorage,
): FakeStore {
  return {
    readState: async () =>
      callDevAction(launcherUrl, 'getFakeStoreState', {
        uid: getAuth().currentUser?.uid,
        deviceTransactionId: await storage.getItem(TRANSACTION_ID_KEY),
      }),
    async saveSubscription(subscription) {
      await callDevAction(launcherUrl, 'saveFakeSubscription', subscription);
      await storage.setItem(
        TRANSACTION_ID_KEY,
        subscription.storeTransactionId,
      );
    },
  };
}
