import type {EpochMs} from '@sotto/domain/schemas';

export interface Clock {
  getNow(): EpochMs;
  /** The IANA name of the device's current time zone. */
  getTimezone(): string;
}

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
