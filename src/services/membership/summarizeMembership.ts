import {type Entitlement, getGraceEnd} from '@sotto/domain/entitlement';

import {formatTimestamp} from '../format/formatDate';

/** The membership in the user's words. */
export interface MembershipSummary {
  title: string;
  /** The next date that matters. */
  subtitle: string;
  /** Null when no renewal is expected. */
  nextGrantDate: string | null;
}

export function summarizeMembership(
  entitlement: Entitlement | null,
  timezone: string,
): MembershipSummary {
  if (entitlement === null || entitlement.status === 'none') {
    return {
      title: 'Limited access',
      subtitle: 'Live sessions and resets are free',
      nextGrantDate: null,
    };
  }
  const {status, periodEnd, isCancelled} = entitlement;
  const accessEndMs = status === 'grace' ? getGraceEnd(periodEnd) : periodEnd;
  const endDate = formatTimestamp(accessEndMs, timezone);
  const nextGrantDate = isCancelled ? null : endDate;
  switch (status) {
    case 'trial':
      return {
        title: 'Free trial',
        subtitle: isCancelled
          ? `Ends on ${endDate}`
          : `First payment on ${endDate}`,
        nextGrantDate,
      };
    case 'active':
      return {
        title: 'Monthly member',
        subtitle: isCancelled ? `Ends on ${endDate}` : `Renews on ${endDate}`,
        nextGrantDate,
      };
    case 'grace':
      return {
        title: 'Payment needed',
        subtitle: `Full access until ${endDate}`,
        nextGrantDate: null,
      };
    case 'expired':
      return {
        title: 'Membership ended',
        subtitle: `Last period ended on ${endDate}`,
        nextGrantDate: null,
      };
  }
}
