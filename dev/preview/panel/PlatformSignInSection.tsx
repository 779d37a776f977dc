import {type ReactElement, useSyncExternalStore} from 'react';

import {
  type FakePlatformSignIn,
  PROVIDER_OUTCOMES,
} from '../../fakes/createFakePlatformSignIn';
import {PROVIDER_EMAIL} from '../../fakes/providerIdentity';
import {Section, type SectionProps, SettingSelect} from './controls';

export function PlatformSignInSection({services}: SectionProps): ReactElement {
  const {settings, revocationCount} =
    services.platformSignIn as FakePlatformSignIn;
  const count = useSyncExternalStore(
    revocationCount.onChange,
    revocationCount.getValue,
  );
  return (
    <Section title="Platform sign-in">
      <SettingSelect
        label="Provider"
        setting={settings.providerId}
        options={['google.com', 'apple.com']}
      />
      <SettingSelect
        label="Provider outcome"
        setting={settings.outcome}
        options={PROVIDER_OUTCOMES}
      />
      <p>
        Signs in as {PROVIDER_EMAIL}. Choose the provider before you open
        Sign-in. Apple revocations: {count}
      </p>
    </Section>
  );
}
