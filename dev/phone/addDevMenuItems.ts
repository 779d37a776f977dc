import type {Auth} from 'firebase/auth';
import {DevSettings} from 'react-native';

import {BILLING_OUTCOMES, type FakeBilling} from '../billing/createFakeBilling';
import {signInAsTestLogin} from '../fakes/signInAsTestLogin';
import {TEST_LOGIN_LABELS} from '../seed/testLoginLabels';
import {LAUNCHER_URL} from './launcherAddress';

/** Adds the controls that act on this device. The clock and the mail inbox are in the preview's panel. */
export function addDevMenuItems(auth: Auth, billing: FakeBilling): void {
  for (const [loginName, label] of Object.entries(TEST_LOGIN_LABELS)) {
    DevSettings.addMenuItem(`Sign in: ${label}`, () =>
      signInAsTestLogin(LAUNCHER_URL, auth, loginName),
    );
  }
  for (const outcome of BILLING_OUTCOMES) {
    DevSettings.addMenuItem(`Purchase outcome: ${outcome}`, () =>
      billing.outcome.setValue(outcome),
    );
  }
}
