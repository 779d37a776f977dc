export * from './catalogItem';
export * from './library';
export * from './resets';
