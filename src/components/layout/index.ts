export * from './Footer';
export * from './Row';
export * from './Screen';
export * from './ScreenHeader';
export * from './ScreenList';
export * from './ScrollArea';
export * from './Stack';
export * from './TabHeader';
