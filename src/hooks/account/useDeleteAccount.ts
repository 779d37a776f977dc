import {deleteAccount} from '../../services/account/deleteAccount';
import {useAccountScope} from '../useAccountScope';
import {type Action, useAction} from '../useAction';

const MESSAGES = {
  deleted: 'Your account has been deleted.',
  'deleted-without-revocation':
    'Account deleted. Remove Sotto in your Apple Account settings too.',
};

export function useDeleteAccount(showToast: (message: string) => void): Action {
  const scope = useAccountScope();
  return useAction(async () => {
    const outcome = await deleteAccount(scope);
    if (outcome !== 'cancelled') {
      showToast(MESSAGES[outcome]);
    }
  });
}
