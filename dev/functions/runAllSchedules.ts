import type {ScheduleFunction} from 'firebase-functions/v2/scheduler';

import type {FunctionMap} from '../../functions/src/platform/FunctionMap';

function isSchedule(cloudFunction: object): cloudFunction is ScheduleFunction {
  return 'scheduleTrigger' in (cloudFunction as ScheduleFunction).__endpoint;
}

export async function runAllSchedules(functions: FunctionMap): Promise<void> {
  const scheduleTime = new Date().toISOString();
  await Promise.all(
    Object.values(functions)
      .filter(isSchedule)
      .map(schedule => schedule.run({scheduleTime})),
  );
}
