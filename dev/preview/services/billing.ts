import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  type BillingOutcome,
  createFakeBilling,
  type FakeBilling,
} from '../../billing/createFakeBilling';
import {createLauncherStore} from '../../billing/createLauncherStore';
import {createStoredSetting} from '../createStoredSetting';
import {LAUNCHER_URL} from '../settings';

export function createPreviewBilling(): FakeBilling {
  return createFakeBilling(
    createLauncherStore(LAUNCHER_URL, AsyncStorage),
    createStoredSetting<BillingOutcome>('billingOutcome', 'success'),
  );
}
