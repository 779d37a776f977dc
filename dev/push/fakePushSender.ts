import {
  type AppNotification,
  appNotificationSchema,
} from '@sotto/domain/notifications';
import {getFirestore} from 'firebase-admin/firestore';

import type {PushSender} from '../../functions/src/capsules/PushSender';

// Each emulated function runs in its own process, so sent pushes are stored in Firestore.
const PUSHES_PATH = 'dev/push/sent';

export const fakePushSender: PushSender = {
  async sendPush(token, notification) {
    await getFirestore().collection(PUSHES_PATH).add({token, notification});
  },
};

/** Removes and returns what has been sent to `token`. */
export async function dequeuePushes({
  token,
}: {
  token: string;
}): Promise<AppNotification[]> {
  const {docs} = await getFirestore()
    .collection(PUSHES_PATH)
    .where('token', '==', token)
    .get();
  await Promise.all(docs.map(({ref}) => ref.delete()));
  return docs.map(snapshot =>
    appNotificationSchema.parse(snapshot.get('notification')),
  );
}
