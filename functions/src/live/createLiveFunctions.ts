import {
  getServerTimeContract,
  refreshListenerCountContract,
} from '@sotto/domain/live';

import {createCallable} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import type {ServerServices} from '../platform/ServerServices';
import {fillLiveSchedule} from './fillLiveSchedule';
import {dropStaleListeners, refreshListenerCount} from './listenerCounts';

export function createLiveFunctions(services: ServerServices): FunctionMap {
  return {
    getServerTime: createCallable(
      services,
      getServerTimeContract,
      async ({nowMs}) => ({
        serverReceiveMs: nowMs,
        serverSendMs: await services.clock.getNow(),
      }),
    ),
    refreshListenerCount: createCallable(
      services,
      refreshListenerCountContract,
      async (_context, {roomId}) => ({
        isCounted: await refreshListenerCount(roomId),
      }),
    ),
    fillLiveSchedule: createSchedule(services, 'every 15 minutes', ({nowMs}) =>
      fillLiveSchedule(nowMs),
    ),
    dropStaleListeners: createSchedule(
      services,
      'every 1 minutes',
      dropStaleListeners,
    ),
  };
}
