export interface ReceiptVerifier {}

export const releaseReceiptVerifier: ReceiptVerifier = {};
