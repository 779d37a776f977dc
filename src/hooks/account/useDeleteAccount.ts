import {deleteAccount} from '../../services/account/deleteAccount';
import {useAccountScope} from '../useAccountScope';
import {type Action, useAction} from '../useAction';
import {useToast} from '../useToast';

const MESSAGES = {
  deleted: 'Your account has been deleted.',
  'deleted-without-revocation':
    'Account deleted. Remove Sotto in your Apple Account settings too.',
};

export function useDeleteAccount(): Action {
  const scope = useAccountScope();
  const {showToast} = useToast();
  return useAction(async () => {
    const outcome = await deleteAccount(scope);
    if (outcome !== 'cancelled') {
      showToast(MESSAGES[outcome]);
    }
  });
}
