import {
  CAPSULE_BODY_LIMITS,
  CAPSULE_TITLE_LIMITS,
} from '@sotto/domain/capsules';
import {type ReactElement, useState} from 'react';
import {Keyboard} from 'react-native';

import {WRITING_ARTWORK} from '../../../components/features/capsules/capsuleArtwork';
import {Screen, ScreenHeader} from '../../../components/layout';
import {AppText, Button, TextField} from '../../../components/ui';
import type {Action} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {DeliveryDateField} from './DeliveryDateField';
import {DiscardButton} from './DiscardButton';
import {SealSheet} from './SealSheet';
import type {CapsuleDraft} from './useCapsuleDraft';

/** An invalid field can be scrolled out of view, so the footer names it. */
function ErrorSummary({
  errors,
}: Pick<CapsuleDraft, 'errors'>): ReactElement | null {
  const fieldNames = [
    errors.title && 'title',
    errors.body && 'letter',
    errors.deliverOn && 'date',
  ].filter(Boolean);
  return fieldNames.length > 0 ? (
    <AppText variant="caption" color="error" align="center">
      Needs another look: {fieldNames.join(', ')}
    </AppText>
  ) : null;
}

export function CapsuleForm({
  form,
  seal,
}: {
  form: CapsuleDraft;
  seal: Action;
}): ReactElement {
  const {draft, errors, updateDraft} = form;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasText = Boolean(draft.title || draft.body);

  function requestConfirmation(): void {
    Keyboard.dismiss();
    seal.clearError();
    setIsConfirming(form.validateDraft());
  }

  return (
    <Screen
      artwork={WRITING_ARTWORK}
      header={
        <ScreenHeader
          title="Time capsule"
          onBack={navigation.goBack}
          trailing={hasText && <DiscardButton onDiscard={form.clearDraft} />}
        />
      }
      footer={
        <>
          <ErrorSummary errors={errors} />
          <Button
            label={isOnline ? 'Seal letter' : 'Reconnect to seal'}
            icon={isOnline ? 'lock' : 'cloud-off'}
            isDisabled={!isOnline}
            onPress={requestConfirmation}
          />
        </>
      }>
      <TextField
        label="Title"
        placeholder="For a year from now"
        hint="The title stays visible while it’s sealed."
        returnKeyType="done"
        maxCharacters={CAPSULE_TITLE_LIMITS.max}
        value={draft.title}
        error={errors.title}
        onChangeText={title => updateDraft({title})}
      />
      <TextField
        label="Your letter"
        placeholder="What is today like? What are you hoping for? What should you never forget?"
        hint="Saved as you write."
        multiline
        minLines={7}
        maxLines={10}
        maxCharacters={CAPSULE_BODY_LIMITS.max}
        value={draft.body}
        error={errors.body}
        onChangeText={body => updateDraft({body})}
      />
      <DeliveryDateField
        value={draft.deliverOn || null}
        error={errors.deliverOn}
        onChange={deliverOn => updateDraft({deliverOn})}
      />
      <SealSheet
        isVisible={isConfirming}
        deliverOn={draft.deliverOn}
        seal={seal}
        // The sheet stays open during the call, or an edit made meanwhile would be cleared with the draft.
        onClose={() => setIsConfirming(seal.isPending)}
      />
    </Screen>
  );
}
