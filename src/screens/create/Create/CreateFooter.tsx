import {ReconnectButton} from '../../../components/features/app/ReconnectButton';
import {calculateSessionCost} from '@sotto/domain/credits';
import type {ReactElement} from 'react';

import {AppText, Button, ErrorNotice} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatCount} from '../../../services/format/formatCount';
import type {CreateState} from './useCreate';

function CostCaption({lengthMin}: {lengthMin: number}): ReactElement {
  const {balance} = useMembership();
  const creditCost = calculateSessionCost(lengthMin);
  const cost = formatCount(creditCost, 'credit');
  const isAffordable = creditCost <= balance;
  return (
    <AppText
      variant="caption"
      align="center"
      color={isAffordable ? 'textSecondary' : 'error'}>
      {isAffordable
        ? `Writing is free. Approving costs ${cost}.`
        : `Writing is free, but approving costs ${cost}, and you have ${balance}.`}
    </AppText>
  );
}

export function CreateFooter({
  step,
  setStep,
  form,
  check,
  settings,
  generation,
}: CreateState): ReactElement {
  const isOnline = useIsOnline();
  const {errorMessage, ...buttonProps} = {
    modality: {
      label: 'Continue',
      errorMessage: null,
      onPress: () => setStep('intention'),
    },
    intention: {
      label: check.analysis ? 'That’s right' : 'Continue',
      errorMessage: check.submission.errorMessage,
      isLoading: check.submission.isPending,
      onPress: () => check.submission.run(),
    },
    sound: {
      label: 'Write my script',
      errorMessage: generation.errorMessage,
      isLoading: generation.isPending,
      onPress: () => settings && generation.run(settings),
    },
  }[step];

  if (!isOnline) {
    return <ReconnectButton label="Reconnect to continue" />;
  }

  return (
    <>
      <ErrorNotice message={errorMessage} />
      {step === 'sound' && <CostCaption lengthMin={form.values.lengthMin} />}
      <Button {...buttonProps} isDisabled={!form.isLoaded} />
    </>
  );
}
