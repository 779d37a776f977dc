export * from './Row';
export * from './Screen';
export * from './ScreenHeader';
export * from './Stack';
export * from './TabHeader';
