import type {ReceiptVerifier} from '../../functions/src/billing/ReceiptVerifier';

export const fakeReceiptVerifier: ReceiptVerifier = {};
