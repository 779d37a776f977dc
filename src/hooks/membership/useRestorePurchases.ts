import {hasMemberAccess} from '@sotto/domain/entitlement';

import {getErrorMessage} from '../../services/errors/getErrorMessage';
import {restoreMembership} from '../../services/membership/restoreMembership';
import {useAccountScope} from '../useAccountScope';
import {type Action, useAction} from '../useAction';
import {useToast} from '../useToast';

export const MEMBERSHIP_ENDED_MESSAGE =
  'The store says that membership has ended. You can subscribe again.';

/** Reports every outcome in a toast. */
export function useRestorePurchases(): Action {
  const {showToast, showErrorToast} = useToast();
  const scope = useAccountScope();
  return useAction(async () => {
    try {
      if (hasMemberAccess(await restoreMembership(scope))) {
        showToast('Membership restored');
      } else {
        showErrorToast(MEMBERSHIP_ENDED_MESSAGE);
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  });
}
