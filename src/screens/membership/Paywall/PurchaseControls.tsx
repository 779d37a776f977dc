import type {ReactElement} from 'react';

import {Button, Notice} from '../../../components/ui';
import type {Product} from '../../../device/billing';
import type {Action} from '../../../hooks/useAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Resource} from '../../../hooks/useSubscription';
import {ProductCard} from './ProductCard';

const UNCONFIRMED_MESSAGE =
  'Your purchase is saved, but we couldn’t confirm it yet. Confirming won’t charge you again.';

interface PurchaseControlsProps {
  product: Resource<Product>;
  purchase: Action;
  isUnconfirmed: boolean;
  isDisabled: boolean;
}

function getPurchaseLabel(product: Product | undefined): string {
  if (!product) {
    return 'Continue';
  }
  return product.hasFreeTrial ? 'Start free trial' : 'Subscribe';
}

/** A notice takes the plan card's position, so the layout above it does not move. */
export function PurchaseControls({
  product,
  purchase,
  isUnconfirmed,
  isDisabled,
}: PurchaseControlsProps): ReactElement {
  const isOnline = useIsOnline();
  const label = isUnconfirmed
    ? 'Confirm purchase'
    : getPurchaseLabel(product.data);

  if (!isOnline) {
    return (
      <>
        <Notice icon="cloud-off" message="Reconnect to subscribe or restore." />
        <Button label={label} isDisabled />
      </>
    );
  }
  if (product.errorMessage) {
    return (
      <>
        <Notice variant="error" message={product.errorMessage} />
        <Button label="Try again" onPress={product.retry} />
      </>
    );
  }
  const errorMessage = isUnconfirmed
    ? UNCONFIRMED_MESSAGE
    : purchase.errorMessage;
  return (
    <>
      {errorMessage ? (
        <Notice variant="error" message={errorMessage} />
      ) : (
        <ProductCard product={product.data} />
      )}
      <Button
        label={label}
        isLoading={purchase.isPending}
        isDisabled={isDisabled || !product.data}
        onPress={purchase.run}
      />
    </>
  );
}
