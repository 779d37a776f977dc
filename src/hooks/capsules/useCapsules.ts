import {
  applyDueDelivery,
  type Capsule,
  mergeCapsules,
} from '@sotto/domain/capsules';
import {MINUTE_MS} from '@sotto/domain/time';

import {capsulesSlice} from '../../store/capsules/capsulesSlice';
import {useAppSelector} from '../../store/typedHooks';
import {useProfile} from '../account/useProfile';
import {useNow} from '../useNow';

/**
 * The stored capsules merged with `loadedCapsules`, earliest first. One that is due by the
 * device clock shows as delivered, but only the server clock decides whether it opens.
 */
export function useCapsules(loadedCapsules: Capsule[] = []): Capsule[] {
  const storedCapsules = useAppSelector(capsulesSlice.selectors.selectCapsules);
  const nowMs = useNow(MINUTE_MS);
  const {timezone} = useProfile();
  return mergeCapsules(storedCapsules, loadedCapsules).map(capsule =>
    applyDueDelivery(capsule, nowMs, timezone),
  );
}
