export * from './capsule';
export * from './contracts';
export * from './delivery';
export * from './encryptedBody';
