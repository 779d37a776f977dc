import {deleteSessionContract} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';

import {useSessionStorage} from '../../../../hooks/sessions/useSessionStorage';
import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useAction} from '../../../../hooks/useAction';
import {useToast} from '../../../../hooks/useToast';
import {callFunction} from '../../../../services/server/callFunction';
import {ConfirmSheet} from '../../../modals';
import type {SessionSheetProps} from './sheetTypes';

export function DeleteSheet({
  session,
  ...sheetProps
}: SessionSheetProps): ReactElement {
  const scope = useAccountScope();
  const {removeFromDevice} = useSessionStorage();
  const {showToast} = useToast();
  const creditNote =
    session.status === 'ready' && session.creditCost > 0
      ? ' Its credits aren’t returned.'
      : '';

  const deletion = useAction(async () => {
    await callFunction(scope, deleteSessionContract, {sessionId: session.id});
    await removeFromDevice(session);
    sheetProps.onClose();
    showToast('Session deleted');
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Delete this session?"
      message={`“${session.title}” will be removed from your account for good.${creditNote}`}
      confirmLabel="Delete session"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.errorMessage}
      onConfirm={() => deletion.run()}
    />
  );
}
