import type {EpochMs} from '@sotto/domain/schemas';

import type {FakeSubscription} from './fakeSubscription';

export interface FakeStoreState {
  nowMs: EpochMs;
  /** The signed-in account's subscription. An account with none is offered the trial. */
  accountSubscription: FakeSubscription | null;
  /** The latest subscription used on this device, by any account. */
  deviceSubscription: FakeSubscription | null;
}

/** Where the fake Billing keeps its subscriptions. */
export interface FakeStore {
  readState(): Promise<FakeStoreState>;
  saveSubscription(subscription: FakeSubscription): Promise<void>;
}

/** For component tests, which have no server. */
export function createMemoryStore(): FakeStore {
  let savedSubscription: FakeSubscription | null = null;
  return {
    readState: async () => ({
      nowMs: Date.now(),
      accountSubscription: savedSubscription,
      deviceSubscription: savedSubscription,
    }),
    async saveSubscription(subscription) {
      savedSubscription = subscription;
    },
  };
}
