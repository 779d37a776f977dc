import {CODE_RESEND_DELAY_SEC} from '@sotto/domain/auth';
import type {EpochMs} from '@sotto/domain/schemas';
import {SECOND_MS} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {AppText, Button} from '../../../components/ui';
import type {Action} from '../../../hooks/useAction';
import {useNow} from '../../../hooks/useNow';
import {formatDuration} from '../../../services/format/formatDuration';

interface ResendButtonProps {
  sentAtMs: EpochMs;
  resendCode: Action;
}

export function ResendButton({
  sentAtMs,
  resendCode,
}: ResendButtonProps): ReactElement {
  const elapsedSec = Math.floor(
    Math.max(0, useNow(SECOND_MS) - sentAtMs) / SECOND_MS,
  );
  if (elapsedSec < CODE_RESEND_DELAY_SEC) {
    return (
      <AppText variant="bodySmall" color="textSecondary">
        Nothing yet? Look in your spam folder, or ask for a new code in{' '}
        {formatDuration(CODE_RESEND_DELAY_SEC - elapsedSec)}.
      </AppText>
    );
  }
  return (
    <Button
      label="Send a new code"
      icon="refresh-cw"
      variant="tonal"
      isSmall
      isLoading={resendCode.isPending}
      onPress={resendCode.run}
    />
  );
}
