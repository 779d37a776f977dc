import type {ReactElement} from 'react';

import {useQueuedItemCount} from '../../../../hooks/practice/useQueuedItemCount';
import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useAction} from '../../../../hooks/useAction';
import {signOutAccount} from '../../../../services/account/signOutAccount';
import {formatCount} from '../../../../services/format/formatCount';
import {ConfirmSheet} from '../../../modals';
import {Notice} from '../../../ui';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const scope = useAccountScope();
  const queuedItemCount = useQueuedItemCount();
  const signOut = useAction(() => signOutAccount(scope));
  const hasQueuedItems = queuedItemCount > 0;
  return (
    <ConfirmSheet
      {...props}
      title="Sign out of Sotto?"
      message="Downloads, unfinished writing, reminders and the widget are cleared from this phone. Everything saved to your account will be there when you return."
      confirmLabel={hasQueuedItems ? 'Sign out anyway' : 'Sign out'}
      isDestructive={hasQueuedItems}
      isLoading={signOut.isPending}
      error={signOut.errorMessage}
      onConfirm={signOut.run}>
      {hasQueuedItems && (
        <Notice
          variant="error"
          icon="cloud-off"
          title={`${formatCount(queuedItemCount, 'entry hasn’t', 'entries haven’t')} synced`}
          message="Reflections and practice that are only on this phone will be lost. To keep them, reconnect before you sign out."
        />
      )}
    </ConfirmSheet>
  );
}
