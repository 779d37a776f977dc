import {isAdult} from '@sotto/domain/profile';
import {addYears} from '@sotto/domain/time';
import {type ReactElement, useState} from 'react';
import {z} from 'zod';

import type {AgeGate} from '../../../../hooks/account/useAgeGate';
import {useValidation} from '../../../../hooks/useValidation';
import {formatDate} from '../../../../services/format/formatDate';
import {Stack} from '../../../layout';
import {ConfirmSheet} from '../../../modals';
import {AppText, Button, Card, DateField} from '../../../ui';

const INITIAL_AGE_YEARS = 25;
const MAX_AGE_YEARS = 120;

const birthDateSchema = z.string('Choose your date of birth first.');

interface BirthDateFormProps {
  ageGate: AgeGate;
  onAccepted?: () => void;
}

export function BirthDateForm({
  ageGate,
  onAccepted,
}: BirthDateFormProps): ReactElement {
  const {today} = ageGate;
  const [birthDate, setBirthDate] = useState(ageGate.birthDate);
  const [isConfirming, setIsConfirming] = useState(false);
  const validation = useValidation(birthDateSchema, birthDate);

  function submitBirthDate(): void {
    if (birthDate === null) {
      validation.validateValue();
    } else if (isAdult(birthDate, today)) {
      ageGate.acceptBirthDate(birthDate);
      onAccepted?.();
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <Stack>
      <DateField
        label="Your date of birth"
        placeholder="Your date of birth"
        isLabelHidden
        value={birthDate}
        initialDate={addYears(today, -INITIAL_AGE_YEARS)}
        minimumDate={addYears(today, -MAX_AGE_YEARS)}
        maximumDate={today}
        error={validation.message}
        onChange={setBirthDate}
      />
      <Button label="Continue" onPress={submitBirthDate} />
      {birthDate !== null && (
        <ConfirmSheet
          isVisible={isConfirming}
          title="Is this your date of birth?"
          message="Check the year. You won’t be able to change it afterward."
          confirmLabel="Yes, that’s right"
          cancelLabel="Change the date"
          onConfirm={() => ageGate.refuseBirthDate(birthDate)}
          onClose={() => setIsConfirming(false)}>
          <Card padding="gutter">
            <AppText variant="spoken" align="center">
              {formatDate(birthDate)}
            </AppText>
          </Card>
        </ConfirmSheet>
      )}
    </Stack>
  );
}
