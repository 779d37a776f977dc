import {
  createCapsuleNotification,
  getCapsuleNotificationId,
  NOTIFICATION_TEXTS,
} from '@sotto/content/notifications';
import {
  applyDueDelivery,
  type Capsule,
  getDeliveryMs,
} from '@sotto/domain/capsules';
import {
  type AppNotification,
  MAX_SCHEDULED_CAPSULE_COUNT,
} from '@sotto/domain/notifications';
import type {EpochMs} from '@sotto/domain/schemas';
import {addDays, getEpochMs, getLocalDate} from '@sotto/domain/time';

import {planDailyReminders} from './planDailyReminders';
import type {PlanInput} from './PlanInput';

/** iOS discards an app's pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;
const PLANNED_DAY_COUNT = 30;
// A store can charge up to 24 hours before the trial ends.
const TRIAL_LEAD_DAY_COUNT = 2;
const TRIAL_REMINDER_TIME = '10:00';

export function listScheduledCapsules(capsules: Capsule[]): Capsule[] {
  return capsules
    .filter(({status}) => status === 'sealed')
    .slice(0, MAX_SCHEDULED_CAPSULE_COUNT);
}

export function getTrialReminderMs(
  periodEnd: EpochMs,
  timezone: string,
): EpochMs {
  const endDate = getLocalDate(periodEnd, timezone);
  const date = addDays(endDate, -TRIAL_LEAD_DAY_COUNT);
  return getEpochMs(date, TRIAL_REMINDER_TIME, timezone);
}

function planTrialEnd(
  {entitlement, isTrialReminderEnabled}: PlanInput,
  timezone: string,
): AppNotification[] {
  if (entitlement?.status !== 'trial' || !isTrialReminderEnabled) {
    return [];
  }
  const timeMs = getTrialReminderMs(entitlement.periodEnd, timezone);
  const text = entitlement.isCancelled
    ? NOTIFICATION_TEXTS.trialEnds
    : NOTIFICATION_TEXTS.trialRenews;
  return [{...text, id: 'trial', timeMs, target: {kind: 'trial'}}];
}

/** Everything that the device should have scheduled at `nowMs`. The limit drops the latest daily reminders. */
export function planNotifications(
  input: PlanInput,
  nowMs: EpochMs,
  timezone: string,
): AppNotification[] {
  if (!input.isPermissionGranted) {
    return [];
  }
  const today = getLocalDate(nowMs, timezone);
  const dates = Array.from({length: PLANNED_DAY_COUNT}, (_, index) =>
    addDays(today, index),
  );
  return [
    ...listScheduledCapsules(input.capsules).map(({id, deliverOn}) =>
      createCapsuleNotification(id, getDeliveryMs(deliverOn, timezone)),
    ),
    ...planTrialEnd(input, timezone),
    ...dates.flatMap(date => planDailyReminders(input, date, timezone)),
  ]
    .filter(({timeMs}) => timeMs > nowMs)
    .slice(0, MAX_PENDING_COUNT);
}

/**
 * Compares the plan with the device's `scheduledIds`. The trigger of a delivered capsule is left
 * pending, because an Android alarm can be late and the server can be ahead of the device clock.
 */
export function planTriggerChanges(
  scheduledIds: string[],
  input: PlanInput,
  nowMs: EpochMs,
  timezone: string,
): {staleIds: string[]; plan: AppNotification[]} {
  const retainedIds = input.capsules
    .filter(
      capsule =>
        applyDueDelivery(capsule, nowMs, timezone).status === 'delivered',
    )
    .map(({id}) => getCapsuleNotificationId(id))
    .filter(id => scheduledIds.includes(id));
  const plan = planNotifications(input, nowMs, timezone).slice(
    0,
    MAX_PENDING_COUNT - retainedIds.length,
  );
  const validIds = new Set([...retainedIds, ...plan.map(({id}) => id)]);
  return {staleIds: scheduledIds.filter(id => !validIds.has(id)), plan};
}
