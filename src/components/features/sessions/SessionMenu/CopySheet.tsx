import {copySessionContract} from '@sotto/domain/sessions';
import {type ReactElement, useState} from 'react';

import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useAction} from '../../../../hooks/useAction';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {createId} from '../../../../services/createId';
import {callFunction} from '../../../../services/server/callFunction';
import {ConfirmSheet} from '../../../modals';
import type {SessionSheetProps} from './sheetTypes';

export function CopySheet({
  session,
  ...sheetProps
}: SessionSheetProps): ReactElement {
  const scope = useAccountScope();
  const navigation = useAppNavigation();
  // A retry reuses the id, so it cannot create a second draft.
  const [draftId, setDraftId] = useState(() => createId());

  const copying = useAction(async () => {
    await callFunction(scope, copySessionContract, {
      sessionId: session.id,
      draftId,
    });
    setDraftId(createId());
    sheetProps.onClose();
    navigation.navigate(ROUTES.SCRIPT_REVIEW, {sessionId: draftId});
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Edit as a new draft"
      message="You’ll edit a copy, and this session stays as it is. Drafts are free. Credits are spent only if you approve the new script."
      confirmLabel="Make a draft"
      isLoading={copying.isPending}
      error={copying.errorMessage}
      onConfirm={() => copying.run()}
    />
  );
}
