import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {LockedState} from '../../../ui';

export function CapsuleLock(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LockedState
      title="Letters to your future self"
      message="A membership lets you seal a letter for any day in the next ten years. It arrives even if the membership ends."
      onUnlock={() => navigation.navigate(ROUTES.PAYWALL)}
    />
  );
}
