import {getPresencePath, HEARTBEAT_INTERVAL_MS} from '@sotto/domain/live';
import {deleteDoc, doc, getDocFromCache} from 'firebase/firestore';

import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../dev/testing/app/createTestServices';
import {enterRoom} from './enterRoom';

test.each([
  [HEARTBEAT_INTERVAL_MS - 1, false],
  [HEARTBEAT_INTERVAL_MS, true],
  [-HEARTBEAT_INTERVAL_MS, true],
])(
  'after the clock moves by %i ms, a heartbeat is written: %s',
  async (elapsedMs, isExpected) => {
    const services = createTestServices();
    const presence = doc(
      services.firebase.firestore,
      getPresencePath(services.uid),
    );
    const room = enterRoom(services, 'room');
    // With no server, writes reach only the cache. Only a heartbeat restores the document there.
    deleteDoc(presence);

    services.settings.nowMs.setValue(TEST_NOW_MS + elapsedMs);
    room.sendDueRequests();

    expect((await getDocFromCache(presence)).exists()).toBe(isExpected);
  },
);
