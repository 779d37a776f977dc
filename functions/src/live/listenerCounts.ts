// The rules stamp presence with Firestore's clock, so every time here is a snapshot's `readTime`.
import {
  COUNT_INTERVAL_MS,
  getListenerCountPath,
  PRESENCE_COLLECTION,
  PRESENCE_TIMEOUT_MS,
} from '@sotto/domain/live';
import {
  type DocumentSnapshot,
  getFirestore,
  GrpcStatus,
  type Timestamp,
} from 'firebase-admin/firestore';

import {getReference} from '../platform/documents';
import {forEachDocument} from '../platform/forEachDocument';

/** One document `{countedAtMs}` for each occupied room. Listeners do not watch it, so a claim costs them no read. */
const ROOM_COLLECTION = 'liveRooms';

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Resolves to false when the write's precondition failed because of a concurrent write. */
function commitUnlessChanged(write: Promise<unknown>): Promise<boolean> {
  return write.then(
    () => true,
    error =>
      CONFLICT_CODES.includes(error.code) ? false : Promise.reject(error),
  );
}

/** Succeeds for one caller in each COUNT_INTERVAL_MS. It takes no lock, so callers never wait for each other. */
async function claimCount(room: DocumentSnapshot): Promise<boolean> {
  const countedAtMs = room.readTime.toMillis();
  if (!room.exists) {
    return commitUnlessChanged(room.ref.create({countedAtMs}));
  }
  return (
    countedAtMs - room.get('countedAtMs') >= COUNT_INTERVAL_MS &&
    commitUnlessChanged(
      room.ref.update({countedAtMs}, {lastUpdateTime: room.updateTime}),
    )
  );
}

function getOldestSeenAt(readTime: Timestamp): Date {
  return new Date(readTime.toMillis() - PRESENCE_TIMEOUT_MS);
}

async function writeListenerCount(room: DocumentSnapshot): Promise<number> {
  const aggregate = await getFirestore()
    .collection(PRESENCE_COLLECTION)
    .where('roomId', '==', room.id)
    .where('seenAt', '>=', getOldestSeenAt(room.readTime))
    .count()
    .get();
  const listenerCount = aggregate.data().count;
  const reference = getReference(getListenerCountPath(room.id));
  await (listenerCount > 0
    ? reference.set({listenerCount})
    : reference.delete());
  return listenerCount;
}

/** Returns false when the room was already counted within COUNT_INTERVAL_MS. */
export async function refreshListenerCount(roomId: string): Promise<boolean> {
  const room = await getReference(`${ROOM_COLLECTION}/${roomId}`).get();
  const isClaimed = await claimCount(room);
  if (isClaimed) {
    await writeListenerCount(room);
  }
  return isClaimed;
}

async function deleteUnlessChanged({
  ref,
  updateTime,
}: DocumentSnapshot): Promise<void> {
  await commitUnlessChanged(ref.delete({lastUpdateTime: updateTime}));
}

async function recountRoom(room: DocumentSnapshot): Promise<void> {
  if ((await writeListenerCount(room)) === 0) {
    await deleteUnlessChanged(room);
  }
}

/** Drops listeners who stopped sending heartbeats, and removes empty rooms. */
export async function dropStaleListeners(): Promise<void> {
  const rooms = getFirestore().collection(ROOM_COLLECTION);
  await forEachDocument(rooms, recountRoom);

  const presence = getFirestore().collection(PRESENCE_COLLECTION);
  const {readTime} = await presence.limit(1).get();
  await forEachDocument(
    presence.where('seenAt', '<', getOldestSeenAt(readTime)),
    deleteUnlessChanged,
  );
}
