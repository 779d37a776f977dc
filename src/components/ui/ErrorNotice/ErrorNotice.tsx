import type {ReactElement} from 'react';

import {Notice} from '../Notice';

interface ErrorNoticeProps {
  /** Nothing is drawn without a message. */
  message: string | null | undefined;
  onRetry?: () => void;
}

export function ErrorNotice({
  message,
  onRetry,
}: ErrorNoticeProps): ReactElement | null {
  return message ? (
    <Notice
      variant="error"
      message={message}
      action={onRetry && {label: 'Try again', onPress: onRetry}}
    />
  ) : null;
}
