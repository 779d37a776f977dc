import {focusSchema} from '@sotto/domain/profile';
import type {ReactElement} from 'react';
import {z} from 'zod';

import {FocusField} from '../../../components/features/account/FocusField';
import {FormIntro} from '../../../components/features/account/FormIntro';
import {SubmitButton} from '../../../components/features/account/SubmitButton';
import {SafetyModal} from '../../../components/features/safety/SafetyModal';
import {Screen, ScreenHeader} from '../../../components/layout';
import {type ArtworkSource, Button} from '../../../components/ui';
import {useProfile} from '../../../hooks/account/useProfile';
import {useSafetyReview} from '../../../hooks/account/useSafetyReview';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {useToast} from '../../../hooks/useToast';
import {useValidation} from '../../../hooks/useValidation';
import {updateProfile} from '../../../services/account/updateProfile';

const ARTWORK: ArtworkSource = {
  modality: 'subliminal',
  seed: 'focus',
  scene: 'pines',
  showDisc: false,
};

const draftSchema = z.string();

export function Focus(): ReactElement {
  const navigation = useAppNavigation();
  const scope = useAccountScope();
  const {showToast} = useToast();
  const savedFocus = useProfile().focus;
  const {draft, setDraft, clearDraft} = useStoredDraft(
    'focus',
    draftSchema,
    savedFocus,
  );
  const validation = useValidation(focusSchema, draft);
  const safetyReview = useSafetyReview();
  const isEdited = draft.trim() !== savedFocus;

  const saveFocus = useAction(async () => {
    if (
      validation.validateValue() &&
      (await safetyReview.reviewFocus(draft)) !== null
    ) {
      await updateProfile(scope, {focus: focusSchema.parse(draft)});
      clearDraft();
      showToast('Focus saved');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  return (
    <Screen
      artwork={ARTWORK}
      gap="gutter"
      header={<ScreenHeader title="Focus" onBack={navigation.goBack} />}
      footer={
        <SubmitButton label="Save" action={saveFocus} isDisabled={!isEdited} />
      }>
      <FormIntro title="What matters most right now?">
        New sessions draw on this. Sessions you’ve made, and a program you’ve
        started, stay as they are.
      </FormIntro>
      <FocusField
        value={draft}
        error={validation.message}
        readOnly={saveFocus.isPending}
        onChangeText={setDraft}
      />
      {isEdited && (
        <Button
          label="Undo my changes"
          icon="undo-2"
          variant="tonal"
          isSmall
          isDisabled={saveFocus.isPending}
          onPress={clearDraft}
        />
      )}
      <SafetyModal {...safetyReview.modalProps} />
    </Screen>
  );
}
