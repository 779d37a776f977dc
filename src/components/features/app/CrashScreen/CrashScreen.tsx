import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {Screen} from '../../../layout';
import {ErrorState} from '../../../ui';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Sotto ran into a problem on this screen. What you’ve saved is still there."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
