import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/v2/scheduler';

import {createServerContext, type ServerContext} from './context';
import {BACKGROUND_RUNTIME} from './runtimeOptions';
import type {ServerServices} from './ServerServices';

const SCHEDULE_RUNTIME = {...BACKGROUND_RUNTIME, maxInstances: 1};

/** `runJob` must be idempotent and must catch up on runs that it missed. */
export function createSchedule(
  services: ServerServices,
  schedule: string,
  runJob: (context: ServerContext) => Promise<void>,
): ScheduleFunction {
  return onSchedule(
    {...SCHEDULE_RUNTIME, schedule, timeZone: 'UTC'},
    async () => runJob(await createServerContext(services)),
  );
}
