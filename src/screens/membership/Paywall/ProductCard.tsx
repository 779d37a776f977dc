import {TRIAL_DAY_COUNT} from '@sotto/domain/entitlement';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {Row, Stack} from '../../../components/layout';
import {AppText, Card} from '../../../components/ui';
import type {Product} from '../../../device/billing';
import {colors} from '../../../theme';
import {styles} from './styles';

interface ProductCardProps {
  /** Undefined while it loads. */
  product: Product | undefined;
}

export function ProductCard({product}: ProductCardProps): ReactElement {
  return (
    <Card style={styles.plan}>
      <Row accessible isWrapping justify="space-between" align="center">
        <Stack gap="xxs">
          <AppText variant="button">Monthly</AppText>
          <AppText variant="caption" color="textSecondary">
            {product?.hasFreeTrial
              ? `First ${TRIAL_DAY_COUNT} days free`
              : 'Cancel any time'}
          </AppText>
        </Stack>
        {product ? (
          <AppText variant="button">
            {product.formattedPrice}
            <AppText variant="caption" color="textSecondary">
              {' / month'}
            </AppText>
          </AppText>
        ) : (
          <ActivityIndicator
            aria-label="Loading the price"
            color={colors.text}
          />
        )}
      </Row>
    </Card>
  );
}
