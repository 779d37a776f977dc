export * from './liveEvent';
export * from './presence';
export * from './schedule';
export * from './serverTime';
