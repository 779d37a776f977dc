import {
  type Entitlement,
  getGraceEnd,
  hasMemberAccess,
} from '@sotto/domain/entitlement';
import type {LocalDate} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';

/** Asks about `date` rather than today, because a queued task can arrive after the membership has ended. */
export function hadProgramAccess(
  entitlement: Entitlement | null,
  date: LocalDate,
  timezone: string,
): boolean {
  if (entitlement === null) {
    return false;
  }
  const {status, periodEnd, hasGrace} = entitlement;
  const accessEndMs = hasGrace ? getGraceEnd(periodEnd) : periodEnd;
  return hasMemberAccess(status) || date <= getLocalDate(accessEndMs, timezone);
}
