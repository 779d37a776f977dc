import type {
  PlatformProviderId,
  PlatformSignIn,
} from '../../../src/device/platformSignIn';
import {
  createFakePlatformSignIn,
  type ProviderOutcome,
} from '../../fakes/createFakePlatformSignIn';
import {createStoredSetting} from '../createStoredSetting';

export function createPreviewPlatformSignIn(): PlatformSignIn {
  return createFakePlatformSignIn({
    providerId: createStoredSetting<PlatformProviderId>(
      'providerId',
      'google.com',
    ),
    outcome: createStoredSetting<ProviderOutcome>('providerOutcome', 'success'),
  });
}
