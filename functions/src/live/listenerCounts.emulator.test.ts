import {randomUUID} from 'node:crypto';

import {
  COUNT_INTERVAL_MS,
  getListenerCountPath,
  getPresencePath,
  PRESENCE_TIMEOUT_MS,
} from '@sotto/domain/live';
import {HOUR_MS} from '@sotto/domain/time';
import {beforeEach, expect, test} from 'vitest';

import {getReference} from '../platform/documents';
import {dropStaleListeners, refreshListenerCount} from './listenerCounts';

const STALE_AGE_MS = PRESENCE_TIMEOUT_MS + 1000;

let roomId: string;

beforeEach(() => {
  roomId = randomUUID();
});

async function writePresence({
  uid = randomUUID(),
  presenceRoomId = roomId,
  ageMs = 0,
} = {}) {
  await getReference(getPresencePath(uid)).set({
    roomId: presenceRoomId,
    seenAt: new Date(Date.now() - ageMs),
  });
  return uid;
}

const setCountedAt = (countedAtMs: number) =>
  getReference(`liveRooms/${roomId}`).set({countedAtMs});
const readCount = async () =>
  (await getReference(getListenerCountPath(roomId)).get()).get('listenerCount');

test('the count covers only its own room', async () => {
  await writePresence();
  await writePresence();
  await writePresence({presenceRoomId: 'other'});

  await refreshListenerCount(roomId);

  expect(await readCount()).toBe(2);
});

test('a stale listener is not counted', async () => {
  await writePresence();
  await writePresence({ageMs: STALE_AGE_MS});

  await refreshListenerCount(roomId);

  expect(await readCount()).toBe(1);
});

test('a room is not counted again within the interval', async () => {
  await setCountedAt(Date.now() + HOUR_MS);

  expect(await refreshListenerCount(roomId)).toBe(false);
});

test('after the interval, one of several concurrent requests counts', async () => {
  await setCountedAt(Date.now() - 2 * COUNT_INTERVAL_MS);

  const results = await Promise.all(
    Array.from({length: 5}, () => refreshListenerCount(roomId)),
  );

  expect(results.filter(Boolean)).toHaveLength(1);
});

test('the schedule drops a listener who stopped sending heartbeats', async () => {
  await writePresence();
  const uid = await writePresence();
  await refreshListenerCount(roomId);
  await writePresence({uid, ageMs: STALE_AGE_MS});

  await dropStaleListeners();

  expect(await readCount()).toBe(1);
});

test('the schedule leaves no document of an abandoned room', async () => {
  const uid = await writePresence();
  await refreshListenerCount(roomId);
  await writePresence({uid, ageMs: STALE_AGE_MS});

  await dropStaleListeners();

  for (const path of [
    getPresencePath(uid),
    getListenerCountPath(roomId),
    `liveRooms/${roomId}`,
  ]) {
    expect((await getReference(path).get()).exists).toBe(false);
  }
});
