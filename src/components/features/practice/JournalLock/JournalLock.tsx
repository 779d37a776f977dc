import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {LockedState} from '../../../ui';

export function JournalLock(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LockedState
      title="One question an evening"
      message="A membership opens your journal, and it stays yours to write in afterward."
      onUnlock={() => navigation.navigate(ROUTES.PAYWALL)}
    />
  );
}
