export * from './contracts';
export * from './conversation';
