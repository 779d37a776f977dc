import {affirmationTextSchema} from '@sotto/domain/profile';
import {type ReactElement, useState} from 'react';
import {z} from 'zod';

import {AffirmationField} from '../../../components/features/account/AffirmationField';
import {SubmitButton} from '../../../components/features/account/SubmitButton';
import {SafetyModal} from '../../../components/features/safety/SafetyModal';
import {BottomSheet, ConfirmSheet} from '../../../components/modals';
import {Button} from '../../../components/ui';
import {useSafetyReview} from '../../../hooks/account/useSafetyReview';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {useValidation} from '../../../hooks/useValidation';
import {
  deleteAffirmation,
  saveAffirmations,
} from '../../../services/account/affirmationWrites';
import type {EditorState} from './useAffirmations';

const draftSchema = z.string();

export function AffirmationEditor({
  affirmation,
  isNew,
  isVisible,
  onClose,
}: EditorState & {onClose(): void}): ReactElement {
  const scope = useAccountScope();
  const {draft, setDraft, clearDraft} = useStoredDraft(
    `affirmation:${isNew ? 'new' : affirmation.id}`,
    draftSchema,
    affirmation.text,
  );
  const validation = useValidation(affirmationTextSchema, draft);
  const safetyReview = useSafetyReview();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function finishEditing(): void {
    onClose();
    clearDraft();
  }

  const saveRow = useAction(async () => {
    if (
      validation.validateValue() &&
      (await safetyReview.reviewAffirmations([draft]))
    ) {
      await saveAffirmations(scope, [{...affirmation, text: draft}]);
      finishEditing();
    }
  });

  const deleteRow = useAction(async () => {
    await deleteAffirmation(scope, affirmation.id);
    finishEditing();
  });

  const footer = (
    <>
      <SubmitButton label="Save" action={saveRow} />
      {!isNew && (
        <Button
          label="Delete"
          icon="trash"
          variant="quiet"
          isSmall
          isDisabled={saveRow.isPending}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
    </>
  );
  return (
    <>
      <BottomSheet
        isVisible={isVisible && !isConfirmingDeletion}
        title={isNew ? 'New affirmation' : 'Edit affirmation'}
        footer={footer}
        onClose={onClose}>
        <AffirmationField
          label="Affirmation"
          hint="Keep it in the present, and close to what you can believe."
          minLines={3}
          value={draft}
          error={validation.message}
          autoFocus={isNew}
          readOnly={saveRow.isPending}
          onChangeText={setDraft}
        />
        <SafetyModal {...safetyReview.modalProps} />
      </BottomSheet>
      <ConfirmSheet
        isVisible={isVisible && isConfirmingDeletion}
        title="Delete this affirmation?"
        message={`“${affirmation.text}”`}
        confirmLabel="Delete affirmation"
        isDestructive
        isLoading={deleteRow.isPending}
        error={deleteRow.errorMessage}
        onConfirm={deleteRow.run}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
