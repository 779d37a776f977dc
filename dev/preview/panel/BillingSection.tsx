import type {ReactElement} from 'react';

import {
  BILLING_OUTCOMES,
  type FakeBilling,
} from '../../billing/createFakeBilling';
import type {SubscriptionChange} from '../../billing/fakeSubscription';
import {
  ActionButton,
  Section,
  type SectionProps,
  SettingSelect,
} from './controls';

const CHANGES: Record<string, SubscriptionChange> = {
  'Fail renewals': 'failing',
  'Cancel renewal': 'cancelled',
  'Resume payments': 'paying',
  'Start grace now': 'grace',
  'Expire now': 'expired',
};

export function BillingSection({services}: SectionProps): ReactElement {
  const billing = services.billing as FakeBilling;
  return (
    <Section title="Billing">
      <SettingSelect
        label="Store outcome"
        setting={billing.outcome}
        options={BILLING_OUTCOMES}
      />
      {Object.entries(CHANGES).map(([label, change]) => (
        <ActionButton
          key={label}
          label={label}
          onPress={() => billing.updateSubscription(change)}
        />
      ))}
    </Section>
  );
}
