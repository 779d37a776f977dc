import {STARTER_AFFIRMATION_COUNTS} from '@sotto/domain/account';
import type {LocalDate} from '@sotto/domain/schemas';
import type {ReactElement} from 'react';

import {FormIntro} from '../../../components/features/account/FormIntro';
import {SubmitButton} from '../../../components/features/account/SubmitButton';
import {SafetyModal} from '../../../components/features/safety/SafetyModal';
import {ErrorNotice} from '../../../components/ui';
import {useSafetyReview} from '../../../hooks/account/useSafetyReview';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import type {StoredDraft} from '../../../hooks/useStoredState';
import {useValidation} from '../../../hooks/useValidation';
import {createProfile} from '../../../services/account/createProfile';
import {DraftRowList} from './DraftRowList';
import {
  getFilledRows,
  type OnboardingDraft,
  starterRowsSchema,
} from './onboardingDraft';
import {StepScreen} from './StepScreen';

interface AffirmationsStepProps {
  birthDate: LocalDate;
  storedDraft: StoredDraft<OnboardingDraft>;
  onBack(): void;
}

export function AffirmationsStep({
  birthDate,
  storedDraft: {draft, setDraft},
  onBack,
}: AffirmationsStepProps): ReactElement {
  const scope = useAccountScope();
  const affirmations = getFilledRows(draft.rows);
  const validation = useValidation(starterRowsSchema, affirmations);
  const safetyReview = useSafetyReview();

  const saveProfile = useAction(async () => {
    const texts = affirmations.map(({text}) => text);
    if (
      validation.validateValue() &&
      (await safetyReview.reviewAffirmations(texts))
    ) {
      await createProfile(scope, {
        birthDate,
        focus: draft.acceptedFocus,
        affirmations,
      });
    }
  });

  const footer = (
    <>
      <ErrorNotice message={validation.message} />
      <SubmitButton label="Save and continue" action={saveProfile} />
    </>
  );
  return (
    <StepScreen stepNumber={2} footer={footer} onBack={onBack}>
      <FormIntro title="Your first affirmations">
        We drafted them from your focus. Edit any that don’t sound like you, and
        keep {STARTER_AFFIRMATION_COUNTS.min} to{' '}
        {STARTER_AFFIRMATION_COUNTS.max}.
      </FormIntro>
      <DraftRowList
        rows={draft.rows}
        isDisabled={saveProfile.isPending}
        onChange={rows => setDraft({...draft, rows})}
      />
      <SafetyModal {...safetyReview.modalProps} />
    </StepScreen>
  );
}
