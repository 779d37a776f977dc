import {deleteConversationContract} from '@sotto/domain/guide';
import type {ReactElement} from 'react';

import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useAction} from '../../../../hooks/useAction';
import {useToast} from '../../../../hooks/useToast';
import {callFunction} from '../../../../services/server/callFunction';
import {ConfirmSheet} from '../../../modals';

interface DeleteConversationSheetProps {
  /** Null hides the sheet. */
  conversationId: string | null;
  onClose: () => void;
}

export function DeleteConversationSheet({
  conversationId,
  onClose,
}: DeleteConversationSheetProps): ReactElement {
  const scope = useAccountScope();
  const {showToast} = useToast();
  const deletion = useAction(async () => {
    if (conversationId !== null) {
      await callFunction(scope, deleteConversationContract, {conversationId});
      onClose();
      showToast('Conversation deleted');
    }
  });

  return (
    <ConfirmSheet
      isVisible={conversationId !== null}
      title="Delete this conversation?"
      message="Its messages are removed for good, and the guide forgets what you said in it. Sessions made from it stay."
      confirmLabel="Delete for good"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.errorMessage}
      onConfirm={() => deletion.run()}
      onClose={() => {
        deletion.clearError();
        onClose();
      }}
    />
  );
}
