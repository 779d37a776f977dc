import {MEMBERSHIP_PRODUCT_ID, type Receipt} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';
import {createNanoEvents} from 'nanoevents';

import type {Billing} from '../../src/device/billing';
import {createDevSetting, type DevSetting} from '../fakes/DevSetting';
import {
  createMemoryStore,
  type FakeStore,
  type FakeStoreState,
} from './FakeStore';
import {
  changeSubscription,
  createReceipt,
  startTrial,
  type SubscriptionChange,
} from './fakeSubscription';

const UNREACHABLE_DELAY_MS = 1500;

export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'failing billing',
  'grace',
  'expired',
  'unreachable',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  /** How a purchase ends. `unreachable` fails every request. */
  outcome: DevSetting<BillingOutcome>;
  /** Changes the account's subscription in the store, and reports it through `onUpdate`. */
  updateSubscription(change: SubscriptionChange): Promise<void>;
}

export function createFakeBilling(
  store: FakeStore = createMemoryStore(),
  outcome = createDevSetting<BillingOutcome>('success'),
): FakeBilling {
  const events = createNanoEvents<{update(receipt: Receipt): void}>();

  async function requestState(): Promise<FakeStoreState> {
    if (outcome.getValue() === 'unreachable') {
      await new Promise<void>(resolve =>
        setTimeout(resolve, UNREACHABLE_DELAY_MS),
      );
      throw new AppError(
        'store-unavailable',
        'Fake store: outcome=unreachable',
      );
    }
    return store.readState();
  }

  return {
    outcome,

    async getProducts() {
      const {accountSubscription} = await requestState();
      return [
        {
          productId: MEMBERSHIP_PRODUCT_ID,
          formattedPrice: '$14.99',
          hasFreeTrial: accountSubscription === null,
        },
      ];
    },

    async purchase() {
      const {accountSubscription, nowMs} = await requestState();
      const purchaseOutcome = outcome.getValue();
      if (purchaseOutcome === 'cancelled') {
        return null;
      }
      if (purchaseOutcome === 'failing billing') {
        throw new AppError(
          'payment-failed',
          'Fake store: outcome=failing billing',
        );
      }
      let subscription = accountSubscription
        ? changeSubscription(accountSubscription, 'paying', nowMs)
        : startTrial(nowMs);
      if (purchaseOutcome === 'grace' || purchaseOutcome === 'expired') {
        subscription = changeSubscription(subscription, purchaseOutcome, nowMs);
      }
      await store.saveSubscription(subscription);
      return createReceipt(subscription, nowMs);
    },

    async restore() {
      const {accountSubscription, deviceSubscription, nowMs} =
        await requestState();
      const subscription = accountSubscription ?? deviceSubscription;
      return subscription && createReceipt(subscription, nowMs);
    },

    onUpdate: listener => events.on('update', listener),

    async updateSubscription(change) {
      const {accountSubscription, nowMs} = await store.readState();
      if (accountSubscription === null) {
        throw new Error('The signed-in account has no subscription');
      }
      const subscription = changeSubscription(
        accountSubscription,
        change,
        nowMs,
      );
      await store.saveSubscription(subscription);
      events.emit('update', createReceipt(subscription, nowMs));
    },
  };
}
