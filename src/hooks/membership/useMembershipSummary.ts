import {
  type MembershipSummary,
  summarizeMembership,
} from '../../services/membership/summarizeMembership';
import {useAppSelector} from '../../store/typedHooks';
import {useProfile} from '../account/useProfile';

export function useMembershipSummary(): MembershipSummary {
  const entitlement = useAppSelector(
    state => state.account.entitlement ?? null,
  );
  return summarizeMembership(entitlement, useProfile().timezone);
}
