import {useFocusEffect} from '@react-navigation/native';
import {hasMemberAccess} from '@sotto/domain/entitlement';
import {useCallback, useState} from 'react';

import type {Product} from '../../../device/billing';
import {useMembership} from '../../../hooks/account/useMembership';
import {useMembershipProduct} from '../../../hooks/membership/useMembershipProduct';
import {
  MEMBERSHIP_ENDED_MESSAGE,
  useRestorePurchases,
} from '../../../hooks/membership/useRestorePurchases';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {Resource} from '../../../hooks/useSubscription';
import {useToast} from '../../../hooks/useToast';
import {ROUTES} from '../../../navigation/routes';
import {readPendingReceipt} from '../../../services/membership/pendingReceipt';
import {purchaseMembership} from '../../../services/membership/purchaseMembership';

interface PaywallState {
  product: Resource<Product>;
  purchase: Action;
  restore: Action;
  /** True when the store has completed a purchase that the server has not confirmed. */
  isUnconfirmed: boolean;
}

/** Waits for the entitlement listener, so the screen underneath is already unlocked. */
function useCloseOnAccess(): void {
  const navigation = useAppNavigation();
  const {hasAccess} = useMembership();
  const [hadAccessOnOpen] = useState(hasAccess);
  useFocusEffect(
    useCallback(() => {
      if (hadAccessOnOpen) {
        navigation.replace(ROUTES.MEMBERSHIP);
      } else if (hasAccess) {
        navigation.goBack();
      }
    }, [navigation, hadAccessOnOpen, hasAccess]),
  );
}

export function usePaywall(): PaywallState {
  const scope = useAccountScope();
  const toasts = useToast();
  const product = useMembershipProduct();
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  useCloseOnAccess();

  const purchase = useAction(async () => {
    const status = await purchaseMembership(scope).finally(async () =>
      setIsUnconfirmed((await readPendingReceipt(scope)) !== null),
    );
    if (status === null) {
      return;
    }
    if (hasMemberAccess(status)) {
      scope.haptics.playFeedback('success');
      toasts.showToast(
        status === 'trial'
          ? 'Your free trial has started.'
          : 'Your membership has started.',
      );
    } else {
      toasts.showErrorToast(MEMBERSHIP_ENDED_MESSAGE);
      // The ended subscription has used the trial, so the offer changes.
      product.retry();
    }
  });

  return {
    product,
    purchase,
    restore: useRestorePurchases(),
    isUnconfirmed,
  };
}
