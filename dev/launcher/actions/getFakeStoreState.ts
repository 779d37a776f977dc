import {readEntitlement} from '../../../functions/src/billing/readEntitlement';
import type {FakeStoreState} from '../../billing/FakeStore';
import {readFakeSubscription} from '../../billing/storedSubscriptions';
import {getDevNow} from '../../functions/createDevServices';

export async function getFakeStoreState({
  uid,
  deviceTransactionId,
}: {
  uid?: string;
  deviceTransactionId: string | null;
}): Promise<FakeStoreState> {
  const entitlement = uid ? await readEntitlement(uid) : null;
  return {
    nowMs: await getDevNow(),
    accountSubscription: entitlement
      ? await readFakeSubscription(entitlement.storeTransactionId)
      : null,
    deviceSubscription: deviceTransactionId
      ? await readFakeSubscription(deviceTransactionId)
      : null,
  };
}
