export * from './contracts';
export * from './notification';
