import {FieldValue, getFirestore} from 'firebase-admin/firestore';

import {RECEIPTS_COLLECTION} from './receiptRecords';

/** Unbinds a deleted account's subscriptions. Another account can restore them, with no repeated grant. */
export async function releaseReceipts(uid: string): Promise<void> {
  const records = await getFirestore()
    .collection(RECEIPTS_COLLECTION)
    .where('uid', '==', uid)
    .get();
  await Promise.all(
    records.docs.map(record =>
      record.ref.update({
        uid: FieldValue.delete(),
        receipt: FieldValue.delete(),
        nextCheckAt: FieldValue.delete(),
      }),
    ),
  );
}
