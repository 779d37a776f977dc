import {TRIAL_DAY_COUNT} from '@sotto/domain/entitlement';
import type {ReactElement} from 'react';

import {Row, Stack} from '../../../components/layout';
import {AppText, Touchable} from '../../../components/ui';
import type {Product} from '../../../device/billing';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {styles} from './styles';

const LEGAL_LINKS = [
  {page: 'terms', label: 'Terms'},
  {page: 'privacy', label: 'Privacy'},
] as const;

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
  const navigation = useAppNavigation();
  return (
    <Stack gap="none" style={styles.terms}>
      <AppText variant="caption" color="textSecondary" align="center">
        {product
          ? describePrice(product)
          : 'Membership is billed every month. '}
        Renews until you cancel in your store settings.
      </AppText>
      <Row justify="center" gap="none">
        {LEGAL_LINKS.map(({page, label}) => (
          <Touchable
            key={page}
            role="link"
            accessibilityLabel={label}
            style={styles.link}
            onPress={() => navigation.navigate(ROUTES.LEGAL, {page})}>
            <AppText variant="caption" style={styles.linkText}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}
