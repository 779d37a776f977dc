import {Platform} from 'react-native';

import type {
  IdentityToken,
  PlatformProviderId,
  PlatformSignIn,
} from '../../src/device/platformSignIn';
import {createDevSetting, type DevSetting} from './DevSetting';
import {FakeAppleButton} from './FakeAppleButton';
import {PROVIDER_ID_TOKEN} from './providerIdentity';

export const PROVIDER_OUTCOMES = [
  'success',
  'cancelled',
  'provider error',
  'invalid token',
] as const;
export type ProviderOutcome = (typeof PROVIDER_OUTCOMES)[number];

interface PlatformSignInSettings {
  providerId: DevSetting<PlatformProviderId>;
  outcome: DevSetting<ProviderOutcome>;
}

export interface FakePlatformSignIn extends PlatformSignIn {
  settings: PlatformSignInSettings;
  revocationCount: DevSetting<number>;
}

export function createFakePlatformSignIn(
  settings: PlatformSignInSettings = {
    providerId: createDevSetting<PlatformProviderId>(
      Platform.OS === 'ios' ? 'apple.com' : 'google.com',
    ),
    outcome: createDevSetting<ProviderOutcome>('success'),
  },
): FakePlatformSignIn {
  const revocationCount = createDevSetting(0);

  async function requestIdentityToken(): Promise<IdentityToken | null> {
    switch (settings.outcome.getValue()) {
      case 'success':
        return {idToken: PROVIDER_ID_TOKEN};
      case 'invalid token':
        return {idToken: 'invalid'};
      case 'cancelled':
        return null;
      case 'provider error':
        throw new Error('The provider failed: outcome="provider error"');
    }
  }

  return {
    settings,
    revocationCount,
    get providerId() {
      return settings.providerId.getValue();
    },
    AppleButton: FakeAppleButton,
    requestIdentityToken,
    async revokeAppleTokens() {
      if ((await requestIdentityToken()) === null) {
        return 'cancelled';
      }
      revocationCount.setValue(revocationCount.getValue() + 1);
      return 'revoked';
    },
  };
}
