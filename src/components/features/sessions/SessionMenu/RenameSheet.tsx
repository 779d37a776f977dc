import {SESSION_TITLE_LIMITS, sessionTitleSchema} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';
import {z} from 'zod';

import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useAction} from '../../../../hooks/useAction';
import {useStoredDraft} from '../../../../hooks/useStoredDraft';
import {useToast} from '../../../../hooks/useToast';
import {useValidation} from '../../../../hooks/useValidation';
import {renameSession} from '../../../../services/sessions/renameSession';
import {sessionsSlice} from '../../../../store/sessions/sessionsSlice';
import {useAppDispatch} from '../../../../store/typedHooks';
import {BottomSheet} from '../../../modals';
import {Button, TextField} from '../../../ui';
import type {SessionSheetProps} from './sheetTypes';

const draftSchema = z.string();

export function RenameSheet({
  session,
  ...sheetProps
}: SessionSheetProps): ReactElement {
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  const {state: playbackState} = useAudioServices().controller;
  const {showToast} = useToast();
  const {draft, setDraft, clearDraft} = useStoredDraft(
    `sessionTitle:${session.id}`,
    draftSchema,
    session.title,
  );
  const title = draft.replace(/\s+/g, ' ').trim();
  const validation = useValidation(sessionTitleSchema, title);

  const saving = useAction(async () => {
    if (!validation.validateValue()) {
      return;
    }
    await renameSession(scope, session.id, title);
    dispatch(sessionsSlice.actions.renameSavedSession({id: session.id, title}));
    const {item} = playbackState.current;
    if (item?.id === session.id) {
      playbackState.update({item: {...item, title}});
    }
    sheetProps.onClose();
    clearDraft();
    showToast('Session renamed');
  });

  return (
    <BottomSheet
      {...sheetProps}
      title="Rename session"
      footer={
        <Button
          label="Save"
          isLoading={saving.isPending}
          onPress={() => saving.run()}
        />
      }>
      <TextField
        label="Title"
        value={draft}
        maxCharacters={SESSION_TITLE_LIMITS.max}
        error={validation.message ?? saving.errorMessage}
        autoFocus
        returnKeyType="done"
        onChangeText={setDraft}
        onSubmitEditing={() => saving.run()}
      />
    </BottomSheet>
  );
}
