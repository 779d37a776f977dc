import type {NotificationTarget} from '@sotto/domain/notifications';
import {useEffect} from 'react';

import {ROUTES} from '../../navigation/routes';
import {type AppNavigation, useAppNavigation} from '../useAppNavigation';
import {useDeviceServices} from '../useDeviceServices';

// Returns to a screen that is already in the stack, so no second copy edits the same draft.
const OPTIONS = {pop: true};

function openTarget(
  navigation: AppNavigation,
  target: NotificationTarget,
): void {
  switch (target.kind) {
    case 'capsule':
      return navigation.navigate(
        ROUTES.CAPSULE,
        {capsuleId: target.capsuleId},
        OPTIONS,
      );
    case 'practice':
      return navigation.navigate(
        ROUTES.TABS,
        {screen: ROUTES.PROGRAM},
        OPTIONS,
      );
    case 'reflection':
      return navigation.navigate(ROUTES.REFLECTION, undefined, OPTIONS);
    case 'live':
      return navigation.navigate(ROUTES.LIVE, undefined, OPTIONS);
    case 'trial':
      return navigation.navigate(ROUTES.MEMBERSHIP, undefined, OPTIONS);
  }
}

export function useNotificationTaps(): void {
  const {push} = useDeviceServices();
  const navigation = useAppNavigation();
  useEffect(
    () => push.onMessage(({target}) => openTarget(navigation, target)),
    [push, navigation],
  );
}
