import {timezoneSchema} from '@sotto/domain/time';

import type {Clock} from '../../device/clock';

/** Gives `defaultTimezone` when the device's zone is newer than the app's zone data. */
export function getDeviceTimezone(
  clock: Clock,
  defaultTimezone = 'UTC',
): string {
  return timezoneSchema.catch(defaultTimezone).parse(clock.getTimezone());
}
