import {DISCLAIMER} from '@sotto/content/legal';
import type {ReactElement} from 'react';

import {BirthDateForm} from '../../../components/features/account/BirthDateForm';
import {FormIntro} from '../../../components/features/account/FormIntro';
import type {AgeGate} from '../../../hooks/account/useAgeGate';
import {StepScreen} from './StepScreen';

export function BirthDateStep({ageGate}: {ageGate: AgeGate}): ReactElement {
  return (
    <StepScreen>
      <FormIntro title="When were you born?">{DISCLAIMER}</FormIntro>
      <BirthDateForm ageGate={ageGate} />
    </StepScreen>
  );
}
