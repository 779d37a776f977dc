import {
  type EntitlementStatus,
  hasMemberAccess,
} from '@sotto/domain/entitlement';

import {useAppSelector} from '../../store/typedHooks';

interface Membership {
  status: EntitlementStatus;
  hasAccess: boolean;
  balance: number;
}

export function useMembership(): Membership {
  const status = useAppSelector(
    state => state.account.entitlement?.status ?? 'none',
  );
  const balance = useAppSelector(state => state.account.balance?.credits ?? 0);
  return {status, hasAccess: hasMemberAccess(status), balance};
}
