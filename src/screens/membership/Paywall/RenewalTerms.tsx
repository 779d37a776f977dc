import {TRIAL_DAY_COUNT} from '@sotto/domain/entitlement';
import type {ReactElement} from 'react';

import {LegalLinks} from '../../../components/features/account/LegalLinks';
import {Stack} from '../../../components/layout';
import {AppText} from '../../../components/ui';
import type {Product} from '../../../device/billing';
import {styles} from './styles';

function describePrice({formattedPrice, hasFreeTrial}: Product): string {
  return hasFreeTrial
    ? `Free for ${TRIAL_DAY_COUNT} days, then ${formattedPrice} a month. `
    : `${formattedPrice} today, then every month. `;
}

export function RenewalTerms({
  product,
}: {
  product: Product | undefined;
}): ReactElement {
  return (
    <Stack gap="none" style={styles.terms}>
      <AppText variant="caption" color="textSecondary" align="center">
        {product
          ? describePrice(product)
          : 'Membership is billed every month. '}
        Renews until you cancel in your store settings.
      </AppText>
      <LegalLinks />
    </Stack>
  );
}
