import {getErrorMessage} from '../../services/errors/getErrorMessage';
import {openSubscriptionPage} from '../../services/membership/openSubscriptionPage';
import {useToast} from '../useToast';

export function useOpenSubscriptionPage(): () => void {
  const {showErrorToast} = useToast();
  return () =>
    openSubscriptionPage().catch(error =>
      showErrorToast(getErrorMessage(error)),
    );
}
