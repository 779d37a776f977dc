import type {Receipt} from '@sotto/domain/entitlement';
import {useCallback, useEffect} from 'react';

import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useForegroundEffect} from '../../../../hooks/useForegroundEffect';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import type {AccountScope} from '../../../../services/AccountScope';
import {ignoreFailure} from '../../../../services/errors/ignoreFailure';
import {readPendingReceipt} from '../../../../services/membership/pendingReceipt';
import {submitReceipt} from '../../../../services/membership/submitReceipt';

function submitInBackground(scope: AccountScope, receipt: Receipt): void {
  // No screen waits for this. A receipt that did not arrive stays pending for the next attempt.
  submitReceipt(scope, receipt).catch(ignoreFailure);
}

/** Sends the store's updates to the server, and any receipt that an earlier attempt left pending. */
export function BillingSync(): null {
  const scope = useAccountScope();
  const isOnline = useIsOnline();

  useEffect(
    () => scope.billing.onUpdate(receipt => submitInBackground(scope, receipt)),
    [scope],
  );

  useForegroundEffect(
    useCallback(async () => {
      const receipt = await readPendingReceipt(scope);
      if (receipt && isOnline) {
        submitInBackground(scope, receipt);
      }
    }, [scope, isOnline]),
  );

  return null;
}
