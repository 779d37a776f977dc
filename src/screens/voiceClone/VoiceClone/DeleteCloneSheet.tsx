import {deleteVoiceCloneContract} from '@sotto/domain/voiceClone';
import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../../components/modals';
import {ListGroup, SwitchRow} from '../../../components/ui';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useToast} from '../../../hooks/useToast';
import {callFunction} from '../../../services/server/callFunction';

interface DeleteCloneSheetProps {
  isVisible: boolean;
  onDeleted: () => Promise<void>;
  onClose: () => void;
}

export function DeleteCloneSheet({
  isVisible,
  onDeleted,
  onClose,
}: DeleteCloneSheetProps): ReactElement {
  const scope = useAccountScope();
  const {showToast} = useToast();
  const [shouldDeleteSessions, setShouldDeleteSessions] = useState(true);
  const deletion = useAction(async () => {
    await callFunction(scope, deleteVoiceCloneContract, {shouldDeleteSessions});
    await onDeleted();
    closeSheet();
    showToast('Voice clone deleted');
  });

  function closeSheet(): void {
    deletion.clearError();
    setShouldDeleteSessions(true);
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete your voice clone?"
      message="Your recordings and the likeness made from them are erased. This can’t be undone."
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.errorMessage}
      onConfirm={() => deletion.run()}
      onClose={closeSheet}>
      <ListGroup>
        <SwitchRow
          title="Delete its sessions too"
          subtitle="Every subliminal spoken in this voice"
          value={shouldDeleteSessions}
          isDisabled={deletion.isPending}
          onValueChange={setShouldDeleteSessions}
        />
      </ListGroup>
    </ConfirmSheet>
  );
}
