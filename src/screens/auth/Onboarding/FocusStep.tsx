import {FOCUS_EXAMPLES} from '@sotto/content/onboarding';
import {focusSchema} from '@sotto/domain/profile';
import type {ReactElement} from 'react';

import {FocusField} from '../../../components/features/account/FocusField';
import {FormIntro} from '../../../components/features/account/FormIntro';
import {SubmitButton} from '../../../components/features/account/SubmitButton';
import {SafetyModal} from '../../../components/features/safety/SafetyModal';
import {Chip, ChipRow, Group} from '../../../components/ui';
import {useSafetyReview} from '../../../hooks/account/useSafetyReview';
import {useAction} from '../../../hooks/useAction';
import type {StoredDraft} from '../../../hooks/useStoredState';
import {useValidation} from '../../../hooks/useValidation';
import {type OnboardingDraft, replaceDraftedRows} from './onboardingDraft';
import {StepScreen} from './StepScreen';

interface FocusStepProps {
  storedDraft: StoredDraft<OnboardingDraft>;
  onAccepted(): void;
}

export function FocusStep({
  storedDraft: {draft, setDraft},
  onAccepted,
}: FocusStepProps): ReactElement {
  const {focus} = draft;
  const validation = useValidation(focusSchema, focus);
  const safetyReview = useSafetyReview();
  // An example must never replace the user's own words.
  const hasOwnText =
    focus.trim() !== '' &&
    !FOCUS_EXAMPLES.some(example => example.focus === focus);

  const submitFocus = useAction(async () => {
    if (!validation.validateValue()) {
      return;
    }
    if (focus !== draft.acceptedFocus) {
      const draftedTexts = await safetyReview.reviewFocus(focus);
      if (draftedTexts === null) {
        return;
      }
      setDraft({
        focus,
        acceptedFocus: focus,
        rows: replaceDraftedRows(draft.rows, draftedTexts),
      });
    }
    onAccepted();
  });

  return (
    <StepScreen
      stepNumber={1}
      footer={<SubmitButton label="Continue" action={submitFocus} />}>
      <FormIntro title="What would you like to change?">
        Say it your own way. Sotto writes from your words, and you can change
        them whenever you like.
      </FormIntro>
      <FocusField
        value={focus}
        error={validation.message}
        readOnly={submitFocus.isPending}
        onChangeText={text => setDraft({...draft, focus: text})}
      />
      {!hasOwnText && (
        <Group title="Or start from an example">
          <ChipRow>
            {FOCUS_EXAMPLES.map(example => (
              <Chip
                key={example.label}
                label={example.label}
                isSelected={example.focus === focus}
                isDisabled={submitFocus.isPending}
                onPress={() => setDraft({...draft, focus: example.focus})}
              />
            ))}
          </ChipRow>
        </Group>
      )}
      <SafetyModal {...safetyReview.modalProps} />
    </StepScreen>
  );
}
