import type {Receipt} from '@sotto/domain/entitlement';

import type {Unsubscribe} from './subscription';

/** A monthly subscription on sale in the store. */
export interface Product {
  productId: string;
  /** The price of one month, in the store's own currency and format. */
  formattedPrice: string;
  /** False once this store customer has used the free trial. */
  hasFreeTrial: boolean;
}

/** The phone's store. Every request rejects with `store-unavailable` when it does not answer. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Null when the user cancels. Rejects with `payment-failed` when the charge is declined. */
  purchase(productId: string): Promise<Receipt | null>;
  /** The store customer's latest subscription, or null when there is none. */
  restore(): Promise<Receipt | null>;
  /** Reports a change made outside the app: a renewal, a cancellation or an approved purchase. */
  onUpdate(listener: (receipt: Receipt) => void): Unsubscribe;
}
