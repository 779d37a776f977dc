export * from './OfflineState';
