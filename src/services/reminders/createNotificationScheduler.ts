import {registerPushDeviceContract} from '@sotto/domain/notifications';

import {getDeviceTimezone} from '../account/getDeviceTimezone';
import type {AccountScope} from '../AccountScope';
import {ignoreFailure} from '../errors/ignoreFailure';
import {callFunction} from '../server/callFunction';
import type {PlanInput} from './PlanInput';
import {listScheduledCapsules, planTriggerChanges} from './planNotifications';

interface NotificationScheduler {
  /** Never rejects. The next call repeats whatever failed. */
  applyPlan(input: PlanInput, profileTimezone: string): Promise<void>;
  /** Discards runs that have not reached the device, so none follows a sign-out. */
  cancelPendingRuns(): void;
}

async function registerDevice(
  scope: AccountScope,
  input: PlanInput,
): Promise<void> {
  const token = input.isPermissionGranted ? await scope.push.getToken() : null;
  if (token !== null) {
    await callFunction(scope, registerPushDeviceContract, {
      token,
      scheduledCapsuleIds: listScheduledCapsules(input.capsules).map(
        ({id}) => id,
      ),
    });
  }
}

/** Runs one update at a time, because an overlapping run would not see the other's triggers. */
export function createNotificationScheduler(
  scope: AccountScope,
): NotificationScheduler {
  const {clock, push} = scope;
  let scheduleQueue = Promise.resolve();
  let registrationQueue = Promise.resolve();
  let latestInput: PlanInput | null = null;

  async function updateTriggers(
    input: PlanInput,
    profileTimezone: string,
  ): Promise<void> {
    const scheduledIds = await push.getScheduledIds();
    if (input !== latestInput) {
      return;
    }
    // The device's zone is current even when the profile cannot be updated.
    const timezone = getDeviceTimezone(clock, profileTimezone);
    const {staleIds, plan} = planTriggerChanges(
      scheduledIds,
      input,
      clock.getNow(),
      timezone,
    );
    // Cancelling first keeps the pending count within the limit throughout.
    await Promise.all(staleIds.map(id => push.cancelScheduled(id)));
    await Promise.all(plan.map(notification => push.schedule(notification)));
    // A separate queue, so that a slow network delays no local trigger.
    registrationQueue = registrationQueue
      .then(() => registerDevice(scope, input))
      .catch(ignoreFailure);
  }

  return {
    applyPlan(input, profileTimezone) {
      latestInput = input;
      scheduleQueue = scheduleQueue
        .then(() => updateTriggers(input, profileTimezone))
        .catch(ignoreFailure);
      return scheduleQueue;
    },
    cancelPendingRuns() {
      latestInput = null;
    },
  };
}
