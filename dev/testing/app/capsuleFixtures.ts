import type {Capsule, CapsuleKey} from '@sotto/domain/capsules';

import type {PlanInput} from '../../../src/services/reminders/PlanInput';

export const TEST_CAPSULE_KEY: CapsuleKey = {
  formatVersion: 1,
  encryptionKey: Buffer.alloc(32, 1).toString('base64'),
  macKey: Buffer.alloc(32, 2).toString('base64'),
};

/** Sealed on the test clock's date, for the next day. */
export function createCapsule(changes?: Partial<Capsule>): Capsule {
  return {
    id: 'first',
    title: 'For tomorrow',
    sealedOn: '2027-03-10',
    deliverOn: '2027-03-11',
    status: 'sealed',
    ...changes,
  };
}

export const ACTIVE_ENTITLEMENT = {
  status: 'active',
  productId: 'sotto.monthly',
  periodEnd: Date.parse('2027-03-17T12:00Z'),
  storeTransactionId: 'test-transaction',
} as const;

/** A member who allows notifications and has nothing to be notified of. */
export function createPlanInput(changes?: Partial<PlanInput>): PlanInput {
  return {
    isPermissionGranted: true,
    entitlement: ACTIVE_ENTITLEMENT,
    capsules: [],
    practiceTime: null,
    reflectionTime: null,
    liveSlots: [],
    isTrialReminderEnabled: true,
    program: null,
    reflectionDates: [],
    ...changes,
  };
}
