import {z} from 'zod';

import type {EpochMs, LocalDate} from '../schemas';
import {addDays, addYears, getEpochMs} from '../time';
import type {Capsule} from './capsule';

export const DELIVERY_TIME = '09:00';
const MAX_DELAY_YEARS = 10;

export function getDeliveryMs(deliverOn: LocalDate, timezone: string): EpochMs {
  return getEpochMs(deliverOn, DELIVERY_TIME, timezone);
}

/** Gives a sealed capsule the status `delivered` once its delivery time has come. */
export function applyDueDelivery(
  capsule: Capsule,
  nowMs: EpochMs,
  timezone: string,
): Capsule {
  const isDue =
    capsule.status === 'sealed' &&
    nowMs >= getDeliveryMs(capsule.deliverOn, timezone);
  return isDue ? {...capsule, status: 'delivered'} : capsule;
}

/** Both ends are included. */
export function getDeliveryDateRange(today: LocalDate): {
  minimumDate: LocalDate;
  maximumDate: LocalDate;
} {
  return {
    minimumDate: addDays(today, 1),
    maximumDate: addYears(today, MAX_DELAY_YEARS),
  };
}

/** Issue messages are written for the user. */
export function createDeliveryDateSchema(
  today: LocalDate,
): z.ZodType<LocalDate> {
  const {minimumDate, maximumDate} = getDeliveryDateRange(today);
  return z.iso
    .date('Choose the day it opens.')
    .refine(date => date >= minimumDate, 'Choose tomorrow or a later day.')
    .refine(
      date => date <= maximumDate,
      `Choose a day within ${MAX_DELAY_YEARS} years.`,
    );
}
