import {deleteVoiceCloneContract} from '@sotto/domain/voiceClone';
import {CLONE_VOICE_ID} from '@sotto/domain/voices';
import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../../components/modals';
import {ListGroup, SwitchRow} from '../../../components/ui';
import {useSessionStorage} from '../../../hooks/sessions/useSessionStorage';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useToast} from '../../../hooks/useToast';
import {callFunction} from '../../../services/server/callFunction';
import {useAppSelector} from '../../../store/typedHooks';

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
  const {removeFromDevice} = useSessionStorage();
  const savedSessions = useAppSelector(state => state.sessions.savedSessions);
  const [shouldDeleteSessions, setShouldDeleteSessions] = useState(true);
  const deletion = useAction(async () => {
    await callFunction(scope, deleteVoiceCloneContract, {shouldDeleteSessions});
    if (shouldDeleteSessions) {
      await Promise.all(
        Object.values(savedSessions)
          .filter(({voiceId}) => voiceId === CLONE_VOICE_ID)
          .map(removeFromDevice),
      );
    }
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
