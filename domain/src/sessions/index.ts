export * from './contracts';
export * from './session';
