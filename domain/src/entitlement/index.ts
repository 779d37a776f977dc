export * from './contracts';
export * from './entitlement';
export * from './stateMachine';
export * from './storeSubscription';
